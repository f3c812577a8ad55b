import { DAY } from '@campus/core/campus-time';
import { screen, userEvent } from '@testing-library/react-native';
import { sampleAccounts } from '../../dev/sample-campus/accounts';
import { visitSignOn } from '../support/sign-on-visit';
import {
  emitDeviceEvent,
  launchApp,
  launchAsGuest,
  launchAsStudent,
  openTab,
  pressButton,
} from './support/phone-app';
import { startRemoteCampus } from './support/remote-campus';
import { createTestDevice } from './support/test-device';

let campus;
let device;

beforeEach(async () => {
  campus = await startRemoteCampus();
  device = createTestDevice(campus);
});

test('an emergency number pauses before its extension', async () => {
  await campus.updateProfile({ emergencyNumbers: [{ name: 'Counseling', phone: '607-555-0100 ext. 2' }] });
  device.links.openOutside.mockResolvedValue(true);
  await launchAsGuest(device);
  await pressButton('Emergency numbers');
  await pressButton(/^Call Counseling/);
  expect(device.links.openOutside).toHaveBeenCalledWith('tel:6075550100,2');
});

test("the map's stop sheet reports an outdated timetable", async () => {
  await campus.runScenario('shuttles', 'seedTimetable');
  const { routes, stops } = await (await fetch(`${campus.url}/shuttles`)).json();
  device.now.mockReturnValue(campus.now + 30 * DAY);
  await launchAsGuest(device);
  await emitDeviceEvent(device, 'tap', `/map?route=${routes[0].id}&stop=${stops[0].id}`);
  await screen.findByRole('button', { name: 'Departure times' });
  expect(screen.getByText(/timetable is out of date/)).toBeVisible();
});

test('search marks a cancelled game', async () => {
  await campus.runScenario('check-in', 'seedGame', { cancelled: true });
  await launchAsGuest(device);
  await pressButton('Search');
  await userEvent.paste(await screen.findByLabelText('Search campus'), 'volley');
  expect(await screen.findByText(/Volleyball vs Harlow/)).toHaveTextContent(/^Cancelled/);
});

test("sign-out erases the user's starred stops", async () => {
  await campus.runScenario('shuttles', 'seedTimetable');
  await launchAsStudent(device);
  await pressButton(/^Blue Line/);
  await pressButton('Add Student Union to My stops');
  await openTab('More');
  await pressButton('Sign out');

  await pressButton(/Blue Line/);
  expect(await screen.findByRole('button', { name: /Student Union .* My stops$/ })).toHaveAccessibleName(
    /^Add/,
  );
});

test('More offers no Billing to a lecturer without a billing account', async () => {
  device.signIn.open.mockImplementation((url) =>
    visitSignOn(url, { account: sampleAccounts.lecturer.subject }),
  );
  launchApp(device);
  await pressButton(/^Faculty/);
  await openTab('More');
  await screen.findByRole('button', { name: 'Calendar subscription' });
  expect(screen.queryByText('Billing')).toBeNull();
});

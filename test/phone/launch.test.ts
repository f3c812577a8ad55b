import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { runBackgroundWork } from '../../app/src/background-work';
import { completeSignOn, launchApp, launchAsGuest, pressButton } from './support/phone-app';
import { startRemoteCampus } from './support/remote-campus';
import { createTestDevice } from './support/test-device';

let campus;
let device;

beforeEach(async () => {
  campus = await startRemoteCampus();
  device = createTestDevice(campus);
});

const fetchJson = async (path: string) => (await fetch(campus.url + path)).json();

/** Returns the relaunched device, which has a runtime of its own. */
async function relaunchFromReturnLink() {
  device.signIn.open.mockReturnValue(new Promise(() => {}));
  launchApp(device);
  await pressButton(/^Student/);
  await waitFor(() => expect(device.signIn.open).toHaveBeenCalled());
  screen.unmount();

  device.signIn.takeLaunchReturn.mockResolvedValue(await completeSignOn(device.signIn.open.mock.lastCall[0]));
  const relaunchedDevice = { ...device };
  launchApp(relaunchedDevice);
  return relaunchedDevice;
}

test('a return link that relaunches the app completes the sign-in', async () => {
  await relaunchFromReturnLink();
  expect(await screen.findByRole('button', { name: 'Courses' })).toBeVisible();
});

test("a recreated activity keeps its link, instead of returning to an earlier sign-in's screen", async () => {
  const relaunchedDevice = await relaunchFromReturnLink();
  await screen.findByRole('button', { name: 'Courses' });
  screen.unmount();
  launchApp(relaunchedDevice, { path: '/account' });
  expect(await screen.findByText('Download my data')).toBeVisible();
});

test('a universal link opens its article', async () => {
  const { articleTitle } = await campus.runScenario('home', 'seedGuestHome');
  const [{ id }] = (await fetchJson('/news')).items;
  launchApp(device, { path: `/news/${id}` });
  expect(await screen.findByRole('heading', { name: articleTitle })).toBeVisible();
});

test('a first launch with no network starts from the bundled config', async () => {
  const bundledConfig = await fetchJson('/config');
  await campus.disconnectClients();
  launchApp(device, { bundledConfig });
  await pressButton(/^Guest/);
  await pressButton('Emergency numbers');
  expect(await screen.findByText('Campus police')).toBeVisible();
});

test('an app older than minimumAppVersion asks to be updated', async () => {
  await campus.updateProfile({ minimumAppVersion: '1.1.0' });
  launchApp(device);
  expect(await screen.findByText('Update to continue')).toBeVisible();
});

test('the background task raises a new announcement once', async () => {
  await runBackgroundWork(device);
  await campus.runScenario('announcements', 'seedAnnouncement', 'Library closes early');
  await runBackgroundWork(device);
  await runBackgroundWork(device);
  expect(device.notifications.show.mock.calls).toMatchObject([[{ title: 'Library closes early' }]]);
});

test('the background task cancels a reminder whose bus was dropped, and says so', async () => {
  await campus.runScenario('shuttles', 'seedTimetable');
  await launchAsGuest(device);
  for (const name of [/^Blue Line/, /^2:30\sPM/, 'Save reminder', 'Done']) await pressButton(name);
  screen.unmount();

  await campus.runScenario('shuttles', 'seedTimetable', ['15:00']);
  await runBackgroundWork(device);
  expect(device.notifications.schedule).toHaveBeenLastCalledWith([]);
  expect(device.notifications.show.mock.calls).toMatchObject([[{ title: 'Shuttle reminder removed' }]]);
});

test('"Open transit app" opens only the app when it is installed', async () => {
  const storeUrls = { appStoreUrl: 'https://apple.example', playStoreUrl: 'https://play.example' };
  await campus.updateProfile({ transitApp: { name: 'Transit', url: 'transit://', ...storeUrls } });
  device.links.openOutside.mockResolvedValue(true);
  launchApp(device, { path: '/shuttles' });
  await pressButton('Open transit app');
  expect(device.links.openOutside.mock.calls).toEqual([['transit://']]);
});

test("a contact card hands its number and address to the phone's apps", async () => {
  const { id } = await campus.runScenario('directory', 'seedContact');
  device.links.openOutside.mockResolvedValue(true);
  launchApp(device, { path: `/directory/${id}` });
  await pressButton(/^Call/);
  await pressButton(/^E-mail/);
  expect(device.links.openOutside.mock.calls).toEqual([
    ['tel:6075550100,214'],
    ['mailto:anna@wrenfield.example'],
  ]);
});

if (Platform.OS === 'android') {
  test('the hardware back button returns to the previous screen', async () => {
    await launchAsGuest(device);
    await pressButton('Emergency numbers');
    await screen.findByText('Campus police');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(await screen.findByRole('button', { name: 'Edit Home' })).toBeVisible();
    expect(screen.queryByText('Campus police')).toBeNull();
  });
}

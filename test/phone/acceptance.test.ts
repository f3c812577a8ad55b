import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { sampleBuilding } from '../../dev/sample-campus/buildings/list';
import {
  emitDeviceEvent,
  launchApp,
  launchAsGuest,
  launchAsStudent,
  mapCamera,
  openTab,
  pressButton,
} from './support/phone-app';
import { startRemoteCampus } from './support/remote-campus';
import { createTestDevice } from './support/test-device';

let campus;
let device;

beforeEach(async () => {
  campus = await startRemoteCampus({ now: '2027-03-08T14:00:00-05:00' });
  device = createTestDevice(campus);
});

const readStore = (name: string) => [...device.storage[name].entries.values()].join();
const getPendingNotifications = () => device.notifications.schedule.mock.lastCall?.[0] ?? [];

function restartApp() {
  screen.unmount();
  device = { ...device, now: () => campus.now + 60_000 };
  launchApp(device);
}

async function checkInFrom(position) {
  device.location.locate.mockResolvedValue({ status: 'found', approximate: false, ...position });
  await pressButton('Check in');
}

async function openGame(scenarioName: string) {
  const game = await campus.runScenario('check-in', scenarioName);
  await launchAsStudent(device);
  await emitDeviceEvent(device, 'tap', game.path);
  return game;
}

async function saveReminder(departureTime: RegExp) {
  const { routeName } = await campus.runScenario('shuttles', 'seedTimetable');
  await launchAsStudent(device);
  await openTab('Shuttles');
  await pressButton(new RegExp(routeName));
  await userEvent.press(await screen.findByLabelText(departureTime));
  await pressButton('Save reminder');
}

test('check 1: a guest sees news and event cards, and no Billing', async () => {
  const { articleTitle, eventTitle } = await campus.runScenario('home', 'seedGuestHome');
  await launchAsGuest(device);
  expect(await screen.findByText(articleTitle)).toBeVisible();
  expect(await screen.findByText(eventTitle)).toBeVisible();
  expect(screen.queryByText('Billing')).toBeNull();
});

test('check 2: the week shows two Monday classes, and a block opens its building', async () => {
  await campus.runScenario('schedule', 'seedSchedule');
  await launchAsStudent(device);
  await openTab('Schedule');
  await openTab('Week');
  expect(await screen.findByRole('button', { name: /^MATH 221.*Monday 2:10\sPM to 3:00\sPM/ })).toBeVisible();
  await pressButton(/^CS 240.*Monday 9:30\sAM to 10:45\sAM/);
  expect(await screen.findByRole('heading', { name: 'Roebling Engineering Hall' })).toBeVisible();
});

test('check 3: Billing shows a balance of 12,345 cents as 123.45, with its due date', async () => {
  await campus.runScenario('billing', 'seedBalance');
  await launchAsStudent(device);
  await pressButton('Billing');
  await screen.findByRole('button', { name: 'Pay online' });
  expect(screen.getByText('$123.45')).toBeVisible();
  expect(screen.getByText('Due Mar 31')).toBeVisible();
});

test('check 4: a check-in at the venue is confirmed, and adds its points', async () => {
  await checkInFrom((await openGame('seedOpenGame')).atVenue);
  expect(await screen.findByText('Check-in confirmed')).toBeVisible();
  await pressButton('See my points');
  expect(await screen.findByText('20')).toBeVisible();
});

test('check 5: a check-in from 2 km away is refused, and nothing is stored', async () => {
  await checkInFrom((await openGame('seedOpenGame')).twoKmAway);
  expect(await screen.findByText('You are not at the venue')).toBeVisible();
  expect(await campus.runScenario('check-in', 'countCheckIns')).toBe(0);
});

test('check 6: a second check-in says "Already checked in", and the total is unchanged', async () => {
  await checkInFrom((await openGame('seedCheckIn')).atVenue);
  expect(await screen.findByText('Already checked in')).toBeVisible();
  await pressButton('See my points');
  expect(await screen.findByText('20')).toBeVisible();
});

test('check 7: a 10-minute reminder for 14:30 is listed, and scheduled with the system for 14:20', async () => {
  await saveReminder(/^2:30\sPM/);
  await pressButton('Done');
  await pressButton('Back');
  expect(await screen.findByText(/2:20\sPM/)).toBeVisible();
  await waitFor(() =>
    expect(getPendingNotifications()).toMatchObject([{ at: Date.parse('2027-03-08T14:20:00-05:00') }]),
  );
});

test('check 8: a 10-minute reminder for 14:05 is refused at 14:00', async () => {
  await saveReminder(/^2:05\sPM/);
  expect(await screen.findByText(/would be in the past/)).toBeVisible();
  expect(getPendingNotifications()).toEqual([]);
});

test('check 9: searching for a building code centres the map on it and opens its sheet', async () => {
  await campus.runScenario('buildings', 'seedMapBuildings');
  await launchAsGuest(device);
  await openTab('Map');
  fireEvent(await screen.findByTestId('campus-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  fireEvent(await waitFor(() => screen.UNSAFE_getByType('Map')), 'didFinishLoadingStyle');

  await userEvent.type(screen.getByLabelText('Search buildings'), 'sci', { skipBlur: true });
  await pressButton(/^SCI/);

  const { name, lat, lng } = sampleBuilding('SCI');
  expect(await screen.findByRole('heading', { name })).toBeVisible();
  expect(mapCamera.easeTo.mock.lastCall[0].center).toEqual([expect.closeTo(lng, 4), expect.closeTo(lat, 3)]);
});

test('check 10: after an offline restart, News shows cached articles with "Last updated"', async () => {
  const { title } = await campus.runScenario('news', 'seedArticles');
  await launchAsGuest(device);
  await waitFor(() => expect(readStore('shared')).toContain(title));

  await campus.disconnectClients();
  restartApp();
  await pressButton('News');
  expect(await screen.findByText(title)).toBeVisible();
  expect(await screen.findByText(/^Last updated 2:00\sPM$/)).toBeVisible();
});

test('check 11: sign-out clears the Courses and Billing caches, and Home shows guest cards', async () => {
  await campus.runScenario('billing', 'seedBalance');
  await campus.runScenario('courses', 'seedCourse');
  await launchAsStudent(device);
  await waitFor(() => expect(readStore('personal')).toContain('12345'));
  await waitFor(() => expect(readStore('personal')).toContain('CS 240'));

  await openTab('More');
  await pressButton('Sign out');
  expect(await screen.findByText('Sign in to see this')).toBeVisible();
  expect(screen.queryByText('Billing')).toBeNull();
  await waitFor(() => expect(readStore('personal')).not.toMatch(/12345|CS 240/));
  await waitFor(() => expect(readStore('secrets')).toBe(''));
});

test('check 12: the picker offers Alumni only once alumniPersona is on', async () => {
  launchApp(device);
  await screen.findByRole('button', { name: /^Guest/ });
  expect(screen.queryByRole('button', { name: /^Alumni/ })).toBeNull();

  await campus.setFlag('alumniPersona', true);
  restartApp();
  expect(await screen.findByRole('button', { name: /^Alumni/ })).toBeVisible();
});

test('without exact alarms a reminder is saved, with a warning that opens the setting', async () => {
  device.notifications.status.mockResolvedValue({ permission: 'granted', timing: 'inexact' });
  await saveReminder(/^2:30\sPM/);
  expect(await screen.findByText(/^Reminder set for 2:20\sPM$/)).toBeVisible();
  expect(await screen.findByText(/^Alerts may come late/)).toBeVisible();
  await pressButton('Open settings');
  expect(device.links.openSettings).toHaveBeenCalledWith('exact-alarms');
});

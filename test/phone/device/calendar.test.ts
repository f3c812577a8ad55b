import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { addToCalendar } from '../../../app/src/device/native/calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const details = { title: 'Career fair', location: 'Union', notes: 'Bring a résumé' };
const timedEntry = { ...details, when: { startsAt: 1_804_500_000_000, endsAt: 1_804_503_600_000 } };
const setOsVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => setOsVersion('18.1'));

test("opens the system's event editor without requesting permission", async () => {
  await addToCalendar(timedEntry);
  const { startsAt, endsAt } = timedEntry.when;
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    ...details,
    allDay: false,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
  });
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test("an all-day event stays on its date in the phone's time zone", async () => {
  await addToCalendar({ ...details, when: { firstDay: '2027-03-10', lastDay: '2027-03-10' } });
  const [{ allDay, startDate, endDate }] = createEventInCalendarAsync.mock.calls[0];
  expect([allDay, startDate.getDate(), endDate.getDate()]).toEqual([true, 10, 10]);
});

if (Platform.OS === 'ios') {
  test('explains a denied permission on iOS 16', async () => {
    setOsVersion('16.7');
    await expect(addToCalendar(timedEntry)).rejects.toThrow('Allow access to your calendar in Settings');
  });
}

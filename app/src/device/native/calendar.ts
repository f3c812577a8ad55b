import type { IsoDate } from '@campus/core/campus-time';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEntry } from '../device';

// Some calendar apps read an all-day date in the phone's zone and some in UTC. Noon is the same day in both.
const getLocalNoon = (date: IsoDate): Date => new Date(`${date}T12:00:00`);

/** Opens the system's event editor, which needs calendar permission only before iOS 17. */
export async function addToCalendar({ title, location, notes, when }: CalendarEntry): Promise<void> {
  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted)
    throw new Error('Allow access to your calendar in Settings, then try again.');
  const dates =
    'firstDay' in when
      ? { allDay: true, startDate: getLocalNoon(when.firstDay), endDate: getLocalNoon(when.lastDay) }
      : { allDay: false, startDate: new Date(when.startsAt), endDate: new Date(when.endsAt) };
  await createEventInCalendarAsync({ title, location, notes, ...dates });
}

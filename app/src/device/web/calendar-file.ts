import { addDays } from '@campus/core/campus-time';
import ical from 'ical-generator';
import type { CalendarEntry } from '../device';

/** A page can't reach the calendar, so it offers an .ics file, which every calendar opens. */
export function downloadCalendarFile({ id, title, location, notes, when }: CalendarEntry): void {
  const times =
    'firstDay' in when
      ? { allDay: true, start: new Date(when.firstDay), end: new Date(addDays(when.lastDay, 1)) }
      : { start: new Date(when.startsAt), end: new Date(when.endsAt) };
  const calendar = ical({
    events: [{ id, summary: title, location: location || null, description: notes || null, ...times }],
  });
  const href = URL.createObjectURL(new Blob([calendar.toString()], { type: 'text/calendar' }));
  Object.assign(document.createElement('a'), { href, download: `${title}.ics` }).click();
}

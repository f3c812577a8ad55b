import type { CampusFormat } from '../../campus-format';
import {
  addDays,
  dateAt,
  DAY,
  HOUR,
  type Instant,
  instantOf,
  type IsoDate,
  type Zone,
} from '../../campus-time';
import type { EventTimes } from './fields';

export interface EventDays {
  firstDay: IsoDate;
  lastDay: IsoDate;
}

/** The campus dates that an event touches. One that ends at midnight doesn't touch the next day. */
export function daysOf({ startsAt, endsAt }: EventTimes, zone: Zone): EventDays {
  const start = Date.parse(startsAt);
  return { firstDay: dateAt(zone, start), lastDay: dateAt(zone, Math.max(start, Date.parse(endsAt) - 1)) };
}

/** With no known end, a game is taken to last three hours and any other event one hour. */
export function getEndTime(event: Pick<EventTimes, 'startsAt' | 'endsAt'> & { calendar?: string }): Instant {
  if (event.endsAt !== event.startsAt) return Date.parse(event.endsAt);
  return Date.parse(event.startsAt) + (event.calendar === 'athletics' ? 3 * HOUR : HOUR);
}

export function isOver(event: EventTimes, zone: Zone, now: Instant): boolean {
  if (event.allDay) return instantOf(zone, addDays(daysOf(event, zone).lastDay, 1)) <= now;
  return getEndTime(event) <= now;
}

/** A party that runs past midnight is still one evening's event. */
export function spansDays(event: EventTimes, zone: Zone): boolean {
  if (!event.allDay && Date.parse(event.endsAt) - Date.parse(event.startsAt) < DAY) return false;
  const { firstDay, lastDay } = daysOf(event, zone);
  return firstDay !== lastDay;
}

/** "All day", "7:00 PM" or "7:00 PM – 9:00 PM". */
export function hoursText({ startsAt, endsAt, allDay }: EventTimes, format: CampusFormat): string {
  if (allDay) return 'All day';
  const times = startsAt === endsAt ? [startsAt] : [startsAt, endsAt];
  return times.map((time) => format.time(Date.parse(time))).join(' – ');
}

/** "Wednesday, March 10" or "Wed, Mar 10 – Fri, Mar 12". */
export function datesText(event: EventTimes, zone: Zone, format: CampusFormat): string {
  const { firstDay, lastDay } = daysOf(event, zone);
  return spansDays(event, zone)
    ? `${format.date(firstDay)} – ${format.date(lastDay)}`
    : format.date(firstDay, 'long');
}

/** "Today, 7:00 PM" or "Wed, Mar 10, all day", with any location on a second line. */
export function formatStartAndLocation(
  event: EventTimes & { locationName: string },
  zone: Zone,
  format: CampusFormat,
  now: Instant,
): string {
  const start = Date.parse(event.startsAt);
  const time = event.allDay ? 'all day' : format.time(start);
  return [`${format.day(dateAt(zone, start), now)}, ${time}`, event.locationName].filter(Boolean).join('\n');
}

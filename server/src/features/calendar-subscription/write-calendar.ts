import { addDays, type Instant } from '@campus/core/campus-time';
import { type ClassSession, getClassDay, listDates } from '@campus/core/features/schedule/class-days';
import type { Schedule } from '@campus/core/features/schedule/contract';
import { describeException, describePlace, describeStatus } from '@campus/core/features/schedule/wording';
import ical, { type ICalEventData, ICalEventStatus, ICalEventTransparency } from 'ical-generator';
import type { Campus } from '../../campus-directory';
import { contentId } from '../../content/content-table';

const REFRESH_SECONDS = 3600;
const prefixes: Partial<Record<ClassSession['status'], string>> = {
  cancelled: 'Cancelled: ',
  moved: 'Moved: ',
};

/** Each meeting is an event of its own in UTC, which every calendar reads alike, unlike rules with exceptions. */
export function writeCalendar(schedule: Schedule, campus: Campus, host: string, now: Instant): string {
  const { format } = campus;
  const identity = (key: string): Pick<ICalEventData, 'id' | 'stamp'> => ({
    id: `${contentId(key)}@${host}`,
    stamp: new Date(now),
  });
  const dates = [
    ...new Set(
      schedule.courses.flatMap(({ startDate, endDate, changes }) => [
        ...listDates(startDate, endDate),
        ...changes.flatMap(({ movedTo }) => movedTo?.date ?? []),
      ]),
    ),
  ].sort();

  const meetings = dates
    .flatMap((date) => getClassDay(schedule, date, campus.zone).sessions)
    .filter(({ status }) => status !== 'moved-away')
    .map((session): ICalEventData => ({
      ...identity(session.id),
      start: new Date(session.startsAt),
      end: new Date(session.endsAt),
      summary: `${prefixes[session.status] ?? ''}${session.course.code} ${session.course.title}`,
      location: describePlace(session),
      description: [describeStatus(session, format), session.note].filter(Boolean).join('\n') || null,
      status: session.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    }));

  const exceptions = schedule.calendar
    .filter(
      ({ kind, startDate, endDate }) =>
        kind !== 'term' && dates.some((date) => startDate <= date && date <= endDate),
    )
    .map((entry): ICalEventData => ({
      ...identity(entry.id),
      allDay: true,
      start: new Date(entry.startDate),
      end: new Date(addDays(entry.endDate, 1)),
      summary: describeException(entry, format),
      transparency: ICalEventTransparency.TRANSPARENT,
    }));

  return ical({
    name: `${campus.profile.shortName} classes`,
    ttl: REFRESH_SECONDS,
    events: [...meetings, ...exceptions],
  }).toString();
}

import type { CampusFormat } from '../../campus-format';
import { dateAt, daysBetween, type Instant, type Zone } from '../../campus-time';
import type { Course } from './contract';

const getDueTime = ({ nextDueAt }: Course): number =>
  nextDueAt ? Date.parse(nextDueAt) : Number.MAX_SAFE_INTEGER;

export function sortByDueDate(courses: readonly Course[]): Course[] {
  return [...courses].sort((a, b) => getDueTime(a) - getDueTime(b) || a.code.localeCompare(b.code));
}

/** Such as "Due tomorrow, 5:00 PM". A cached reply can outlive its due date. */
export function formatDueDate(dueAt: Instant, now: Instant, zone: Zone, format: CampusFormat): string {
  const dueDate = dateAt(zone, dueAt);
  const isNearby = Math.abs(daysBetween(dateAt(zone, now), dueDate)) <= 1;
  const day = isNearby ? format.day(dueDate, now).toLowerCase() : format.date(dueDate);
  return `${dueAt < now ? 'Was due' : 'Due'} ${day}, ${format.time(dueAt)}`;
}

import type { CampusFormat, DateStyle } from '../../campus-format';
import { addDays, type Instant, type IsoDate, MINUTE } from '../../campus-time';
import type { ClassSession } from './class-days';
import type { AcademicDate, ClassPlace, ClassSlot } from './contract';
import type { WalkPlan } from './leave-by';

const REFERENCE_MONDAY = '2024-01-01';

/** `weekday` is 1 for Monday to 7 for Sunday. */
export function formatWeekday(weekday: number, format: CampusFormat, style: DateStyle = 'weekday'): string {
  return format.date(addDays(REFERENCE_MONDAY, weekday - 1), style);
}

/** A null `endDate` means a single day. */
export function formatDateRange(
  { startDate, endDate }: { startDate: IsoDate; endDate: IsoDate | null },
  format: CampusFormat,
  style: DateStyle,
): string {
  const start = format.date(startDate, style);
  return endDate && endDate !== startDate ? `${start} to ${format.date(endDate, style)}` : start;
}

export function describePlace({ buildingName, room }: ClassPlace): string {
  return [buildingName, room].filter(Boolean).join(' ') || 'Room to be announced';
}

/** As the registrar writes it, such as "ENG 204". */
export function formatRoomCode({ buildingCode, buildingName, room }: ClassPlace): string {
  return [buildingCode || buildingName, room].filter(Boolean).join(' ');
}

export function describeHours(
  { startTime, endTime }: Pick<ClassSlot, 'startTime' | 'endTime'>,
  format: CampusFormat,
): string {
  return `${format.clockTime(startTime)} – ${format.clockTime(endTime)}`;
}

/** What one slot has that the other hasn't, such as "3:00 PM, Science Center 204". */
export function describeDifference(slot: ClassSlot, other: ClassSlot, format: CampusFormat): string {
  const otherDay = slot.date !== other.date;
  const parts = [
    otherDay && format.date(slot.date),
    (otherDay || slot.startTime !== other.startTime) && format.clockTime(slot.startTime),
    describePlace(slot) !== describePlace(other) && describePlace(slot),
  ];
  return parts.filter(Boolean).join(', ');
}

/** Empty for a meeting that is as usual. */
export function describeStatus(session: ClassSession, format: CampusFormat): string {
  const { status, usual, change } = session;
  if (status === 'cancelled') return 'Cancelled';
  if (!change?.movedTo) return '';
  if (status === 'moved-away') return `Moved to ${describeDifference(change.movedTo, usual, format)}`;
  const former = describeDifference(usual, session, format);
  return former ? `Moved from ${former}` : 'Moved';
}

export function describeException(
  { kind, name, followsWeekday }: AcademicDate,
  format: CampusFormat,
): string {
  if (kind === 'swap' && followsWeekday)
    return `Follows ${formatWeekday(followsWeekday, format)}'s timetable`;
  return kind === 'closure' ? `Classes cancelled: ${name}` : `No classes: ${name}`;
}

/** Such as "in 12 min" or "in 2 h 5 min". */
export function formatCountdown(to: Instant, now: Instant): string {
  const total = Math.ceil((to - now) / MINUTE);
  if (total <= 0) return 'now';
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  return ['in', hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

export function describeWalk({ walkMinutes, shortGapMinutes }: WalkPlan): string {
  const walk = `${walkMinutes} min walk`;
  if (shortGapMinutes === null) return walk;
  return shortGapMinutes === 0 ? `${walk}, no break` : `${walk}, only a ${shortGapMinutes} min break`;
}

/** The facts about `session` that a week block has no room for, for its accessibility label. */
export function describeSession(session: ClassSession, format: CampusFormat): string {
  const { course, date, startTime, endTime, note } = session;
  const parts = [
    course.title,
    `${format.date(date, 'weekday')} ${format.clockTime(startTime)} to ${format.clockTime(endTime)}`,
    describePlace(session),
    describeStatus(session, format),
    note,
  ];
  return parts.filter(Boolean).join(', ');
}

import {
  type ClockTime,
  clockTimeOf,
  daysBetween,
  type Instant,
  instantOf,
  MINUTES_PER_DAY,
  minutesOf,
  type Zone,
} from '../../campus-time';
import { findCalendarEntry } from '../schedule/class-days';
import type { ClassChange, ClassSlot, Schedule } from '../schedule/contract';
import type { Move } from './contract';

export const FURTHEST_MOVE_DAYS = 28;

const endMinutes = (usual: ClassSlot, startTime: ClockTime): number =>
  minutesOf(startTime) + minutesOf(usual.endTime) - minutesOf(usual.startTime);

export const endAfterMove = (usual: ClassSlot, startTime: ClockTime): ClockTime =>
  clockTimeOf(endMinutes(usual, startTime));

/** A meeting can be changed until it is over, wherever it now is. */
export function isChangeable(
  { usual, change }: { usual: ClassSlot; change: ClassChange | undefined },
  now: Instant,
  zone: Zone,
): boolean {
  return !isOver(change?.movedTo ?? usual, now, zone);
}

export function isOver({ date, endTime }: ClassSlot, now: Instant, zone: Zone): boolean {
  return instantOf(zone, date, endTime) <= now;
}

export interface MoveError {
  field: keyof Move;
  message: string;
}

export function validateMove(
  schedule: Schedule,
  usual: ClassSlot,
  { date, startTime }: Move,
  now: Instant,
  zone: Zone,
): MoveError | null {
  if (Math.abs(daysBetween(usual.date, date)) > FURTHEST_MOVE_DAYS)
    return { field: 'date', message: `Choose a day within ${FURTHEST_MOVE_DAYS} days of the usual one.` };
  const dayOff =
    findCalendarEntry(schedule, 'closure', date) ?? findCalendarEntry(schedule, 'no-classes', date);
  if (dayOff) return { field: 'date', message: `There are no classes that day: ${dayOff.name}.` };
  if (endMinutes(usual, startTime) >= MINUTES_PER_DAY)
    return { field: 'startTime', message: 'The class must end before midnight.' };
  if (instantOf(zone, date, endAfterMove(usual, startTime)) <= now)
    return { field: 'startTime', message: 'That time has passed.' };
  return null;
}

import type { Course } from './contract';

const dueTime = ({ nextDueAt }: Course): number =>
  nextDueAt ? Date.parse(nextDueAt) : Number.MAX_SAFE_INTEGER;

export function soonestDueFirst(courses: readonly Course[]): Course[] {
  return [...courses].sort((a, b) => dueTime(a) - dueTime(b) || a.code.localeCompare(b.code));
}

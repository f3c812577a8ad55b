import type { Input } from '@campus/core/api/endpoint';
import { addDays } from '@campus/core/campus-time';
import type { getAttendance } from '@campus/core/features/check-in/desk-contract';
import { useToday } from '../../data/use-today';

/** The range ends tomorrow, since check-in for a game just after midnight opens today. */
export function usePastYear(): Input<typeof getAttendance> {
  const today = useToday();
  return { from: addDays(today, -364), to: addDays(today, 1) };
}

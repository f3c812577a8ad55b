import type { Input } from '@campus/core/api/endpoint';
import { addDays, dateAt } from '@campus/core/campus-time';
import type { getAttendance } from '@campus/core/features/check-in/desk-contract';
import { useState } from 'react';
import { useCampus } from '../../data/use-campus';

/** The range ends tomorrow, since check-in for a game just after midnight opens today. */
export function usePastYear(): Input<typeof getAttendance> {
  const { zone } = useCampus();
  const [today] = useState(() => dateAt(zone, Date.now()));
  return { from: addDays(today, -364), to: addDays(today, 1) };
}

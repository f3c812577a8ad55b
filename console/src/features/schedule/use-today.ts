import { dateAt, type IsoDate } from '@campus/core/campus-time';
import { useState } from 'react';
import { useCampus } from '../../data/use-campus';

/** Returns the campus date at the time the component mounted. */
export function useToday(): IsoDate {
  const { zone } = useCampus();
  const [today] = useState(() => dateAt(zone, Date.now()));
  return today;
}

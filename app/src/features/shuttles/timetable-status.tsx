import type { ReactNode } from 'react';
import { Loaded, ZoneNote } from '../../shell';
import { useTimetable } from './use-timetable';

/** The timetable query's loading, error and offline states, and the time zone note. */
export function TimetableStatus(): ReactNode {
  return <Loaded query={useTimetable()}>{() => <ZoneNote />}</Loaded>;
}

import type { ReactNode } from 'react';
import { useZoneNote } from '../../data';
import { Loaded } from '../../shell';
import { Text } from '../../ui';
import { useTimetable } from './use-timetable';

/** The timetable query's loading, error and offline states, and the time zone note. */
export function TimetableStatus(): ReactNode {
  const zoneNote = useZoneNote();
  return (
    <Loaded query={useTimetable()}>
      {() =>
        !!zoneNote && (
          <Text kind="detail" tone="muted">
            {zoneNote}
          </Text>
        )
      }
    </Loaded>
  );
}

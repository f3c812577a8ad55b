import type { Departure } from '@campus/core/features/shuttles/departures';
import {
  describeDepartureTime,
  describeWait,
  formatDepartureTime,
} from '@campus/core/features/shuttles/wording';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { Stack, Text } from '../../ui';

/** The trailing part of a row: the clock time, and the wait when it is under an hour. */
export function DepartureTime({ departure }: { departure: Departure }): ReactNode {
  const { format } = useCampus();
  const wait = describeWait(departure, useNow());
  return (
    <Stack gap={2} align="end">
      <Text kind="strong" tabular aria-label={describeDepartureTime(departure, format)}>
        {formatDepartureTime(departure, format)}
      </Text>
      {!!wait && (
        <Text kind="detail" tone="brand" bold tabular>
          {wait}
        </Text>
      )}
    </Stack>
  );
}

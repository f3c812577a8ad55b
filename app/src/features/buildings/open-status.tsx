import type { Building } from '@campus/core/features/buildings/contract';
import { describeOpenState, type OpenSummary } from '@campus/core/features/buildings/describe-hours';
import { openStateAt } from '@campus/core/features/buildings/open-now';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { Text, type Tone } from '../../ui';

const statusTones: Record<OpenSummary['status'], Tone> = {
  Open: 'success',
  'Closes soon': 'warning',
  Closed: 'danger',
};

/** Renders "Open · Closes 10:00 PM", or nothing if the hours are unknown. */
export function OpenStatus({ building }: { building: Building }): ReactNode {
  const { zone, format } = useCampus();
  const state = openStateAt(zone, useNow())(building);
  if (!state) return null;
  const { status, detail } = describeOpenState(state, format);
  return (
    <Text kind="detail" tone="muted">
      <Text kind="detail" tone={statusTones[status]} bold>
        {status}
      </Text>
      {detail && ` · ${detail}`}
    </Text>
  );
}

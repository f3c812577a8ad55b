import type { Departure } from '@campus/core/features/shuttles/departures';
import type { ReactNode } from 'react';
import { Text } from '../../ui';

export function ReminderHint({ departures }: { departures: readonly Departure[] }): ReactNode {
  const legend = departures.some(({ approximate }) => approximate) ? ' ~ means approximate.' : '';
  return <Text kind="detail" tone="muted">{`Tap a time for a reminder.${legend}`}</Text>;
}

import type { ReactNode } from 'react';
import { useZoneNote } from '../data';
import { Text } from '../ui';

/** Renders nothing while the device's UTC offset equals the campus's. */
export function ZoneNote(): ReactNode {
  const note = useZoneNote();
  if (!note) return null;
  return (
    <Text kind="detail" tone="muted">
      {note}
    </Text>
  );
}

import type { ShuttleStop } from '@campus/core/features/shuttles/contract';
import type { Departure } from '@campus/core/features/shuttles/departures';
import {
  describeHeadway,
  describePickup,
  describeWait,
  formatDepartureTime,
} from '@campus/core/features/shuttles/wording';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCampus, useNow } from '../../data';
import { useGo } from '../../shell';
import { Button, Divider, Inline, space, Stack, Tappable, Text } from '../../ui';
import { FavoriteButton } from './favorite-button';
import { RouteLine, type RouteLineProps } from './route-line';
import { TimeGrid } from './time-grid';

interface RouteStopRowProps {
  stop: ShuttleStop;
  line: RouteLineProps;
  departures: readonly Departure[];
  /** Shown instead of the next time when `departures` is empty. */
  emptyText: string | undefined;
  expanded: boolean;
  onToggle: () => void;
  onSelect: (departure: Departure) => void;
}

export function RouteStopRow({
  stop,
  line,
  departures,
  emptyText,
  expanded,
  onToggle,
  onSelect,
}: RouteStopRowProps): ReactNode {
  const { format } = useCampus();
  const now = useNow();
  const go = useGo();
  const openStop = (): void => go('Stop', { id: stop.id });
  const [next] = departures;
  const wait = next && describeWait(next, now);
  const summary = next ? formatDepartureTime(next, format) : emptyText;
  const notes = next && [describeHeadway(next), describePickup(next)].filter(Boolean).join(' · ');

  return (
    <View style={styles.row}>
      <RouteLine {...line} />
      <Stack gap="none" grow>
        <Divider />
        <Inline gap="none" style={styles.header}>
          <Tappable
            label={[stop.name, summary, wait, next?.approximate && 'approximate'].filter(Boolean).join(', ')}
            aria-expanded={next && expanded}
            onPress={next ? onToggle : openStop}
            style={styles.summary}
          >
            <Text kind="strong">{stop.name}</Text>
            {!!summary && (
              <Text kind="detail" tone="muted" tabular>
                {summary}
                {!!wait && ' · '}
                {!!wait && (
                  <Text kind="detail" tone="brand" bold>
                    {wait}
                  </Text>
                )}
              </Text>
            )}
          </Tappable>
          <FavoriteButton stop={stop} />
        </Inline>
        {next && expanded && (
          <Stack gap="sm" align="start" style={styles.times}>
            {!!notes && <Text kind="detail">{notes}</Text>}
            <TimeGrid departures={departures} onSelect={onSelect} />
            <View style={styles.link}>
              <Button small kind="plain" label="All buses at this stop" onPress={openStop} />
            </View>
          </Stack>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  header: { paddingRight: space.sm },
  summary: { flex: 1, gap: 2, paddingVertical: space.md, paddingLeft: space.sm },
  times: { paddingLeft: space.sm, paddingRight: space.md, paddingBottom: space.xs },
  link: { marginLeft: -space.md, marginTop: -space.xs, maxWidth: '100%' },
});

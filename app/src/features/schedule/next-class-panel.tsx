import { dateAt, daysBetween } from '@campus/core/campus-time';
import type { ClassSession } from '@campus/core/features/schedule/class-days';
import type { NextClass } from '@campus/core/features/schedule/next-class';
import {
  describeHours,
  describePlace,
  describeStatus,
  formatCountdown,
} from '@campus/core/features/schedule/wording';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCampus, useNow } from '../../data';
import { useGo } from '../../shell';
import { Badge, Icon, Inline, radius, space, Stack, Tappable, Text } from '../../ui';
import { LeaveByFooter } from './leave-by-footer';
import { usePanelColors } from './use-panel-colors';

function useHeadline({ date, startsAt, endsAt }: ClassSession): { heading: string; timing: string } {
  const { zone, format } = useCampus();
  const now = useNow();
  if (startsAt <= now) return { heading: 'Now', timing: `ends ${formatCountdown(endsAt, now)}` };
  const dayCount = daysBetween(dateAt(zone, now), date);
  if (dayCount === 0) return { heading: 'Next class', timing: formatCountdown(startsAt, now) };
  return { heading: 'Next class', timing: format.day(date, now, dayCount < 7 ? 'weekday' : 'short') };
}

export function NextClassPanel({ next }: { next: NextClass }): ReactNode {
  const { session } = next;
  const { course, buildingId, date, status, note } = session;
  const { format } = useCampus();
  const { tone, background, pillTone, pillBackground } = usePanelColors();
  const { heading, timing } = useHeadline(session);
  const go = useGo();
  return (
    <View style={[styles.panel, { backgroundColor: background }]}>
      <Tappable
        onPress={() => (buildingId ? go('Building', { id: buildingId }) : go('Schedule', { date }))}
        style={styles.body}
      >
        <Inline spread wrap>
          <Text kind="detail" tone={tone} bold>
            {heading}
          </Text>
          <View style={[styles.pill, { backgroundColor: pillBackground }]}>
            <Text kind="detail" tone={pillTone} bold tabular>
              {timing}
            </Text>
          </View>
        </Inline>
        <Stack gap={2}>
          <Text kind="headline" tone={tone}>
            {course.title}
          </Text>
          <Text kind="detail" tone={tone} tabular>
            {course.code} · {describeHours(session, format)}
          </Text>
        </Stack>
        <Inline style={styles.location}>
          {!!buildingId && <Icon icon={MapPin} tone={tone} size={18} />}
          <Text kind="strong" tone={tone}>
            {describePlace(session)}
          </Text>
        </Inline>
        {status === 'moved' && <Badge tone="warning" label={describeStatus(session, format)} />}
        {!!note && (
          <Text kind="detail" tone={tone}>
            {note}
          </Text>
        )}
      </Tappable>
      {!!buildingId && <LeaveByFooter next={next} buildingId={buildingId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.control, overflow: 'hidden' },
  body: { padding: space.lg, paddingTop: space.md, gap: space.sm },
  pill: {
    flexShrink: 1,
    borderRadius: radius.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  location: { marginTop: space.xs },
});

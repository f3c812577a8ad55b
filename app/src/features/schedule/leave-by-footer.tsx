import { findPreviousSession, planWalkFromPreviousSession } from '@campus/core/features/schedule/leave-by';
import type { NextClass } from '@campus/core/features/schedule/next-class';
import { describeWalk } from '@campus/core/features/schedule/wording';
import { useIsFocused } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCampus, useNow } from '../../data';
import { useGo } from '../../shell';
import { Icon, space, Stack, Tappable, Text } from '../../ui';
import { usePanelColors } from './use-panel-colors';
import { useWalkFromDevice } from './use-walk-from-device';
import { useWalkMinutes } from './use-walk-minutes';

interface LeaveBy {
  title: string;
  detail: string;
  /** Undefined if the walk starts at the device's position. */
  fromBuildingId?: string;
}

function useLeaveBy(next: NextClass): LeaveBy | undefined {
  const { session, day } = next;
  const { format } = useCampus();
  const now = useNow();
  const isUpcoming = session.startsAt > now;
  const planFromDevice = useWalkFromDevice(next, { enabled: useIsFocused() && isUpcoming });
  const getWalkMinutes = useWalkMinutes();

  const plan = planFromDevice ?? planWalkFromPreviousSession(day, session, getWalkMinutes);
  if (!isUpcoming || !plan) return undefined;
  const origin = planFromDevice ? undefined : findPreviousSession(day, session);
  const originName = origin?.course.code ?? 'here';
  return {
    title: plan.leaveAt <= now ? 'Leave now' : `Leave by ${format.time(plan.leaveAt)}`,
    detail: plan.shortGapMinutes === null ? `${describeWalk(plan)} from ${originName}` : describeWalk(plan),
    fromBuildingId: origin?.buildingId ?? undefined,
  };
}

export function LeaveByFooter({ next, buildingId }: { next: NextClass; buildingId: string }): ReactNode {
  const { tone, footerBackground } = usePanelColors();
  const leaveBy = useLeaveBy(next);
  const go = useGo();
  return (
    <Tappable
      label={leaveBy ? `${leaveBy.title}, ${leaveBy.detail}. Directions` : 'Directions'}
      onPress={() => go('Directions', { to: buildingId, from: leaveBy?.fromBuildingId })}
      style={[styles.footer, { backgroundColor: footerBackground }]}
    >
      <Icon icon={Footprints} tone={tone} size={18} />
      <Stack gap="none" grow>
        <Text kind={leaveBy ? 'strong' : 'detail'} tone={tone} bold tabular>
          {leaveBy?.title ?? 'Directions'}
        </Text>
        {leaveBy && (
          <Text kind="detail" tone={tone}>
            {leaveBy.detail}
          </Text>
        )}
      </Stack>
      <Icon icon={ChevronRight} tone={tone} size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});

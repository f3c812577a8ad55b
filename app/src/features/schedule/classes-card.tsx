import { dateAt } from '@campus/core/campus-time';
import { hasRemainingClasses } from '@campus/core/features/schedule/class-days';
import type { Schedule } from '@campus/core/features/schedule/contract';
import { summarizeClasses } from '@campus/core/features/schedule/next-class';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useCampus, useNow } from '../../data';
import { Loaded, useGo } from '../../shell';
import { Card, EmptyState, space, Stack } from '../../ui';
import { ExceptionBanner } from './exception-banner';
import { NextClassPanel } from './next-class-panel';
import { useSchedule } from './queries';
import { SessionRow } from './session-row';

function ClassSummary({ schedule }: { schedule: Schedule }): ReactNode {
  const { zone } = useCampus();
  const now = useNow();
  const { next, otherSessions, exceptionDay } = useMemo(
    () => summarizeClasses(schedule, now, zone),
    [schedule, now, zone],
  );
  return (
    <>
      {(next ?? exceptionDay) && (
        <Stack gap="sm" style={styles.inset}>
          {exceptionDay?.exception && <ExceptionBanner exception={exceptionDay.exception} />}
          {next && <NextClassPanel next={next} />}
        </Stack>
      )}
      {otherSessions.map((session) => (
        <SessionRow key={session.id} session={session} showsWeekday={session.date !== dateAt(zone, now)} />
      ))}
      {!next && (
        <EmptyState
          icon={CalendarCheck}
          message={
            hasRemainingClasses(schedule, dateAt(zone, now))
              ? 'No class meetings coming up'
              : 'No classes this term'
          }
        />
      )}
    </>
  );
}

export function ClassesCard(): ReactNode {
  const query = useSchedule();
  const go = useGo();
  return (
    <Card title="Classes" icon={GraduationCap} onPress={() => go('Schedule', { date: undefined })}>
      <Loaded query={query}>{(schedule) => <ClassSummary schedule={schedule} />}</Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.sm, paddingBottom: space.sm } });

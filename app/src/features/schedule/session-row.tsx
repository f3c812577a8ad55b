import { type ClassSession, isActiveSession } from '@campus/core/features/schedule/class-days';
import { describePlace, describeStatus } from '@campus/core/features/schedule/wording';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCampus, useNow } from '../../data';
import { useGo } from '../../shell';
import { Badge, Inline, radius, Row, space, Stack, Text, useColors } from '../../ui';
import { statusTones } from './status-tones';

const WIDEST_TIME = '10:00';

export type BadgeProps = ComponentProps<typeof Badge>;

interface SessionRowProps {
  session: ClassSession;
  /** Shows the weekday and start time instead of the start and end times. */
  showsWeekday?: boolean;
  /** Adds the course code, the lecturer's note and a moved session's former time or room. */
  showsDetails?: boolean;
  extraBadges?: BadgeProps[];
  action?: ReactNode;
}

function TimeColumn({ session, lines }: { session: ClassSession; lines: string[] }): ReactNode {
  const { format } = useCampus();
  const colors = useColors();
  const hasEnded = session.endsAt <= useNow();
  return (
    <Inline gap="md" align="stretch" style={styles.timeColumn}>
      <Stack gap="none" align="end">
        <Text
          kind="detail"
          bold
          tabular
          tone={hasEnded ? 'muted' : 'text'}
          style={!isActiveSession(session) && styles.strikethrough}
        >
          {lines[0]}
        </Text>
        <Text kind="detail" tone="muted" tabular>
          {lines[1]}
        </Text>
        {/* Gives the column the same width in every row, in any locale and at any text size. */}
        <Text kind="detail" bold tabular aria-hidden style={styles.spacer}>
          {format.clockTime(WIDEST_TIME).replace(/\d/g, '0')}
        </Text>
      </Stack>
      <View
        style={[
          styles.edge,
          { backgroundColor: hasEnded ? colors.line : colors[statusTones[session.status]] },
        ]}
      />
    </Inline>
  );
}

export function SessionRow({
  session,
  showsWeekday,
  showsDetails,
  extraBadges = [],
  action,
}: SessionRowProps): ReactNode {
  const { course, buildingId, status, note, startsAt, endsAt } = session;
  const { format } = useCampus();
  const now = useNow();
  const go = useGo();
  const statusLabel = status === 'moved' && !showsDetails ? 'Moved' : describeStatus(session, format);
  const isInProgress = isActiveSession(session) && startsAt <= now && now < endsAt;
  const badges: BadgeProps[] = isInProgress
    ? [{ label: 'Now', tone: 'success' }, ...extraBadges]
    : extraBadges;
  const startTime = format.clockTime(session.startTime);
  const timeLines = showsWeekday
    ? [format.date(session.date, 'shortWeekday'), startTime]
    : [startTime, format.clockTime(session.endTime)];
  const detail = showsDetails ? course.code : undefined;
  const labelParts = [
    ...timeLines,
    course.title,
    detail,
    describePlace(session),
    statusLabel,
    ...badges.map(({ label }) => label),
    note,
  ];
  return (
    <Row
      title={course.title}
      detail={detail}
      label={labelParts.filter(Boolean).join(', ')}
      leadingText={<TimeColumn session={session} lines={timeLines} />}
      action={action}
      onPress={buildingId ? () => go('Building', { id: buildingId }) : undefined}
    >
      <Text kind="detail" tone={showsDetails ? 'text' : 'muted'}>
        {describePlace(session)}
      </Text>
      {(status !== 'as-usual' || badges.length > 0) && (
        <Inline gap="xs" wrap style={styles.badges}>
          {status !== 'as-usual' && <Badge label={statusLabel} tone={statusTones[status]} />}
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Inline>
      )}
      {showsDetails && !!note && <Text kind="detail">{note}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  timeColumn: { alignSelf: 'stretch' },
  strikethrough: { textDecorationLine: 'line-through' },
  spacer: { height: 0, opacity: 0 },
  edge: { width: 3, borderRadius: radius.round },
  badges: { marginVertical: space.xs / 2 },
});

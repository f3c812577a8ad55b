import { type ClassSession, isActiveSession } from '@campus/core/features/schedule/class-days';
import { describeHours, describeSession, formatRoomCode } from '@campus/core/features/schedule/wording';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCampus } from '../../data';
import { radius, space, Tappable, Text, tintOf, useColors, useIsWide } from '../../ui';
import { statusTones } from './status-tones';

const statusLabels = { 'as-usual': '', moved: 'Moved', 'moved-away': 'Moved', cancelled: 'Cancelled' };

/** The hour axis already shows AM or PM. */
const stripDayPeriod = (time: string): string => /\d+\D\d+/.exec(time)?.[0] ?? time;

/** Turns "MATH221" into "MATH 221", so that a narrow block wraps it before the number. */
const addWrapPoint = (code: string): string => code.replace(/^([A-Z]+)(?=\d)/i, '$1 ');

/** Shows the code and time, then each of status, room and title that fits in the block's height. */
export function WeekBlock({ session, onPress }: { session: ClassSession; onPress: () => void }): ReactNode {
  const { code, title } = session.course;
  const { format } = useCampus();
  const colors = useColors();
  const isWide = useIsWide();
  const tone = statusTones[session.status];
  const statusLabel = statusLabels[session.status];
  const codeText = isWide ? code : addWrapPoint(code);
  const timeText = isWide
    ? describeHours(session, format)
    : stripDayPeriod(format.clockTime(session.startTime));
  const roomText = isActiveSession(session) && formatRoomCode(session);
  const labelParts = [codeText, timeText, statusLabel, roomText, describeSession(session, format)];
  return (
    <Tappable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.block,
        isWide && styles.wideBlock,
        { backgroundColor: tintOf(colors, tone), borderColor: colors[tone] },
      ]}
    >
      <Text
        kind="caption"
        tone={tone}
        bold
        lines={2}
        style={[styles.field, !isActiveSession(session) && styles.strikethrough]}
      >
        {codeText}
      </Text>
      <Text kind="caption" lines={1} style={styles.field}>
        {timeText}
      </Text>
      {!!statusLabel && (
        <Text kind="caption" tone={tone} lines={1} style={styles.field}>
          {statusLabel}
        </Text>
      )}
      {!!roomText && (
        <Text kind="caption" tone={statusLabel ? 'text' : 'muted'} lines={2} style={styles.field}>
          {roomText}
        </Text>
      )}
      {isWide && (
        <Text kind="caption" lines={2} style={styles.field}>
          {title}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  block: {
    flex: 1,
    // A field that doesn't fit wraps into a second, clipped column, so no line of text is cut in half.
    flexWrap: 'wrap',
    columnGap: space.lg,
    overflow: 'hidden',
    borderLeftWidth: 3,
    borderRadius: radius.small - 2,
    paddingLeft: 3,
    paddingTop: 2,
  },
  wideBlock: { paddingLeft: space.sm, paddingRight: space.xs },
  field: { width: '100%', flexShrink: 0, letterSpacing: -0.3 },
  strikethrough: { textDecorationLine: 'line-through' },
});

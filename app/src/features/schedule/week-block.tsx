import { type ClassSession, isActiveSession } from '@campus/core/features/schedule/class-days';
import { describeHours, formatRoomCode, getSessionLabel } from '@campus/core/features/schedule/wording';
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

interface WeekBlockProps {
  session: ClassSession;
  /** The number of text lines that fit in the block's height. */
  lineCount: number;
  onPress: () => void;
}

/** Always shows the code, time and status. The room, and on wide screens the title, are added if they fit. */
export function WeekBlock({ session, lineCount, onPress }: WeekBlockProps): ReactNode {
  const { code, title } = session.course;
  const { format } = useCampus();
  const colors = useColors();
  const isWide = useIsWide();
  const tone = statusTones[session.status];
  const statusLabel = statusLabels[session.status];
  // In a phone's narrow column, the code and the room each wrap onto two lines.
  const linesPerField = isWide || statusLabel ? 1 : 2;
  const requiredLines = linesPerField + (statusLabel ? 2 : 1);
  const showsRoom = isActiveSession(session) && lineCount >= requiredLines + linesPerField;
  const titleLines = isWide ? lineCount - requiredLines - linesPerField : 0;
  return (
    <Tappable
      label={getSessionLabel(session, format)}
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
        lines={linesPerField}
        style={[styles.code, !isActiveSession(session) && styles.strikethrough]}
      >
        {isWide ? code : addWrapPoint(code)}
      </Text>
      {titleLines > 0 && (
        <Text kind="caption" lines={titleLines}>
          {title}
        </Text>
      )}
      <Text kind="caption" lines={1}>
        {isWide ? describeHours(session, format) : stripDayPeriod(format.clockTime(session.startTime))}
      </Text>
      {!!statusLabel && (
        <Text kind="caption" tone={tone} lines={1}>
          {statusLabel}
        </Text>
      )}
      {showsRoom && (
        <Text kind="caption" tone={statusLabel ? 'text' : 'muted'} lines={linesPerField} style={styles.code}>
          {formatRoomCode(session)}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  block: {
    flex: 1,
    overflow: 'hidden',
    borderLeftWidth: 3,
    borderRadius: radius.small - 2,
    paddingLeft: 3,
    paddingTop: 2,
  },
  wideBlock: { paddingLeft: space.sm, paddingRight: space.xs },
  code: { letterSpacing: -0.3 },
  strikethrough: { textDecorationLine: 'line-through' },
});

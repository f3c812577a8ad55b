import { dateAt, timeAt } from '@campus/core/campus-time';
import type { ClassDay } from '@campus/core/features/schedule/class-days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useCampus, useNow } from '../../data';
import { useColors } from '../../ui';
import type { WeekMetrics } from './week-metrics';

const DOT_RADIUS = 4;

/** Render it behind the blocks: across a block's text, it would look like a cancellation. */
export function CurrentTimeLine({ week, metrics }: { week: ClassDay[]; metrics: WeekMetrics }): ReactNode {
  const { zone } = useCampus();
  const { danger } = useColors();
  const now = useNow();
  const offset = metrics.getOffset(timeAt(zone, now));
  const isCurrentWeek = week.some(({ date }) => date === dateAt(zone, now));
  if (!isCurrentWeek || offset < 0 || offset > metrics.height) return null;
  return (
    <View
      aria-hidden
      style={[styles.line, { top: offset - DOT_RADIUS, left: metrics.axisWidth - 2 * DOT_RADIUS }]}
    >
      <Svg width="100%" height={2 * DOT_RADIUS}>
        <Line x1={0} x2="100%" y1={DOT_RADIUS} y2={DOT_RADIUS} stroke={danger} strokeWidth={1.5} />
        <Circle cx={DOT_RADIUS} cy={DOT_RADIUS} r={DOT_RADIUS} fill={danger} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ line: { position: 'absolute', right: 0 } });

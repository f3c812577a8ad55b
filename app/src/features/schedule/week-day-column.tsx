import { dateAt, timeAt } from '@campus/core/campus-time';
import type { ClassDay, ClassSession } from '@campus/core/features/schedule/class-days';
import { assignColumns } from '@campus/core/features/schedule/week-layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useCampus, useNow } from '../../data';
import { useColors } from '../../ui';
import { WeekBlock } from './week-block';
import { getDayWidthStyle, type WeekMetrics } from './week-metrics';

const DOT_RADIUS = 4;

interface WeekDayColumnProps {
  day: ClassDay;
  metrics: WeekMetrics;
  onPress: (session: ClassSession) => void;
}

function CurrentTimeLine({ day, metrics }: Omit<WeekDayColumnProps, 'onPress'>): ReactNode {
  const { zone } = useCampus();
  const { danger } = useColors();
  const now = useNow();
  const offset = metrics.getOffset(timeAt(zone, now));
  if (day.date !== dateAt(zone, now) || offset < 0 || offset > metrics.height) return null;
  return (
    <View aria-hidden style={[styles.currentTime, { top: offset - DOT_RADIUS }]}>
      <Svg width="100%" height={2 * DOT_RADIUS}>
        <Line x1={0} x2="100%" y1={DOT_RADIUS} y2={DOT_RADIUS} stroke={danger} strokeWidth={2} />
        <Circle cx={DOT_RADIUS} cy={DOT_RADIUS} r={DOT_RADIUS} fill={danger} />
      </Svg>
    </View>
  );
}

export function WeekDayColumn({ day, metrics, onPress }: WeekDayColumnProps): ReactNode {
  const { format } = useCampus();
  return (
    <View
      role="group"
      aria-label={format.date(day.date, 'long')}
      style={getDayWidthStyle(day, metrics.lineHeight)}
    >
      {assignColumns(day.sessions).map(({ session, column, columns }) => {
        const top = metrics.getOffset(session.startTime);
        const height = metrics.getOffset(session.endTime) - top;
        return (
          <View
            key={session.id}
            style={[
              styles.slot,
              { top, height, left: `${(100 * column) / columns}%`, width: `${100 / columns}%` },
            ]}
          >
            <WeekBlock session={session} onPress={() => onPress(session)} />
          </View>
        );
      })}
      <CurrentTimeLine day={day} metrics={metrics} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', padding: 1 },
  currentTime: { position: 'absolute', left: -DOT_RADIUS, right: 0, pointerEvents: 'none' },
});

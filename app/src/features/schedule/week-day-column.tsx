import type { ClassDay, ClassSession } from '@campus/core/features/schedule/class-days';
import { assignColumns } from '@campus/core/features/schedule/week-layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCampus } from '../../data';
import { WeekBlock } from './week-block';
import { getDayWidthStyle, type WeekMetrics } from './week-metrics';

interface WeekDayColumnProps {
  day: ClassDay;
  metrics: WeekMetrics;
  onPress: (session: ClassSession) => void;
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
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', padding: 1 },
});

import { getDayOfMonth, type IsoDate } from '@campus/core/campus-time';
import { type ClassDay, isActiveSession } from '@campus/core/features/schedule/class-days';
import { formatCount } from '@campus/core/plural';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCampus } from '../../data';
import { Inline, radius, space, Tappable, Text, useColors } from '../../ui';

const MAX_DOTS = 4;
const DOT_SIZE = 4;

interface DayStripProps {
  week: ClassDay[];
  selectedDate: IsoDate;
  today: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DayStrip({ week, selectedDate, today, onChange }: DayStripProps): ReactNode {
  const { format } = useCampus();
  const colors = useColors();
  return (
    <Inline role="radiogroup" aria-label="Day" gap={2} wrap>
      {week.map(({ date, sessions }) => {
        const activeSessions = sessions.filter(isActiveSession);
        const isSelected = date === selectedDate;
        const accent = isSelected ? 'onBrand' : date === today ? 'brand' : undefined;
        const countLabel =
          activeSessions.length === 0 ? 'no classes' : formatCount(activeSessions.length, 'class', 'classes');
        return (
          <Tappable
            key={date}
            role="radio"
            aria-checked={isSelected}
            label={`${format.date(date, 'long')}, ${date === today ? 'today, ' : ''}${countLabel}`}
            onPress={() => onChange(date)}
            style={[styles.day, accent && { backgroundColor: isSelected ? colors.brand : colors.tint }]}
          >
            <Text kind="caption" tone={accent ?? 'muted'}>
              {format.date(date, 'shortWeekday')}
            </Text>
            <Text kind="section" tone={accent} tabular>
              {getDayOfMonth(date)}
            </Text>
            <Inline gap={3} style={styles.dots}>
              {activeSessions.slice(0, MAX_DOTS).map(({ id }) => (
                <View key={id} style={[styles.dot, { backgroundColor: colors[accent ?? 'brand'] }]} />
              ))}
            </Inline>
          </Tappable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    minWidth: '13%',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  dots: { height: DOT_SIZE, marginTop: space.xs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.round },
});

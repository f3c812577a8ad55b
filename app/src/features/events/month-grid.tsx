import { getDayOfMonth, type IsoDate } from '@campus/core/campus-time';
import type { DateRange } from '@campus/core/features/events/date-range';
import { getMonthStart, getMonthWeeks } from '@campus/core/features/events/month-grid';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCampus } from '../../data';
import { radius, Tappable, Text, TOUCH_TARGET, useColors } from '../../ui';

interface MonthGridProps {
  /** The month's first day. */
  month: IsoDate;
  today: IsoDate;
  range: DateRange | undefined;
  onSelect: (date: IsoDate) => void;
}

function DayCell({ date, month, today, range, onSelect }: MonthGridProps & { date: IsoDate }): ReactNode {
  const { format } = useCampus();
  const colors = useColors();
  const isSelected = !!range && range.from <= date && date <= range.to;
  const isEndpoint = date === range?.from || date === range?.to;
  const unselectedTone = getMonthStart(date) === month ? 'text' : 'muted';
  return (
    <Tappable
      role="checkbox"
      aria-checked={isSelected}
      label={format.date(date, 'long')}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        date === today && { borderColor: colors.brand },
        isSelected && { backgroundColor: isEndpoint ? colors.brand : colors.tint },
      ]}
    >
      <Text kind="detail" tone={isEndpoint ? 'onBrand' : unselectedTone} bold={isSelected} tabular centered>
        {getDayOfMonth(date)}
      </Text>
    </Tappable>
  );
}

export function MonthGrid(props: MonthGridProps): ReactNode {
  const { format } = useCampus();
  const weeks = getMonthWeeks(props.month);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text key={date} kind="caption" tone="muted" centered style={styles.weekday}>
            {format.date(date, 'narrowWeekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <DayCell key={date} {...props} date={date} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 2 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  day: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
});

import { dateAt, getDayOfMonth } from '@campus/core/campus-time';
import type { ClassDay, ClassSession } from '@campus/core/features/schedule/class-days';
import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useCampus, useNow } from '../../data';
import { Card, radius, space, Text, useColors } from '../../ui';
import { CurrentTimeLine } from './current-time-line';
import { WeekDayColumn } from './week-day-column';
import { computeWeekMetrics, getDayWidthStyle, type WeekMetrics } from './week-metrics';

const DEFAULT_LINE_HEIGHT = 16;

interface DayHeadingProps {
  day: ClassDay;
  lineHeight: number;
  onCaptionLayout: (event: LayoutChangeEvent) => void;
}

function DayHeading({ day, lineHeight, onCaptionLayout }: DayHeadingProps): ReactNode {
  const { zone, format } = useCampus();
  const { brand } = useColors();
  const isToday = day.date === dateAt(zone, useNow());
  return (
    <View style={[styles.heading, getDayWidthStyle(day, lineHeight)]}>
      <Text kind="caption" tone={isToday ? 'brand' : 'muted'} lines={1} onLayout={onCaptionLayout}>
        {format.date(day.date, 'shortWeekday')}
      </Text>
      <View style={[styles.dayNumber, { minWidth: lineHeight * 1.5 }, isToday && { backgroundColor: brand }]}>
        <Text kind="detail" tone={isToday ? 'onBrand' : 'text'} bold centered>
          {getDayOfMonth(day.date)}
        </Text>
      </View>
    </View>
  );
}

/** "12 p.m.", as en-CA writes it, is wider than the hour axis. */
const stripPeriods = (label: string): string => label.replace(/\./g, '');

function HourLines({ metrics: { hours, height, getOffset } }: { metrics: WeekMetrics }): ReactNode {
  const { format } = useCampus();
  const { line } = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={height}>
        {hours.map((hour) => (
          <Line key={hour} x1={0} x2="100%" y1={getOffset(hour)} y2={getOffset(hour)} stroke={line} />
        ))}
      </Svg>
      {hours.map((hour) => (
        <Text key={hour} kind="caption" tone="muted" style={[styles.hourLabel, { top: getOffset(hour) }]}>
          {stripPeriods(format.clockTime(hour, 'hour'))}
        </Text>
      ))}
    </View>
  );
}

interface WeekGridProps {
  week: ClassDay[];
  onPress: (session: ClassSession) => void;
}

/** Scrolls horizontally when overlapping sessions or large text make the week wider than the screen. */
export function WeekGrid({ week, onPress }: WeekGridProps): ReactNode {
  const [lineHeight, setLineHeight] = useState(DEFAULT_LINE_HEIGHT);
  const metrics = computeWeekMetrics(week, lineHeight);

  function measureLineHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a height of 0.
    if (layout.height > 0) setLineHeight(Math.round(layout.height));
  }

  return (
    <Card>
      <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.grid}>
        <View aria-hidden style={[styles.row, { paddingLeft: metrics.axisWidth }]}>
          {week.map((day) => (
            <DayHeading
              key={day.date}
              day={day}
              lineHeight={lineHeight}
              onCaptionLayout={measureLineHeight}
            />
          ))}
        </View>
        <View style={[styles.row, { paddingLeft: metrics.axisWidth, height: metrics.height }]}>
          <HourLines metrics={metrics} />
          <CurrentTimeLine week={week} metrics={metrics} />
          {week.map((day) => (
            <WeekDayColumn key={day.date} day={day} metrics={metrics} onPress={onPress} />
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: 'column', paddingBottom: space.sm },
  row: { flexDirection: 'row', paddingRight: space.xs },
  heading: { alignItems: 'center', paddingTop: space.md, paddingBottom: space.sm, gap: 2 },
  dayNumber: { borderRadius: radius.round, paddingVertical: 2 },
  hourLabel: { position: 'absolute', left: 5, marginTop: 2, letterSpacing: -0.3 },
});

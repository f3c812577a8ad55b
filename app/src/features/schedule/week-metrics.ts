import { type ClockTime, clockTimeOf, minutesOf, weekdayOf } from '@campus/core/campus-time';
import type { ClassDay, ClassSession } from '@campus/core/features/schedule/class-days';
import { assignColumns, getHourRange } from '@campus/core/features/schedule/week-layout';
import type { ViewStyle } from 'react-native';

// These sizes are multiples of the caption line height, so the grid scales with the text size setting.
const MIN_HOUR_HEIGHT = 4.25;
/** Fits a code that wraps onto two lines, and the time. A status takes one more line. */
const MIN_BLOCK_HEIGHT = 3.4;
const AXIS_WIDTH = 2.75;
const COLUMN_WIDTH = 2.9;
/** Fits the word "Cancelled". */
const CANCELLED_COLUMN_WIDTH = 4.2;
const EMPTY_WEEKEND_WIDTH = 1.75;

/** A shorter session doesn't stretch the time scale any further. */
const MIN_FITTED_MINUTES = 20;
const SATURDAY = 6;

export interface WeekMetrics {
  lineHeight: number;
  axisWidth: number;
  height: number;
  hours: ClockTime[];
  /** The distance of `time` from the top of the grid. */
  getOffset: (time: ClockTime) => number;
}

function getMinHeightPerMinute({ startTime, endTime, status }: ClassSession): number {
  const minHeight = status === 'as-usual' ? MIN_BLOCK_HEIGHT : MIN_BLOCK_HEIGHT + 1;
  return minHeight / Math.max(MIN_FITTED_MINUTES, minutesOf(endTime) - minutesOf(startTime));
}

/** Chooses the time scale at which every session can show its code, time and status. */
export function computeWeekMetrics(week: ClassDay[], lineHeight: number): WeekMetrics {
  const sessions = week.flatMap((day) => day.sessions);
  const { firstHour, lastHour } = getHourRange(sessions);
  const minuteHeight = lineHeight * Math.max(MIN_HOUR_HEIGHT / 60, ...sessions.map(getMinHeightPerMinute));
  return {
    lineHeight,
    axisWidth: AXIS_WIDTH * lineHeight,
    height: (lastHour - firstHour) * 60 * minuteHeight,
    hours: Array.from({ length: lastHour - firstHour }, (_, index) => clockTimeOf((firstHour + index) * 60)),
    getOffset: (time) => (minutesOf(time) - firstHour * 60) * minuteHeight,
  };
}

function getRelativeWidth({ date, sessions }: ClassDay): number {
  if (sessions.length === 0) return weekdayOf(date) >= SATURDAY ? EMPTY_WEEKEND_WIDTH : COLUMN_WIDTH;
  const columnCount = Math.max(...assignColumns(sessions).map(({ columns }) => columns));
  const hasCancellation = sessions.some(({ status }) => status === 'cancelled');
  return columnCount * (hasCancellation ? CANCELLED_COLUMN_WIDTH : COLUMN_WIDTH);
}

/** A day's minimum width. Spare width is shared in proportion to it. */
export function getDayWidthStyle(day: ClassDay, lineHeight: number): ViewStyle {
  const relativeWidth = getRelativeWidth(day);
  return { flexGrow: relativeWidth, width: relativeWidth * lineHeight };
}

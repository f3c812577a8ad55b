import { WEEKDAYS } from '@campus/core/campus-time';
import type { OpeningPeriod } from '@campus/core/features/buildings/contract';
import { Box, Button, FormHelperText } from '@mui/material';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { InputGroup } from '../../inputs/input-group';
import type { InputProps } from '../../inputs/input-props';
import { DayHoursRow, type TimeRange } from './day-hours-row';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const MONDAY = 1;
const TUESDAY_TO_FRIDAY = [2, 3, 4, 5];
const OFFICE_HOURS: TimeRange[] = [{ opens: '09:00', closes: '17:00' }];
const ALL_DAY: TimeRange[] = [{ opens: '00:00', closes: '00:00' }];

export function WeeklyHoursInput({ source, label }: InputProps): ReactNode {
  const { field, fieldState } = useController({ name: source });
  const periods = (field.value as OpeningPeriod[] | null) ?? [];

  const getRanges = (weekday: number): TimeRange[] => periods.filter((period) => period.weekday === weekday);

  function getDefaultRanges(weekday: number): TimeRange[] {
    const previousDayRanges = getRanges(weekday - 1);
    return previousDayRanges.length > 0 ? previousDayRanges : OFFICE_HOURS;
  }

  function setRanges(weekdays: number[], ranges: TimeRange[]): void {
    const unchanged = periods.filter(({ weekday }) => !weekdays.includes(weekday));
    const changed = weekdays.flatMap((weekday) =>
      ranges.map(({ opens, closes }) => ({ weekday, opens, closes })),
    );
    field.onChange([...unchanged, ...changed].sort((a, b) => a.weekday - b.weekday));
  }

  return (
    <InputGroup
      label={label}
      hint="In campus time. Hours may run past midnight. With no day ticked, the app shows neither open nor closed."
    >
      {DAY_NAMES.map((dayName, index) => (
        <DayHoursRow
          key={dayName}
          dayName={dayName}
          ranges={getRanges(index + 1)}
          defaultRanges={getDefaultRanges(index + 1)}
          onChange={(ranges) => setRanges([index + 1], ranges)}
        />
      ))}
      {fieldState.error && (
        <FormHelperText error>{fieldState.error.message ?? 'Enter both times on each row.'}</FormHelperText>
      )}
      <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1, mt: 1 }}>
        <Button
          size="small"
          variant="outlined"
          onClick={() => setRanges(TUESDAY_TO_FRIDAY, getRanges(MONDAY))}
        >
          Copy Monday to all weekdays
        </Button>
        <Button size="small" variant="outlined" onClick={() => setRanges(WEEKDAYS, ALL_DAY)}>
          Always open
        </Button>
      </Box>
    </InputGroup>
  );
}

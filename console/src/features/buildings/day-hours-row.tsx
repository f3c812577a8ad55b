import type { OpeningPeriod } from '@campus/core/features/buildings/contract';
import AddIcon from '@mui/icons-material/Add';
import RemoveIcon from '@mui/icons-material/Close';
import { Box, Checkbox, FormControlLabel, IconButton, TextField, Tooltip, Typography } from '@mui/material';
import type { ReactNode } from 'react';

export type TimeRange = Omit<OpeningPeriod, 'weekday'>;

interface TimeFieldProps {
  label: string;
  value: string;
  onChange: (time: string) => void;
}

function TimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  return (
    <TextField
      type="time"
      value={value}
      error={value === ''}
      onChange={(event) => onChange(event.target.value)}
      slotProps={{ htmlInput: { 'aria-label': label } }}
      sx={{ width: '8.5rem', my: 0.5 }}
    />
  );
}

function describeRange({ opens, closes }: TimeRange): string {
  if (!opens || !closes || closes > opens) return '';
  return closes === opens ? '24 hours' : 'next day';
}

interface DayHoursRowProps {
  dayName: string;
  ranges: TimeRange[];
  /** Applied when the day is switched from closed to open. */
  defaultRanges: TimeRange[];
  onChange: (ranges: TimeRange[]) => void;
}

export function DayHoursRow({ dayName, ranges, defaultRanges, onChange }: DayHoursRowProps): ReactNode {
  const isOpen = ranges.length > 0;
  const addRange = (): void => onChange([...ranges, { opens: '', closes: '' }]);
  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'start' }}>
      <FormControlLabel
        label={dayName}
        control={
          <Checkbox size="small" checked={isOpen} onChange={() => onChange(isOpen ? [] : defaultRanges)} />
        }
        sx={{ width: '8.5rem', minHeight: 48, mr: 0 }}
      />
      {!isOpen && <Typography sx={{ color: 'text.secondary', py: 1.5 }}>Closed</Typography>}
      <Box>
        {ranges.map((range, index) => (
          <Box key={index} sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', columnGap: 1 }}>
            <TimeField
              label={`${dayName} opens`}
              value={range.opens}
              onChange={(opens) => onChange(ranges.with(index, { ...range, opens }))}
            />
            to
            <TimeField
              label={`${dayName} closes`}
              value={range.closes}
              onChange={(closes) => onChange(ranges.with(index, { ...range, closes }))}
            />
            <Tooltip
              title={index === 0 ? `Add more hours on ${dayName}` : `Remove these hours on ${dayName}`}
            >
              <IconButton onClick={index === 0 ? addRange : () => onChange(ranges.toSpliced(index, 1))}>
                {index === 0 ? <AddIcon fontSize="small" /> : <RemoveIcon fontSize="small" />}
              </IconButton>
            </Tooltip>
            <Typography variant="body2" sx={{ color: 'text.secondary' }}>
              {describeRange(range)}
            </Typography>
          </Box>
        ))}
      </Box>
    </Box>
  );
}

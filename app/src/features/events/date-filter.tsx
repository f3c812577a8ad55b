import { dateAt } from '@campus/core/campus-time';
import {
  formatDateRange,
  type NamedRange,
  parseDateRange,
  serializeDateRange,
} from '@campus/core/features/events/date-range';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { type ReactNode, useState } from 'react';
import { useCampus, useNow } from '../../data';
import { Chip, ChipRow } from '../../ui';
import { DateRangeSheet } from './date-range-sheet';

const rangeLabels: Record<NamedRange, string> = { today: 'Today', weekend: 'Weekend', week: 'Next 7 days' };

interface DateFilterProps {
  /** The screen's `dates` param. Undefined means all upcoming events. */
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function DateFilter({ value, onChange }: DateFilterProps): ReactNode {
  const { zone, format } = useCampus();
  const today = dateAt(zone, useNow());
  const [isSheetOpen, setSheetOpen] = useState(false);
  const customRange = value && value in rangeLabels ? undefined : parseDateRange(value, today);
  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          icon={CalendarRange}
          label={customRange ? formatDateRange(customRange, format) : 'Dates'}
          selected={!!customRange}
          onPress={() => setSheetOpen(true)}
        />
        {Object.entries(rangeLabels).map(([name, label]) => (
          <Chip
            key={name}
            label={label}
            selected={value === name}
            onPress={() => onChange(value === name ? undefined : name)}
          />
        ))}
      </ChipRow>
      {isSheetOpen && (
        <DateRangeSheet
          today={today}
          initialRange={customRange}
          onClose={() => setSheetOpen(false)}
          onApply={(range) => {
            setSheetOpen(false);
            onChange(range && serializeDateRange(range));
          }}
        />
      )}
    </>
  );
}

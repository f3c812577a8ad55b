import type { IsoDate } from '@campus/core/campus-time';
import { type DateRange, extendSelection, formatDateRange } from '@campus/core/features/events/date-range';
import { getMonthStart } from '@campus/core/features/events/month-grid';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useCampus } from '../../data';
import { Button, IconButton, Inline, LiveText, Sheet } from '../../ui';
import { MonthGrid } from './month-grid';

interface DateRangeSheetProps {
  today: IsoDate;
  initialRange: DateRange | undefined;
  onApply: (range: DateRange | undefined) => void;
  onClose: () => void;
}

/** iOS has no system picker for a range of dates, so all platforms share this one. */
export function DateRangeSheet({ today, initialRange, onApply, onClose }: DateRangeSheetProps): ReactNode {
  const { format } = useCampus();
  const [range, setRange] = useState(initialRange);
  const [month, setMonth] = useState(getMonthStart(initialRange?.from ?? today));
  return (
    <Sheet open title="Choose dates" subtitle="Pick one day, or a first and a last day." onClose={onClose}>
      <Inline spread>
        <IconButton
          label="Previous month"
          icon={ChevronLeft}
          onPress={() => setMonth(getMonthStart(month, -1))}
        />
        <LiveText kind="strong" centered>
          {format.date(month, 'monthYear')}
        </LiveText>
        <IconButton
          label="Next month"
          icon={ChevronRight}
          onPress={() => setMonth(getMonthStart(month, 1))}
        />
      </Inline>
      <MonthGrid
        month={month}
        today={today}
        range={range}
        onSelect={(date) => setRange(extendSelection(range, date))}
      />
      <Button
        label={range ? `Show ${formatDateRange(range, format)}` : 'Show all dates'}
        onPress={() => onApply(range)}
      />
      {initialRange && <Button kind="plain" label="Clear dates" onPress={() => onApply(undefined)} />}
    </Sheet>
  );
}

import { addDays, type IsoDate, mondayOf } from '@campus/core/campus-time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useCampus } from '../../data';
import { Button, IconButton, Inline, LiveText } from '../../ui';

interface WeekPagerProps {
  date: IsoDate;
  today: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function WeekPager({ date, today, onChange }: WeekPagerProps): ReactNode {
  const { format } = useCampus();
  const monday = mondayOf(date);
  return (
    <Inline spread wrap>
      <LiveText kind="section" heading={2}>
        {`${format.date(monday, 'monthDay')} – ${format.date(addDays(monday, 6), 'monthDay')}`}
      </LiveText>
      <Inline gap="none">
        {date !== today && <Button label="Today" kind="plain" small onPress={() => onChange(today)} />}
        <IconButton label="Previous week" icon={ChevronLeft} onPress={() => onChange(addDays(date, -7))} />
        <IconButton label="Next week" icon={ChevronRight} onPress={() => onChange(addDays(date, 7))} />
      </Inline>
    </Inline>
  );
}

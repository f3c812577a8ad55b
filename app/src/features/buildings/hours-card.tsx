import { addDays, dateAt, weekdayOf } from '@campus/core/campus-time';
import type { Building } from '@campus/core/features/buildings/contract';
import { describeClosure, describeDay, getHoursNote } from '@campus/core/features/buildings/describe-hours';
import { findClosure } from '@campus/core/features/buildings/open-now';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { ZoneNote } from '../../shell';
import { Banner, Card, Inline, Stack, Text } from '../../ui';

/** Lists seven days from `today`, with closures applied. */
function WeekHours({ building, today }: { building: Building; today: string }): ReactNode {
  const { format } = useCampus();
  const dates = Array.from({ length: 7 }, (_, offset) => addDays(today, offset));
  return (
    <Stack gap="sm">
      {dates.map((date) => {
        const lines = findClosure(building, date)
          ? ['Closed']
          : describeDay(building.weeklyHours, weekdayOf(date), format);
        return (
          <Inline key={date} align="start" spread wrap>
            <Text bold={date === today}>{date === today ? 'Today' : format.date(date, 'weekday')}</Text>
            <Stack gap="none" align="end">
              {lines.map((line, index) => (
                <Text key={index} bold={date === today} tone={date === today ? 'text' : 'muted'} tabular>
                  {line}
                </Text>
              ))}
            </Stack>
          </Inline>
        );
      })}
      <ZoneNote />
    </Stack>
  );
}

export function HoursCard({ building }: { building: Building }): ReactNode {
  const { zone, format } = useCampus();
  const today = dateAt(zone, useNow());
  const note = getHoursNote(building);
  const hasWeeklyHours = building.weeklyHours.length > 0;
  const closures = building.closures.filter(({ to }) => to >= today);
  return (
    <Card title="Hours" icon={Clock} padded>
      {hasWeeklyHours && <WeekHours building={building} today={today} />}
      {!!note && <Text>{note}</Text>}
      {!hasWeeklyHours && !note && <Text tone="muted">No hours listed</Text>}
      {closures.length > 0 && (
        <Banner
          tone="warning"
          message={closures.map((closure) => describeClosure(closure, format)).join('\n')}
        />
      )}
    </Card>
  );
}

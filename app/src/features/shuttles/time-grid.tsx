import { dateAt } from '@campus/core/campus-time';
import { isForDeparture } from '@campus/core/features/reminders/rules';
import { type Departure, getDepartureKey } from '@campus/core/features/shuttles/departures';
import { describeDepartureTime, formatDepartureTime } from '@campus/core/features/shuttles/wording';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactNode, useState } from 'react';
import { useCampus, useNow } from '../../data';
import { Button, Inline } from '../../ui';
import { useReminders } from '../reminders/use-reminders';

const COLLAPSED_COUNT = 5;

interface TimeGridProps {
  departures: readonly Departure[];
  onSelect: (departure: Departure) => void;
}

export function TimeGrid({ departures, onSelect }: TimeGridProps): ReactNode {
  const { zone, format } = useCampus();
  const today = dateAt(zone, useNow());
  const reminders = useReminders();
  const [showsAll, setShowsAll] = useState(false);
  const visible =
    showsAll || departures.length === COLLAPSED_COUNT + 1 ? departures : departures.slice(0, COLLAPSED_COUNT);
  const hiddenCount = departures.length - visible.length;

  return (
    <Inline wrap>
      {visible.map((departure) => {
        const hasReminder = reminders.some((reminder) => isForDeparture(reminder, departure));
        const day = dateAt(zone, departure.departsAt) === today ? '' : ' tomorrow';
        return (
          <Button
            key={getDepartureKey(departure)}
            small
            kind={hasReminder ? 'primary' : 'secondary'}
            icon={hasReminder ? BellRing : undefined}
            label={formatDepartureTime(departure, format)}
            spokenLabel={`${describeDepartureTime(departure, format)}${day}, ${hasReminder ? 'reminder set' : 'set a reminder'}`}
            onPress={() => onSelect(departure)}
          />
        );
      })}
      {(hiddenCount > 0 || showsAll) && (
        <Button
          small
          kind="plain"
          label={showsAll ? 'Show fewer' : `${hiddenCount} more`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Inline>
  );
}

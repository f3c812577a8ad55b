import type { Zone } from '@campus/core/campus-time';
import { daysOf, getEndTime } from '@campus/core/features/events/event-time';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useCampus, useDevice } from '../../data';
import type { CalendarEntry } from '../../device/device';
import { useGo } from '../../shell';
import { Button, toast } from '../../ui';
import type { CalendarEvent } from './use-calendar';

function toCalendarEntry(event: CalendarEvent, zone: Zone): CalendarEntry {
  const startsAt = Date.parse(event.startsAt);
  const endsAt = getEndTime(event);
  return {
    id: event.id,
    title: event.title,
    location: event.locationName,
    notes: [event.description, event.url].filter(Boolean).join('\n\n'),
    when: event.allDay ? daysOf(event, zone) : { startsAt, endsAt },
  };
}

export function EventActions({ event }: { event: CalendarEvent }): ReactNode {
  const { buildingId, cancelled } = event;
  const { zone } = useCampus();
  const device = useDevice();
  const go = useGo();
  const addToCalendar = (): Promise<void> =>
    device
      .addToCalendar(toCalendarEntry(event, zone))
      .catch(() => toast.error("Couldn't add it to your calendar."));
  return (
    <>
      {!cancelled && (
        <Button kind="secondary" label="Add to device calendar" icon={CalendarPlus} onPress={addToCalendar} />
      )}
      {!!buildingId && (
        <Button
          kind="secondary"
          label="Show on map"
          icon={MapPin}
          onPress={() => go('Map', { building: buildingId })}
        />
      )}
    </>
  );
}

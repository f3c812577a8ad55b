import { selectHomeItems } from '@campus/core/audience';
import { listNextEvents } from '@campus/core/features/events/contract';
import { daysOf, formatStartAndLocation, isOver } from '@campus/core/features/events/event-time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useCampus, useNow, usePublic } from '../../data';
import { usePersona } from '../../session';
import { Loaded, useGo } from '../../shell';
import { Card, EmptyState, Row } from '../../ui';
import { DateTile } from './date-tile';

const MAX_ROWS = 3;

export function EventsCard(): ReactNode {
  const query = usePublic(listNextEvents, {});
  const { zone, format } = useCampus();
  const now = useNow();
  const go = useGo();
  const upcomingEvents = query.data?.items.filter((event) => !isOver(event, zone, now)) ?? [];
  const rows = selectHomeItems(upcomingEvents, usePersona(), MAX_ROWS).map((event) => (
    <Row
      key={event.id}
      leading={<DateTile date={daysOf(event, zone).firstDay} />}
      title={event.title}
      lines={2}
      detail={formatStartAndLocation(event, zone, format, now)}
      onPress={() => go('Event', { id: event.id })}
    />
  ));
  return (
    <Card title="Events" icon={CalendarDays} onPress={() => go('Calendars')}>
      <Loaded query={query}>
        {() => (rows.length > 0 ? rows : <EmptyState icon={CalendarDays} message="No upcoming events" />)}
      </Loaded>
    </Card>
  );
}

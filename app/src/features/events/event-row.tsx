import type { EventSummary } from '@campus/core/features/events/contract';
import { datesText, hoursText, spansDays } from '@campus/core/features/events/event-time';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { useGo } from '../../shell';
import { Badge, Row, Text } from '../../ui';

/** A row of the agenda, where a heading states the day. */
export function EventRow({ event }: { event: EventSummary }): ReactNode {
  const { id, title, locationName, cancelled, allDay, startsAt, endsAt } = event;
  const { zone, format } = useCampus();
  const now = useNow();
  const go = useGo();
  const isMultiDay = spansDays(event, zone);
  const isInProgress = !allDay && !isMultiDay && Date.parse(startsAt) <= now && now < Date.parse(endsAt);
  return (
    <Row title={title} onPress={() => go('Event', { id })}>
      <Text kind="detail" tone={cancelled ? 'muted' : 'brand'} bold tabular>
        {isMultiDay ? datesText(event, zone, format) : hoursText(event, format)}
      </Text>
      {!!locationName && (
        <Text kind="detail" tone="muted" lines={2}>
          {locationName}
        </Text>
      )}
      {cancelled ? (
        <Badge tone="danger" label="Cancelled" />
      ) : (
        isInProgress && <Badge tone="success" label="Happening now" />
      )}
    </Row>
  );
}

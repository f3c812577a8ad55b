import { listEvents, searchEvents } from '@campus/core/features/events/contract';
import { formatStartAndLocation, isOver } from '@campus/core/features/events/event-time';
import { formatEventTitle } from '@campus/core/features/events/event-title';
import { useCampus, useNow, usePublic } from '../../data';
import { useTitleSearch } from '../../data/use-title-search';
import { useForPersona } from '../../session';
import type { SearchHit } from '../../shell';

export function useEventSearch(query: string): SearchHit[] | undefined {
  const { zone, format } = useCampus();
  const now = useNow();
  const matches = useTitleSearch(usePublic(listEvents, {}), searchEvents, query);
  const hits = useForPersona(matches)
    .filter((event) => !isOver(event, zone, now))
    .map((event) => ({
      id: event.id,
      title: formatEventTitle(event),
      detail: formatStartAndLocation(event, zone, format, now),
      path: `/events/${event.id}`,
    }));
  return matches && hits;
}

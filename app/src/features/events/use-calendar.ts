import { dateAt } from '@campus/core/campus-time';
import type { Game } from '@campus/core/features/athletics/contract';
import type { DateRange } from '@campus/core/features/events/date-range';
import { type CampusEvent, listEvents } from '@campus/core/features/events/contract';
import { type Query, useCampus, useNow, useOnline } from '../../data';
import { type Pagination, usePages } from '../../data/use-pages';
import { useGames } from '../athletics/queries';

export type CalendarEvent = CampusEvent | Game;
export type CalendarName = CalendarEvent['calendar'];

interface Calendar {
  query: Query<unknown>;
  /** A superset of the events that match the filters. */
  events: readonly CalendarEvent[] | undefined;
  categories: string[];
  pagination?: Pagination;
}

/** Loads a calendar. The server applies the filters only where the synced page may lack matching events. */
export function useCalendar(
  name: CalendarName,
  range: DateRange | undefined,
  category: string | undefined,
): Calendar {
  const today = dateAt(useCampus().zone, useNow());
  const isOnline = useOnline();
  const { query: gamesQuery, games } = useGames();
  const syncedPages = usePages(listEvents, {});

  const isTruncated = !!syncedPages.firstPage.data?.next;
  const startsInPast = !!range && range.from < today;
  const needsServer =
    name === 'campus' && (startsInPast || (isOnline && isTruncated && !!(range ?? category)));
  const filteredPages = usePages(
    listEvents,
    { from: today, ...range, category },
    { enabled: needsServer, transient: true },
  );

  if (name === 'athletics') {
    const sports = new Set(games.map((game) => game.category).filter(Boolean));
    return { query: gamesQuery, events: games, categories: [...sports].sort() };
  }
  // The synced page holds no past events, so it can't replace a failed request for them.
  const canFallBack = !!filteredPages.firstPage.error && !filteredPages.items && !startsInPast;
  const pages = needsServer && !canFallBack ? filteredPages : syncedPages;
  return {
    query: pages.firstPage,
    events: pages.items,
    categories: syncedPages.firstPage.data?.categories ?? [],
    pagination: pages,
  };
}

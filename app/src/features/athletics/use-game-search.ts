import { dateAt } from '@campus/core/campus-time';
import { searchGames, selectUpcomingGames } from '@campus/core/features/athletics/game-lists';
import { formatStartTime } from '@campus/core/features/athletics/wording';
import { formatEventTitle } from '@campus/core/features/events/event-title';
import { useCampus, useNow } from '../../data';
import type { SearchHit } from '../../shell';
import { useGames } from './queries';

const MAX_HITS = 20;

export function useGameSearch(searchQuery: string): SearchHit[] | undefined {
  const { query, games } = useGames();
  const { zone, format } = useCampus();
  const now = useNow();
  if (!query.data && !query.error) return undefined;
  return searchGames(selectUpcomingGames(games, zone, now), searchQuery)
    .slice(0, MAX_HITS)
    .map((game) => ({
      id: game.id,
      title: formatEventTitle(game),
      detail: `${format.day(dateAt(zone, Date.parse(game.startsAt)), now)} · ${formatStartTime(game, format)}`,
      path: `/athletics/${game.id}`,
    }));
}

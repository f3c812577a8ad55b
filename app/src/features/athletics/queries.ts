import { type Game, getGame, listGames, listNextGames } from '@campus/core/features/athletics/contract';
import { type Query, usePublic } from '../../data';
import { useForPersona } from '../../session';

interface Games {
  query: Query<{ items: Game[] }>;
  /** The games for the current persona, by start time. Empty until `query` has data. */
  games: Game[];
}

export function useGames(): Games {
  const query = usePublic(listGames, {});
  return { query, games: useForPersona(query.data?.items) };
}

/** The short list that Home's cards use, so that a launch doesn't parse a whole season. */
export function useNextGames(): Games {
  const query = usePublic(listNextGames, {});
  return { query, games: useForPersona(query.data?.items) };
}

/** Reads the game from the cached list, so that it opens offline. Only a game outside the list is fetched. */
export function useGame(id: string): Query<Game> {
  const listQuery = usePublic(listGames, {});
  const listedGame = listQuery.data?.items.find((game) => game.id === id);
  const isListSettled = !!listQuery.data || !!listQuery.error;
  const gameQuery = usePublic(getGame, { id }, { enabled: isListSettled && !listedGame });
  return listedGame ? { ...listQuery, data: listedGame } : gameQuery;
}

import { DAY, type Instant, type Zone } from '../../campus-time';
import { createTextSearch } from '../../text-search';
import { getCheckInOffer } from '../check-in/rules';
import type { Game } from './contract';
import { getGamePhase } from './game-time';

const NEXT_GAME_COUNT = 10;

/** Games that are under way or still to come, in the order given. */
export function selectUpcomingGames(games: readonly Game[], zone: Zone, now: Instant): Game[] {
  return games.filter((game) => getGamePhase(game, zone, now) !== 'played');
}

/** Played games, newest first. `games` must be sorted by start time, as the API sends them. */
export function selectPlayedGames(games: readonly Game[], zone: Zone, now: Instant): Game[] {
  return games.filter((game) => !game.cancelled && getGamePhase(game, zone, now) === 'played').reverse();
}

/** What Home needs. It looks a day ahead, so that a copy cached in the morning still has tonight's check-in. */
export function selectNextGames(games: readonly Game[], zone: Zone, now: Instant): Game[] {
  const nextGames = new Set(selectUpcomingGames(games, zone, now).slice(0, NEXT_GAME_COUNT));
  return games.filter((game) => {
    const offer = getCheckInOffer(game);
    return nextGames.has(game) || (!!offer && offer.opensAt <= now + DAY && now <= offer.closesAt);
  });
}

export function listSports(games: readonly Game[]): string[] {
  return [...new Set(games.map(({ sport }) => sport))].filter(Boolean).sort();
}

/** Games in which every word of `query` starts a word of the title or the promotion. */
export function searchGames(games: readonly Game[], query: string): Game[] {
  return createTextSearch(games, ({ title, promotion }) => [title, promotion])(query);
}

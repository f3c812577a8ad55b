import type { Instant, Zone } from '../../campus-time';
import type { Game } from './contract';
import { phaseOf } from './game-time';

/** Games that are under way or still to come, in the order given. */
export function selectUpcomingGames(games: readonly Game[], zone: Zone, now: Instant): Game[] {
  return games.filter((game) => phaseOf(game, zone, now) !== 'played');
}

/** Played games, newest first. `games` must be sorted by start time, as the API sends them. */
export function selectPlayedGames(games: readonly Game[], zone: Zone, now: Instant): Game[] {
  return games.filter((game) => !game.cancelled && phaseOf(game, zone, now) === 'played').reverse();
}

export function listSports(games: readonly Game[]): string[] {
  return [...new Set(games.map(({ sport }) => sport))].filter(Boolean).sort();
}

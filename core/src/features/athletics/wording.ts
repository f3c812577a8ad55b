import type { CampusFormat } from '../../campus-format';
import type { Game } from './contract';

const joiners = { home: 'vs ', neutral: 'vs ', away: 'at ', meet: '' };

/** "vs Clemson", "at Pitt" or a meet's name. */
export const matchup = ({ site, opponent }: Pick<Game, 'site' | 'opponent'>): string =>
  joiners[site] + opponent;

export function gameTitle(game: Pick<Game, 'sport' | 'site' | 'opponent'>): string {
  return [game.sport, matchup(game)].filter(Boolean).join(game.site === 'meet' ? ': ' : ' ');
}

const outcomes = { W: 'Won', L: 'Lost', T: 'Tied' } as const;

export interface Score {
  outcome?: (typeof outcomes)[keyof typeof outcomes];
  figures: string;
}

/** A result that is no win, loss or tie, such as "9th of 17" or "T-3rd", is all figures. */
export function parseScore(result: string): Score {
  const [, letter, figures = ''] = /^([WLT])(?:,? +(.*))?$/.exec(result) ?? [];
  return letter ? { outcome: outcomes[letter as keyof typeof outcomes], figures } : { figures: result };
}

/** A feed gives only a date until the start time is announced, so `allDay` means "to be announced". */
export function formatStartTime(game: Pick<Game, 'allDay' | 'startsAt'>, format: CampusFormat): string {
  return game.allDay ? 'Time TBA' : format.time(Date.parse(game.startsAt));
}

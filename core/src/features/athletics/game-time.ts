import { HOUR, type Instant, isoInstant, type Zone } from '../../campus-time';
import { isOver } from '../events/event-time';
import type { Game } from './contract';

const OPENS_BEFORE_START = HOUR;
const USUAL_LENGTH = 3 * HOUR;

type Times = Pick<Game, 'startsAt' | 'endsAt' | 'checkInOpensAt' | 'checkInClosesAt'>;

const endOf = ({ startsAt, endsAt }: Times): Instant =>
  Date.parse(endsAt) + (endsAt === startsAt ? USUAL_LENGTH : 0);

/** From an hour before the start to the end, unless an editor has set either. */
export function getCheckInWindow(game: Times): { checkInOpensAt: string; checkInClosesAt: string } {
  return {
    checkInOpensAt: game.checkInOpensAt ?? isoInstant(Date.parse(game.startsAt) - OPENS_BEFORE_START),
    checkInClosesAt: game.checkInClosesAt ?? isoInstant(endOf(game)),
  };
}

export type Phase = 'to-come' | 'under-way' | 'played';

export function getGamePhase(game: Game, zone: Zone, now: Instant): Phase {
  if (game.result || (game.allDay ? isOver(game, zone, now) : now > endOf(game))) return 'played';
  return game.allDay || game.cancelled || now < Date.parse(game.startsAt) ? 'to-come' : 'under-way';
}

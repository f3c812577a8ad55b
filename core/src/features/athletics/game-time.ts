import { HOUR, type Instant, isoInstant, type Zone } from '../../campus-time';
import { getEndTime, isOver } from '../events/event-time';
import type { Game } from './contract';

const OPENS_BEFORE_START = HOUR;

type Times = Pick<Game, 'startsAt' | 'endsAt' | 'checkInOpensAt' | 'checkInClosesAt'>;

/** From an hour before the start to the end, unless an editor has set either. */
export function getCheckInWindow(game: Times): { checkInOpensAt: string; checkInClosesAt: string } {
  return {
    checkInOpensAt: game.checkInOpensAt ?? isoInstant(Date.parse(game.startsAt) - OPENS_BEFORE_START),
    checkInClosesAt: game.checkInClosesAt ?? isoInstant(getEndTime({ ...game, calendar: 'athletics' })),
  };
}

export type Phase = 'to-come' | 'under-way' | 'played';

export function getGamePhase(game: Game, zone: Zone, now: Instant): Phase {
  if (game.result || (game.allDay ? isOver(game, zone, now) : now > getEndTime(game))) return 'played';
  return game.allDay || game.cancelled || now < Date.parse(game.startsAt) ? 'to-come' : 'under-way';
}

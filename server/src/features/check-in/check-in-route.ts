import { randomUUID } from 'node:crypto';
import { isoInstant } from '@campus/core/campus-time';
import { type CheckIn, postCheckIn } from '@campus/core/features/check-in/contract';
import {
  getCheckInRefusal,
  getCheckInOffer,
  type Refusal,
  refusalMessages,
} from '@campus/core/features/check-in/rules';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { type Route, route } from '../../http/route';
import { gameTables, loadGames } from '../athletics/load-games';
import { checkInWriter } from './check-in-writer';

async function hasCheckedIn(db: Db, userId: string, gameId: string): Promise<boolean> {
  const query = db
    .selectFrom('checkIns')
    .select('id')
    .where('userId', '=', userId)
    .where('gameId', '=', gameId);
  return !!(await query.executeTakeFirst());
}

export function checkInRoute({ db, pool, clock, hold }: Context): Route {
  const write = checkInWriter(pool);
  const offers = hold({
    tables: gameTables,
    load: async (now) => new Map((await loadGames(db, now)).map((game) => [game.id, getCheckInOffer(game)])),
  });

  return route(postCheckIn, async ({ input, viewer: { userId } }): Promise<CheckIn> => {
    const now = clock.now();
    const { eventId, lat, lng } = input;
    const attempt = { userId, athleticEventId: eventId, checkedInAt: isoInstant(now), lat, lng };
    const rejected = (reason: Refusal): CheckIn => ({
      ...attempt,
      id: null,
      points: 0,
      status: 'rejected',
      reason,
      message: refusalMessages[reason],
    });

    const offer = (await offers()).get(eventId);
    const refusal = offer && getCheckInRefusal(offer, input, now);
    // Someone who tries again on the way home should hear that they have their points.
    if (!offer || refusal)
      return rejected((await hasCheckedIn(db, userId, eventId)) ? 'duplicate' : (refusal ?? 'not_offered'));

    const checkIn = { ...attempt, id: randomUUID(), points: offer.points };
    if (!(await write(checkIn))) return rejected('duplicate');
    return { ...checkIn, status: 'confirmed', reason: null, message: 'Checked in' };
  });
}

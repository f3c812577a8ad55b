import type { Output } from '@campus/core/api/endpoint';
import { ApiError } from '@campus/core/api/errors';
import {
  type Correction,
  CORRECTIONS_PER_PAGE,
  type listCorrections,
} from '@campus/core/features/check-in/desk-contract';
import { getCheckInOffer, refusalMessages } from '@campus/core/features/check-in/rules';
import type { Store } from '../../context';
import type { Db } from '../../db/database';
import { notFound } from '../../http/errors';
import { loadGame } from '../athletics/load-games';
import { gameTitle } from './tables';

export async function credit({ db, clock }: Store, correction: Correction, madeBy: string): Promise<void> {
  const { userId, gameId } = correction;
  const now = clock.now();
  const user = await db.selectFrom('users').select('roles').where('id', '=', userId).executeTakeFirst();
  const game = await loadGame(db, gameId, now);
  if (!game || !user?.roles.includes('student')) throw notFound();
  const offer = getCheckInOffer(game);
  if (!offer) throw new ApiError('refused', refusalMessages.not_offered);
  if (now < offer.opensAt) throw new ApiError('refused', refusalMessages.not_open);
  const { points } = offer;
  // A late credit is dated at the game, so that it counts in the game's season.
  const checkedInAt = new Date(now > offer.closesAt ? game.startsAt : now);

  await db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('checkIns')
      .values({ userId, gameId, points, checkedInAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('conflict', refusalMessages.duplicate));
    await transaction
      .insertInto('checkInCorrections')
      .values({ ...correction, kind: 'credit', points, madeBy, madeAt: new Date(now) })
      .execute();
  });
}

export async function reverse({ db, clock }: Store, correction: Correction, madeBy: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const { points } = await transaction
      .deleteFrom('checkIns')
      .where('userId', '=', correction.userId)
      .where('gameId', '=', correction.gameId)
      .returning('points')
      .executeTakeFirstOrThrow(() => new ApiError('conflict', 'The student has no check-in at that game.'));
    await transaction
      .insertInto('checkInCorrections')
      .values({ ...correction, kind: 'reversal', points, madeBy, madeAt: new Date(clock.now()) })
      .execute();
  });
}

export async function readCorrections(db: Db, page: number): Promise<Output<typeof listCorrections>> {
  const rows = await db
    .selectFrom('checkInCorrections as corrections')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('games', 'games.id', 'gameId')
    .select([
      'corrections.id',
      'kind',
      'displayName as student',
      gameTitle.as('game'),
      'points',
      'reason',
      'madeBy',
      'madeAt',
    ])
    .select(({ fn }) => fn.countAll<number>().over().as('total'))
    .orderBy('corrections.id', 'desc')
    .limit(CORRECTIONS_PER_PAGE)
    .offset(page * CORRECTIONS_PER_PAGE)
    .execute();
  return {
    total: rows[0]?.total ?? 0,
    items: rows.map((row) => ({ ...row, madeAt: row.madeAt.toISOString() })),
  };
}

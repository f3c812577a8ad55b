import { DAY } from '@campus/core/campus-time';
import { getMyPoints } from '@campus/core/features/check-in/contract';
import { COORDINATE_RETENTION_DAYS } from '@campus/core/features/check-in/rules';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import type { Job } from '../../jobs/jobs';
import { checkInRoute } from './check-in-route';
import { deskRoutes } from './desk-routes';
import { readPoints } from './read-points';
import { createCheckIns, gameTitle } from './tables';

const eraseCoordinates: Job = {
  name: 'erase_check_in_coordinates',
  repeats: 'nightly',
  atStart: true,
  async run({ db, clock }) {
    await db
      .updateTable('checkIns')
      .set({ lat: null, lng: null })
      .where('lat', 'is not', null)
      .where('checkedInAt', '<=', new Date(clock.now() - COORDINATE_RETENTION_DAYS * DAY))
      .execute();
  },
};

export const checkIn: Feature = {
  migrations: { '0420-check-ins': { up: createCheckIns } },
  routes: (context) => [
    checkInRoute(context),
    route(getMyPoints, ({ viewer }) => readPoints(context.pool, viewer.userId)),
    ...deskRoutes(context),
  ],
  jobs: [eraseCoordinates],
  personalData: async ({ db }, { userId }) => ({
    checkIns: await db
      .selectFrom('checkIns')
      .innerJoin('games', 'games.id', 'gameId')
      .select([gameTitle.as('game'), 'checkedInAt', 'lat', 'lng', 'points'])
      .where('userId', '=', userId)
      .execute(),
    checkInCorrections: await db
      .selectFrom('checkInCorrections')
      .innerJoin('games', 'games.id', 'gameId')
      .select([gameTitle.as('game'), 'kind', 'points', 'reason', 'madeAt'])
      .where('userId', '=', userId)
      .execute(),
  }),
};

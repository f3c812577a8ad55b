import { gameContent, venueContent } from '@campus/core/features/athletics/content';
import { getGame, listGames, listNextGames } from '@campus/core/features/athletics/contract';
import { selectNextGames } from '@campus/core/features/athletics/game-lists';
import type { Feature } from '../../feature';
import { notFound } from '../../http/errors';
import { heldRoute } from '../../http/held-route';
import { athleticsFindings } from './findings';
import { gamesImport, venueKey, venuesImport } from './imports';
import { gameTables, loadGame, loadGames } from './load-games';
import { createGamesAndVenues } from './tables';

export const athletics: Feature = {
  migrations: { '0410-games-and-venues': { up: createGamesAndVenues } },
  content: [{ type: gameContent }, { type: venueContent, keyOf: venueKey }],
  importKinds: [gamesImport, venuesImport],
  findings: athleticsFindings,
  routes: (context) => [
    heldRoute(context, listGames, gameTables, async (_input, now) => ({
      items: await loadGames(context.db, now),
    })),
    heldRoute(context, listNextGames, gameTables, async (_input, now) => ({
      items: selectNextGames(await loadGames(context.db, now), context.campus.zone, now),
    })),
    heldRoute(context, getGame, gameTables, async ({ id }, now) => {
      const game = await loadGame(context.db, id, now);
      if (!game) throw notFound();
      return game;
    }),
  ],
};

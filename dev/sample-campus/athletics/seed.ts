import { contentId } from '@campus/server/content/content-table';
import type { Context } from '@campus/server/context';
import { writeCsv } from '@campus/server/imports/table/write-csv';
import { sql } from 'kysely';
import { type BuildingCode, sampleBuilding } from '../buildings/list';
import { importSample } from '../import-sample';
import { seedCheckIns } from './check-ins';
import { createOpenGame, createSeasonGames } from './games';
import { seedRewards } from './rewards';
import { writeSidearmFeed } from './sidearm-feed';

const venues: [building: BuildingCode, aliases: string, radiusM: number, points: number][] = [
  ['ARENA', 'The Nest', 120, 20],
  ['STAD', 'Alcott Field', 200, 25],
  ['POOL', '', 80, 15],
  ['FIELD', '', 100, 15],
];

function writeVenuesCsv(): string {
  return writeCsv([
    ['name', 'lat', 'lng', 'aliases', 'radius', 'points'],
    ...venues.map(([code, ...rest]) => {
      const { name, lat, lng } = sampleBuilding(code);
      return [name, lat, lng, ...rest];
    }),
  ]);
}

async function seedOpenGame(context: Context): Promise<void> {
  const source = 'sample game of the hour';
  const game = createOpenGame(context.clock.now());
  await importSample(context, 'athletics', 'tonight.ics', writeSidearmFeed([game]), { source });
  // Imports never remove past games, so unused ones from earlier starts are deleted here.
  await sql`
    delete from games where ${source} = any(sources) and id <> ${contentId(game.uid)} and version = 1
      and id not in (select game_id from check_ins union select game_id from check_in_corrections)
  `.execute(context.db);
}

export async function seedAthletics(context: Context): Promise<void> {
  const games = createSeasonGames(context.campus.zone, context.clock.now());
  await importSample(context, 'venues', 'venues.csv', writeVenuesCsv());
  await importSample(context, 'athletics', 'games.ics', writeSidearmFeed(games));
  await seedOpenGame(context);
  await seedCheckIns(context);
  await seedRewards(context);
}

import { dateAt } from '@campus/core/campus-time';
import type { Context } from '@campus/server/context';
import { importSample } from '../import-sample';
import { sampleGtfs } from './gtfs';

const FILE_NAME = 'wrenfield-shuttles.zip';

export async function seedShuttles(context: Context): Promise<void> {
  const { db, campus, clock } = context;
  const uploaded = await db
    .selectFrom('shuttleImport')
    .select('fileName')
    .where('fileName', '<>', FILE_NAME)
    .execute();
  if (uploaded.length === 0)
    await importSample(context, 'shuttles', FILE_NAME, sampleGtfs(dateAt(campus.zone, clock.now())));
}

import { type Instant, isoInstant } from '@campus/core/campus-time';
import { type RawBuilder, sql } from 'kysely';
import { isLive } from '../../content/content-table';
import type { Db } from '../../db/database';
import { endsAt } from './tables';

/** The categories or places of the events still to come, the commonest first. */
export async function comingValues(
  db: Db,
  field: 'category' | 'locationName',
  now: Instant,
  where: RawBuilder<unknown>,
): Promise<{ value: string; count: number }[]> {
  const { rows } = await sql<{ value: string; count: number }>`
    select fields ->> ${field} as value, count(*) from events
    where ${isLive('events', now)} and ${endsAt} >= ${isoInstant(now)} and ${where}
    group by 1 order by 2 desc, 1
  `.execute(db);
  return rows.filter(({ value }) => value);
}

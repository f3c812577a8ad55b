import { randomBytes } from 'node:crypto';
import { SetupError } from '@campus/server/settings';
import type pg from 'pg';

// Migrations fill these, so their rows are nobody's data.
const SET_UP_TABLES = /^public\.(kysely_migration.*|flags)$/;

/** Marks an unused database as the sample campus's, and refuses any other. Returns its lasting secret key. */
export async function claimDatabase(pool: pg.Pool): Promise<string> {
  const { rows: tables } = await pool.query<{ name: string }>(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema', 'graphile_worker')
  `);
  if (!tables.some(({ name }) => name === 'public.sample_campus')) {
    for (const { name } of tables.filter((table) => !SET_UP_TABLES.test(table.name))) {
      const { rowCount } = await pool.query(`select from ${name} limit 1`);
      if (rowCount)
        throw new SetupError(
          `This database holds data that is not the sample campus's (in ${name}), so it was left alone.\nUnset DATABASE_URL, or name a new database in it.`,
        );
    }
    await pool.query(`create table sample_campus as select '${randomBytes(32).toString('hex')}' as secret`);
  }
  const { rows } = await pool.query<{ secret: string }>('select secret from sample_campus');
  return rows[0]?.secret ?? '';
}

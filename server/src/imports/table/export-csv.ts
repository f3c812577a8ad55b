import { type Expression, sql } from 'kysely';
import type { Db } from '../../db/database';
import { type Row, writeCsv, writeCsvRows } from './write-csv';

const BATCH_SIZE = 500;

/** Reads `query` through a cursor, so that a large export neither holds every parsed row nor blocks the event loop. */
export function exportCsv<T>(
  db: Db,
  query: Expression<T>,
  header: string[],
  toCells: (row: T) => Row,
): Promise<Buffer> {
  return db.transaction().execute(async (transaction) => {
    const chunks = [Buffer.from(writeCsv([header]))];
    await sql`declare exported cursor for ${query}`.execute(transaction);
    while (true) {
      const { rows } = await sql<T>`fetch ${sql.lit(BATCH_SIZE)} from exported`.execute(transaction);
      if (rows.length === 0) return Buffer.concat(chunks);
      chunks.push(Buffer.from(writeCsvRows(rows.map(toCells))));
    }
  });
}

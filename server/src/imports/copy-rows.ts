import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

export type Cell = string | number | boolean | null;

const BATCH_SIZE = 500;
const SPECIAL_CHARACTER = /[\\\t\n\r\0]/;
const SPECIAL_CHARACTERS = new RegExp(SPECIAL_CHARACTER, 'g');
// PostgreSQL can't store NUL, so it is dropped.
const escapes: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r', '\0': '' };

function formatCell(cell: Cell): string {
  if (cell === null) return '\\N';
  // `test` is several times faster than a `replace` that finds no match.
  if (typeof cell !== 'string' || !SPECIAL_CHARACTER.test(cell)) return String(cell);
  return cell.replace(SPECIAL_CHARACTERS, (character) => escapes[character] ?? '');
}

/** Like `copyRows`, but with one promise per batch instead of one per record. */
export async function copyRowBatches<T>(
  client: pg.PoolClient,
  table: string,
  batches: AsyncIterable<T[]> | Iterable<T[]>,
  toRow: (record: T) => Cell[],
): Promise<void> {
  async function* formatBatches(): AsyncIterable<string> {
    for await (const batch of batches) {
      let chunk = '';
      for (const record of batch) chunk += `${toRow(record).map(formatCell).join('\t')}\n`;
      yield chunk;
    }
  }
  await pipeline(formatBatches, client.query(copyFrom(`copy ${table} from stdin`)));
}

/** Streams records into a table, which may name its columns: `stops (id, name)`. */
export function copyRows<T>(
  client: pg.PoolClient,
  table: string,
  records: AsyncIterable<T> | Iterable<T>,
  toRow: (record: T) => Cell[],
): Promise<void> {
  async function* batchRows(): AsyncIterable<Cell[][]> {
    const rows: Cell[][] = [];
    for await (const record of records) {
      rows.push(toRow(record));
      if (rows.length === BATCH_SIZE) yield rows.splice(0);
    }
    yield rows;
  }
  return copyRowBatches(client, table, batchRows(), (row) => row);
}

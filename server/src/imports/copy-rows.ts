import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

export type Cell = string | number | boolean | null;

const CHUNK_LENGTH = 64 * 1024;
// PostgreSQL can't store NUL, so it is dropped.
const escapes: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r', '\0': '' };

function copyText(cell: Cell): string {
  return cell === null
    ? '\\N'
    : String(cell).replace(/[\\\t\n\r\0]/g, (character) => escapes[character] ?? '');
}

/** Streams records into a table, which may name its columns: `stops (id, name)`. */
export async function copyRows<T>(
  client: pg.PoolClient,
  table: string,
  records: AsyncIterable<T> | Iterable<T>,
  toRow: (record: T) => Cell[],
): Promise<void> {
  async function* chunks(): AsyncIterable<string> {
    let chunk = '';
    for await (const record of records) {
      chunk += `${toRow(record).map(copyText).join('\t')}\n`;
      if (chunk.length < CHUNK_LENGTH) continue;
      yield chunk;
      chunk = '';
    }
    yield chunk;
  }
  await pipeline(chunks, client.query(copyFrom(`copy ${table} from stdin`)));
}

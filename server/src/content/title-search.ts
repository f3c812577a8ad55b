import { searchText } from '@campus/core/search-text';
import { type Kysely, type RawBuilder, sql } from 'kysely';
import type { ContentName } from './content-table';

// Mirrors `searchText`: accents and apostrophes are removed, and other punctuation separates words.
const titleVector = sql.raw(String.raw`to_tsvector('simple', regexp_replace(
  regexp_replace(normalize(fields ->> 'title', NFKD), '[\u0300-\u036f''‘’ʼ]', '', 'g'),
  '[[:punct:]“”–—]', ' ', 'g'))`);

/** For a migration: creates the index that `matchTitle` uses. */
export async function createTitleIndex(db: Kysely<unknown>, name: ContentName): Promise<void> {
  await sql`create index on ${sql.table(name)} using gin (${titleVector})`.execute(db);
}

/** The SQL counterpart of `filterByTitle`. */
export function matchTitle(query: string): RawBuilder<unknown> {
  const prefixes = searchText(query)
    .split(' ')
    .filter(Boolean)
    .map((word) => `'${word}':*`);
  return prefixes.length === 0
    ? sql`false`
    : sql`${titleVector} @@ to_tsquery('simple', ${prefixes.join(' & ')})`;
}

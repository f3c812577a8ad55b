import { searchText } from '@campus/core/search-text';
import { type Kysely, type RawBuilder, sql } from 'kysely';
import type { ContentName } from './content-table';

const titleVector = sql`array_to_tsvector(string_to_array(search_text(fields ->> 'title'), ' '))`;

/** For a migration: creates the index that `matchTitle` uses. */
export async function createTitleIndex(db: Kysely<unknown>, name: ContentName): Promise<void> {
  await sql`create index on ${sql.table(name)} using gin (${titleVector})`.execute(db);
}

/** Matches rows in which every word of `query` is a prefix of a word in the title. */
export function matchTitle(query: string): RawBuilder<unknown> {
  // `searchText` leaves only letters and digits, so the words hold no tsquery syntax.
  const prefixes = searchText(query)
    .split(' ')
    .filter(Boolean)
    .map((word) => `'${word}':*`);
  return prefixes.length === 0 ? sql`false` : sql`${titleVector} @@ ${prefixes.join(' & ')}::tsquery`;
}

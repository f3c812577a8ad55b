import { searchText } from '@campus/core/search-text';
import { type Kysely, type RawBuilder, sql } from 'kysely';
import type { ContentName } from './content-table';

/**
 * For a migration: adds the column and index that `matchTitle` uses. The column is stored because the planner
 * may scan in date order instead of using the index, and an expression would then be evaluated for every row.
 */
export async function createTitleIndex(db: Kysely<unknown>, name: ContentName): Promise<void> {
  await sql`
    alter table ${sql.table(name)} add title_words tsvector generated always as (array_to_tsvector(
      string_to_array(search_text(coalesce(edits ->> 'title', imported ->> 'title')), ' ')
    )) stored;
    create index on ${sql.table(name)} using gin (title_words)
  `.execute(db);
}

/** Matches rows in which every word of `query` is a prefix of a word in the title. */
export function matchTitle(query: string): RawBuilder<unknown> {
  // `searchText` leaves only letters and digits, so the words hold no tsquery syntax.
  const prefixes = searchText(query)
    .split(' ')
    .filter(Boolean)
    .map((word) => `'${word}':*`);
  return prefixes.length === 0 ? sql`false` : sql`title_words @@ ${prefixes.join(' & ')}::tsquery`;
}

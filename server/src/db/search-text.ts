import { type Kysely, sql } from 'kysely';

/** Creates `search_text(text)`, the SQL equivalent of core's `searchText`. */
export async function createSearchTextFunction(db: Kysely<unknown>): Promise<void> {
  await sql`
    create function search_text(text) returns text language sql immutable strict parallel safe return
      btrim(regexp_replace(
        replace(replace(replace(replace(
          translate(
            lower(regexp_replace(normalize($1, nfkd), '[\\u0300-\\u036f''‘’ʼ\\u0060]', '', 'g')),
            'ØŁĐÐÆŒÞøłđðı', 'olddæœþolddi'),
          'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th'),
        '[^a-z0-9\\u00c0-\\u1fff\\u3040-\\U0010ffff]+', ' ', 'g'))
  `.execute(db);
}

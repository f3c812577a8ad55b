import type { DirectoryFields } from '@campus/core/features/directory/content';
import { type Kysely, sql } from 'kysely';
import { type ContentTable, createContentTable } from '../../content/content-table';

declare module '../../db/database' {
  interface Tables {
    directory: ContentTable<DirectoryFields>;
  }
}

/** `search_name` is a generated column, so the indexes follow every write, from an import or an editor. */
export async function createDirectory(db: Kysely<unknown>): Promise<void> {
  await createContentTable(db, 'directory');
  await sql`
    create function surname_first(text) returns text language sql immutable strict parallel safe return
      split_part($1, ' ', -1) || ' ' || $1;
    create function name_words(text) returns tsvector language sql immutable strict parallel safe return
      array_to_tsvector(string_to_array($1, ' '));

    alter table directory add search_name text collate "C"
      generated always as (search_text(coalesce(edits ->> 'name', imported ->> 'name'))) stored;
    create index on directory (search_name);
    create index on directory (surname_first(search_name));
    create index on directory using gin (name_words(search_name)) with (fastupdate = off);
    create index on directory using gin (name_words(search_name)) with (fastupdate = off)
      where fields ->> 'kind' = 'department'
  `.execute(db);
}

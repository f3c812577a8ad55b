import type { ArticleFields } from '@campus/core/features/news/content';
import { type Kysely, sql } from 'kysely';
import { type ContentTable, createContentTable } from '../../content/content-table';
import { sortable } from '../../content/live-page';
import { createTitleIndex } from '../../content/title-search';

declare module '../../db/database' {
  interface Tables {
    news: ContentTable<ArticleFields>;
  }
}

export async function createNews(db: Kysely<unknown>): Promise<void> {
  await createContentTable(db, 'news');
  await createTitleIndex(db, 'news');
  await sql`create index on news (${sortable('publishedAt')} desc, id)`.execute(db);
  await sql`create index on news ((fields ->> 'tag'), ${sortable('publishedAt')} desc, id)`.execute(db);
}

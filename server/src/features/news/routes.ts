import type { Page } from '@campus/core/api/paging';
import type { ValidInput } from '@campus/core/api/endpoint';
import type { Instant } from '@campus/core/campus-time';
import {
  type Article,
  getArticle,
  listHeadlines,
  listNews,
  searchNews,
} from '@campus/core/features/news/contract';
import { MAX_TITLE_MATCHES } from '@campus/core/api/title-search';
import { sql } from 'kysely';
import { firstForEachPersona, hasAudience } from '../../content/audience';
import { liveRecords } from '../../content/content-table';
import { livePage, sortable } from '../../content/live-page';
import { matchTitle } from '../../content/title-search';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import { heldRoute } from '../../http/held-route';
import type { Route } from '../../http/route';

const PAGE_SIZE = 30;
const HEADLINES = 3;
const tables = ['news', 'flags'] as const;

export function newsRoutes(context: Context): Route[] {
  const { db, flags } = context;

  async function page({ tag, after }: ValidInput<typeof listNews>, now: Instant): Promise<Page<Article>> {
    const where = [hasAudience(await flags()), ...(tag ? [sql`fields ->> 'tag' = ${tag}`] : [])];
    return livePage(db, 'news', now, {
      where,
      timeField: 'publishedAt',
      newestFirst: true,
      after,
      size: PAGE_SIZE,
    });
  }

  return [
    heldRoute(context, listNews, tables, page),
    heldRoute(context, listHeadlines, tables, async (input, now) => ({
      items: firstForEachPersona((await page(input, now)).items, HEADLINES),
    })),
    heldRoute(context, searchNews, tables, async ({ q }, now) => ({
      items: await liveRecords(db, 'news', now, {
        where: sql`${matchTitle(q)} and ${hasAudience(await flags())}`,
        orderBy: sql`${sortable('publishedAt')} desc`,
        limit: MAX_TITLE_MATCHES,
      }),
    })),
    heldRoute(context, getArticle, tables, async ({ id }, now) => {
      const [article] = await liveRecords(db, 'news', now, {
        where: sql`id = ${id} and ${hasAudience(await flags())}`,
      });
      if (!article) throw notFound();
      return article;
    }),
  ];
}

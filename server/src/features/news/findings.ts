import { dateAt, DAY } from '@campus/core/campus-time';
import type { Finding } from '@campus/core/content/finding';
import { sql } from 'kysely';
import { isLive } from '../../content/content-table';
import type { Context } from '../../context';

const STALE_AFTER_DAYS = 60;

/** A campus with no articles at all gets no finding. */
export async function findStaleNews({ db, campus, clock }: Context): Promise<Finding[]> {
  const now = clock.now();
  const { rows } = await sql<{ latest: Date | null }>`
    select max(fields ->> 'publishedAt')::timestamptz as latest from news where ${isLive('news', now)}
  `.execute(db);
  const latest = rows[0]?.latest?.getTime();
  if (latest === undefined || now - latest < STALE_AFTER_DAYS * DAY) return [];
  const date = campus.format.date(dateAt(campus.zone, latest), 'withYear');
  return [
    {
      key: 'stale news',
      group: 'News that has gone stale',
      area: 'news',
      urgent: false,
      title: `The latest article is from ${date}`,
      detail: 'Publish a newer one, or add a feed.',
      link: '/news',
    },
  ];
}

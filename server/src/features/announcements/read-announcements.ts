import { DAY, type Instant } from '@campus/core/campus-time';
import { type Announcement, ANNOUNCEMENT_DAYS } from '@campus/core/features/announcements/contract';
import { flagNames } from '@campus/core/flags';
import { sql } from 'kysely';
import { hasAudience } from '../../content/audience';
import { contentId, isLive } from '../../content/content-table';
import type { Context } from '../../context';
import type { Viewer } from '../../http/gate';

const MAX_ANNOUNCEMENTS = 50;

export const oldestListed = (now: Instant): Date => new Date(now - ANNOUNCEMENT_DAYS * DAY);

export async function readPublicAnnouncements({ db, flags }: Context, now: Instant): Promise<Announcement[]> {
  const publishedAt = sql<Date>`coalesce(publish_at, updated_at)`;
  const rows = await db
    .selectFrom('announcements')
    .select(['id', 'fields', publishedAt.as('at')])
    .where(isLive('announcements', now))
    .where(hasAudience(await flags()))
    .where(publishedAt, '>', oldestListed(now))
    .orderBy('at', 'desc')
    .orderBy('id')
    .limit(MAX_ANNOUNCEMENTS)
    .execute();
  return rows.map(({ id, fields, at }) => ({ id, ...fields, publishedAt: at.toISOString() }));
}

export async function readPersonalAnnouncements(
  { db, clock, flags }: Context,
  { universityId }: Viewer,
): Promise<Announcement[]> {
  if (!universityId) return [];
  const isOn = await flags();
  const rows = await db
    .selectFrom('personalAnnouncements')
    .select(['key', 'title', 'body', 'path', 'publishedAt'])
    .where('universityId', '=', universityId)
    .where('publishedAt', '>', oldestListed(clock.now()))
    .where(sql<boolean>`(flag is null or flag = any(${flagNames.filter((name) => isOn[name])}))`)
    .orderBy('publishedAt', 'desc')
    .orderBy('key')
    .limit(MAX_ANNOUNCEMENTS)
    .execute();
  return rows.map(({ key, publishedAt, ...message }) => ({
    ...message,
    id: contentId(`personal ${key}`),
    topic: 'classes',
    audiences: [],
    publishedAt: publishedAt.toISOString(),
  }));
}

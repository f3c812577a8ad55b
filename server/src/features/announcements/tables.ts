import type { AnnouncementFields } from '@campus/core/features/announcements/content';
import type { Flag } from '@campus/core/flags';
import { type Kysely, sql } from 'kysely';
import { type ContentTable, createContentTable } from '../../content/content-table';

/** Keyed on the university id, so that one can wait for someone who has not signed in yet. */
interface PersonalAnnouncementsTable {
  universityId: string;
  key: string;
  title: string;
  body: string;
  path: string;
  flag: Flag | null;
  publishedAt: Date;
}

declare module '../../db/database' {
  interface Tables {
    announcements: ContentTable<AnnouncementFields>;
    personalAnnouncements: PersonalAnnouncementsTable;
  }
}

export async function createAnnouncements(db: Kysely<unknown>): Promise<void> {
  await createContentTable(db, 'announcements');
  await sql`
    create table personal_announcements (
      university_id text collate "C", key text collate "C",
      title text not null, body text not null, path text not null, flag text,
      published_at timestamptz not null,
      primary key (university_id, key)
    )
  `.execute(db);
}

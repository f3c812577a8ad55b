import type { Instant } from '@campus/core/campus-time';
import type { AnnouncementFields } from '@campus/core/features/announcements/content';
import type { Flag } from '@campus/core/flags';
import { sql } from 'kysely';
import { contentId } from '../../content/content-table';
import type { Db } from '../../db/database';

export interface PersonalMessage {
  /** A person gets one announcement for a key, however often it is sent. */
  key: string;
  title: string;
  body: string;
  /** The screen that a tap opens, such as "/schedule". */
  path: string;
  /** It is withheld while this flag is off. */
  flag?: Flag;
}

export interface AddressedMessage extends PersonalMessage {
  universityId: string;
}

/** Sends each person their own message, in one statement. */
export async function announceEach(
  db: Db,
  messages: readonly AddressedMessage[],
  now: Instant,
): Promise<void> {
  await sql`
    insert into personal_announcements (university_id, key, title, body, path, flag, published_at)
    select *, ${new Date(now)} from json_to_recordset(${JSON.stringify(messages)})
      as message ("universityId" text, key text, title text, body text, path text, flag text)
    on conflict do nothing
  `.execute(db);
}

/** Sends several people the same message, which no one else can read. */
export function announceTo(
  db: Db,
  universityIds: readonly string[],
  message: PersonalMessage,
  now: Instant,
): Promise<void> {
  return announceEach(
    db,
    universityIds.map((universityId) => ({ ...message, universityId })),
    now,
  );
}

/** Publishes an announcement to the whole campus, once for a key. Editors see it among their own. */
export async function announceToAll(
  db: Db,
  { key, ...fields }: AnnouncementFields & { key: string },
  now: Instant,
): Promise<void> {
  await db
    .insertInto('announcements')
    .values({
      id: contentId(key),
      imported: fields,
      updatedAt: new Date(now),
      updatedBy: 'Sent automatically',
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

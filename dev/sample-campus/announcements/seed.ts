import { addDays, dateAt, HOUR, instantOf } from '@campus/core/campus-time';
import { announcementContent, type AnnouncementFields } from '@campus/core/features/announcements/content';
import type { Context } from '@campus/server/context';
import { addRecord } from '../../add-record';

const PUBLISH_TIME = '09:30';

/** One a day, newest first. */
const announcements: AnnouncementFields[] = [
  {
    title: 'Pack the Nest',
    body: 'The Wrens are at home in Kessler Arena. Students get in free, and earn 20 points for checking in.',
    topic: 'athletics',
    path: '/athletics',
    audiences: [],
  },
  {
    title: 'Advising appointments are open',
    body: 'Book a time with your advisor before registration begins. Evening slots go first.',
    topic: 'classes',
    path: '/resources',
    audiences: ['student'],
  },
  {
    title: 'The Union’s north doors are closed for repairs',
    body: 'Use the main entrance until the work is done. It is step-free and has automatic doors.',
    topic: 'news',
    path: null,
    audiences: [],
  },
];

export async function seedAnnouncements(context: Context): Promise<void> {
  const { zone } = context.campus;
  // The most recent date on which PUBLISH_TIME has passed.
  const latestDate = dateAt(zone, context.clock.now() - 11 * HOUR);
  for (const [index, fields] of announcements.entries()) {
    const id = await addRecord(context, announcementContent, fields.title, fields);
    await context.db
      .updateTable('announcements')
      .set({ updatedAt: new Date(instantOf(zone, addDays(latestDate, -index), PUBLISH_TIME)) })
      .where('id', '=', id)
      .where('version', '=', 1)
      .execute();
  }
}

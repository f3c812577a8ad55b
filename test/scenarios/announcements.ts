import { announcementContent, type AnnouncementFields } from '@campus/core/features/announcements/content';
import { announceTo, type PersonalMessage } from '@campus/server/features/announcements/announce';
import { sampleAccounts } from '../../dev/sample-campus/accounts';
import type { TestCampus } from '../support/campus';

export function seedAnnouncement(
  campus: TestCampus,
  title: string,
  overrides: Partial<AnnouncementFields> = {},
) {
  return campus.publish(announcementContent, {
    title,
    body: 'Details inside.',
    topic: 'news',
    path: null,
    audiences: [],
    ...overrides,
  });
}

/** Addressed to the sample student. */
export async function seedPersonalAnnouncement(
  campus: TestCampus,
  title: string,
  overrides: Partial<PersonalMessage> = {},
) {
  const message = { key: title, title, body: 'Details inside.', path: '/schedule', ...overrides };
  await announceTo(campus.db, [sampleAccounts.student.universityId], message, campus.clock.now());
}

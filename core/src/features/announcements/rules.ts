import type { Persona } from '../../access';
import { isForPersona } from '../../audience';
import { DAY, type Instant } from '../../campus-time';
import type { Announcement, Topic } from './contract';

/** An older announcement is only listed, so that a long absence doesn't end in a burst of notifications. */
export const MAX_NOTIFICATION_AGE = 7 * DAY;
/** Several times the length of one reply, so that an announcement that is withdrawn and restored stays known. */
const MAX_SEEN_IDS = 300;

export interface NotificationFilter {
  /** The ids in earlier replies. Null before the first reply. */
  seenIds: readonly string[] | null;
  persona: Persona;
  mutedTopics: readonly Topic[];
}

/** The announcements to raise, oldest first. The first reply raises none. */
export function selectNotifications(
  announcements: readonly Announcement[],
  { seenIds, persona, mutedTopics }: NotificationFilter,
  now: Instant,
): Announcement[] {
  if (seenIds === null) return [];
  return announcements
    .filter(({ id, topic }) => !seenIds.includes(id) && !mutedTopics.includes(topic))
    .filter((item) => isForPersona(item, persona))
    .filter(({ publishedAt }) => now - Date.parse(publishedAt) <= MAX_NOTIFICATION_AGE)
    .sort((a, b) => Date.parse(a.publishedAt) - Date.parse(b.publishedAt));
}

/** Includes filtered announcements, so that changing persona or unmuting a topic raises no backlog. */
export function mergeSeenIds(
  announcements: readonly Announcement[],
  seenIds: readonly string[] | null,
): string[] {
  return [...new Set([...announcements.map(({ id }) => id), ...(seenIds ?? [])])].slice(0, MAX_SEEN_IDS);
}

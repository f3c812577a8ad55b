import { isoInstant } from '@campus/core/campus-time';
import type { Announcement } from '@campus/core/features/announcements/contract';
import {
  MAX_NOTIFICATION_AGE,
  mergeSeenIds,
  type NotificationFilter,
  selectNotifications,
} from '@campus/core/features/announcements/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const NOW = Date.parse('2027-03-08T14:00:00Z');

function createAnnouncement(id: string, overrides: Partial<Announcement> = {}): Announcement {
  return {
    id,
    topic: 'news',
    title: id,
    body: '',
    path: null,
    audiences: [],
    publishedAt: isoInstant(NOW),
    ...overrides,
  };
}

function selectIds(announcements: Announcement[], overrides: Partial<NotificationFilter> = {}) {
  const filter: NotificationFilter = { seenIds: [], persona: 'student', mutedTopics: [], ...overrides };
  return selectNotifications(announcements, filter, NOW).map(({ id }) => id);
}

test('the first reply raises no backlog', () => {
  expect(selectIds([createAnnouncement('a')], { seenIds: null })).toEqual([]);
});

test('a muted topic raises nothing', () => {
  const announcements = [createAnnouncement('news'), createAnnouncement('game', { topic: 'athletics' })];
  expect(selectIds(announcements, { mutedTopics: ['athletics'] })).toEqual(['news']);
});

test('an announcement for another persona raises nothing', () => {
  const announcements = [
    createAnnouncement('staff', { audiences: ['staff'] }),
    createAnnouncement('both', { audiences: ['staff', 'student'] }),
  ];
  expect(selectIds(announcements)).toEqual(['both']);
});

test('an announcement over a week old raises nothing', () => {
  expect(
    selectIds([createAnnouncement('old', { publishedAt: isoInstant(NOW - MAX_NOTIFICATION_AGE - 1) })]),
  ).toEqual([]);
});

test('the newest announcement is raised last, so that it ends up on top', () => {
  const announcements = [
    createAnnouncement('newer'),
    createAnnouncement('older', { publishedAt: isoInstant(NOW - 1) }),
  ];
  expect(selectIds(announcements)).toEqual(['older', 'newer']);
});

test('over any sequence of replies, each id missing from the first is raised exactly once', () => {
  const replies = fc.array(fc.uniqueArray(fc.nat(20).map(String)), { minLength: 1 });
  fc.assert(
    fc.property(replies, (idLists) => {
      const raisedIds: string[] = [];
      let seenIds: string[] | null = null;
      for (const ids of idLists) {
        const announcements = ids.map((id) => createAnnouncement(id));
        raisedIds.push(...selectIds(announcements, { seenIds }));
        seenIds = mergeSeenIds(announcements, seenIds);
      }
      const expected = [...new Set(idLists.flat())].filter((id) => !idLists[0]!.includes(id));
      expect(raisedIds).toEqual(expected);
    }),
  );
});

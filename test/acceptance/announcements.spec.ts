import { seedAnnouncement, seedPersonalAnnouncement } from '../scenarios/announcements';
import { card, openAsGuest, openSignedIn, openTab, readStore, refresh } from '../support/app';
import { expect, test } from '../support/browser-test';
import { recordNotifications } from '../support/notifications';

test('each new announcement is raised once, on refresh or on open, and the backlog never', async ({
  campus,
  context,
  page,
}) => {
  const notifications = await recordNotifications(context);
  const getTitles = () => notifications.map(({ title }) => title);
  await seedAnnouncement(campus, 'Public backlog');
  await seedPersonalAnnouncement(campus, 'Personal backlog');
  await openSignedIn(page, 'student');
  await expect(card(page, 'Announcements').getByText('backlog')).toHaveCount(2);

  await seedAnnouncement(campus, 'Open day');
  await refresh(page);
  await expect.poll(getTitles).toEqual(['Open day']);

  await expect.poll(() => readStore(page, 'shared')).toContain('Open day');
  await seedPersonalAnnouncement(campus, 'Room change');
  await page.reload();
  await expect.poll(getTitles).toEqual(['Open day', 'Room change']);
});

test('an announcement on a muted topic, or for another persona, is not raised', async ({
  campus,
  context,
  page,
}) => {
  const notifications = await recordNotifications(context);
  await openAsGuest(page, '/more/notifications');
  await expect.poll(() => readStore(page, 'shared')).toContain('seen-announcements');
  await page.getByRole('switch', { name: /^Athletics/ }).press('Space');

  await seedAnnouncement(campus, 'Game day', { topic: 'athletics' });
  await seedAnnouncement(campus, 'Advising', { audiences: ['student'] });
  await seedAnnouncement(campus, 'Campus tours', { audiences: ['guest'] });
  await openTab(page, 'Home');
  await refresh(page);
  await expect.poll(() => notifications).toMatchObject([{ title: 'Campus tours' }]);
});

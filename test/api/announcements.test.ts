import { DAY, HOUR, isoInstant } from '@campus/core/campus-time';
import { announcementContent } from '@campus/core/features/announcements/content';
import { getAnnouncements, getMyAnnouncements } from '@campus/core/features/announcements/contract';
import { editingEndpoints } from '@campus/core/features/editing/contract';
import { expect } from 'vitest';
import { seedAnnouncement, seedPersonalAnnouncement } from '../scenarios/announcements';
import { test } from '../support/api-test';

const { create } = editingEndpoints(announcementContent);
const fields = { title: 'Open day', body: 'All welcome.', topic: 'news', path: null, audiences: [] };

test('a scheduled announcement appears at its time, and is dated then', async ({ campus }) => {
  const editor = await campus.signIn('editor');
  const publishAt = isoInstant(campus.clock.now() + HOUR);
  await editor(create, { fields, draft: false, publishAt });
  expect((await campus.guest(getAnnouncements, {})).items).toEqual([]);

  campus.clock.advance(HOUR);
  expect((await campus.guest(getAnnouncements, {})).items).toMatchObject([
    { title: 'Open day', publishedAt: publishAt },
  ]);
});

test('an announcement cannot link outside the app', async ({ campus }) => {
  const editor = await campus.signIn('editor');
  for (const path of ['https://other.example', '//other.example', 'javascript:alert(1)'])
    await expect(editor(create, { fields: { ...fields, path }, draft: false })).rejects.toMatchObject({
      code: 'invalid_request',
    });
});

test('a personal announcement reaches only its addressee', async ({ campus }) => {
  await seedPersonalAnnouncement(campus, 'Room change');
  const addressee = await campus.signIn('student');
  const otherStudent = await campus.signIn('studentEmployee');

  expect((await addressee(getMyAnnouncements, {})).items).toMatchObject([{ title: 'Room change' }]);
  expect((await otherStudent(getMyAnnouncements, {})).items).toEqual([]);
  expect((await campus.guest(getAnnouncements, {})).items).toEqual([]);
});

test('a personal announcement sent twice with one key is listed once', async ({ campus }) => {
  await seedPersonalAnnouncement(campus, 'First', { key: 'room' });
  await seedPersonalAnnouncement(campus, 'Second', { key: 'room' });
  const student = await campus.signIn('student');
  expect((await student(getMyAnnouncements, {})).items).toMatchObject([{ title: 'First' }]);
});

test('a personal announcement is withheld while its flag is off', async ({ campus }) => {
  await seedPersonalAnnouncement(campus, 'A seat is open', { flag: 'waitlistAlerts' });
  const student = await campus.signIn('student');
  expect((await student(getMyAnnouncements, {})).items).toEqual([]);

  await campus.setFlag('waitlistAlerts', true);
  expect((await student(getMyAnnouncements, {})).items).toHaveLength(1);
});

test('personal announcements are erased after 30 days', async ({ campus }) => {
  await seedPersonalAnnouncement(campus, 'Old');
  campus.clock.advance(DAY);
  await seedPersonalAnnouncement(campus, 'Recent');
  campus.clock.advance(29 * DAY);

  await campus.runJob('erase_old_announcements');
  expect(await campus.db.selectFrom('personalAnnouncements').select('title').execute()).toEqual([
    { title: 'Recent' },
  ]);
});

test('an alumni-only announcement is served only while alumniPersona is on', async ({ campus }) => {
  await seedAnnouncement(campus, 'Reunion', { audiences: ['alumni'] });
  expect((await campus.guest(getAnnouncements, {})).items).toEqual([]);

  await campus.setFlag('alumniPersona', true);
  expect((await campus.guest(getAnnouncements, {})).items).toMatchObject([{ title: 'Reunion' }]);
});

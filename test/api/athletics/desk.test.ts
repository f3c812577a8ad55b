import { DAY, isoInstant } from '@campus/core/campus-time';
import { getMyPoints, postCheckIn } from '@campus/core/features/check-in/contract';
import {
  creditCheckIn,
  exportAttendees,
  findStudent,
  getAttendance,
  listCorrections,
  reverseCheckIn,
} from '@campus/core/features/check-in/desk-contract';
import { expect } from 'vitest';
import { AT_VENUE, seedCheckIn, seedGame, seedOpenGame, seedVenue } from '../../scenarios/check-in';
import { test } from '../../support/api-test';
import { someone } from '../../support/sign-in';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

test('a credit after the game is dated at the start of the game', async ({ campus }) => {
  const { gameId } = await seedOpenGame(campus);
  const student = await campus.signIn('student');
  const editor = await campus.signIn('editor');
  campus.clock.advance(2 * DAY);

  await editor(creditCheckIn, { userId: student.viewer.userId, gameId, reason: 'Flat battery' });
  expect(await student(getMyPoints, {})).toMatchObject({
    total: 20,
    checkIns: [{ checkedInAt: '2027-03-08T14:30:00.000Z' }],
  });
});

test('a credit for a student who has checked in is refused and not recorded', async ({ campus }) => {
  const { gameId, userId } = await seedCheckIn(campus);
  const editor = await campus.signIn('editor');

  await expect(editor(creditCheckIn, { userId, gameId, reason: 'Flat battery' })).rejects.toThrow(
    'Already checked in',
  );
  expect(await editor(listCorrections, { page: 0 })).toEqual({ total: 0, items: [] });
});

test('a credit before check-in opens is refused', async ({ campus }) => {
  await seedVenue(campus);
  const gameId = await seedGame(campus, { startsAt: isoInstant(campus.clock.now() + DAY) });
  const { userId } = (await campus.signIn('student')).viewer;
  const editor = await campus.signIn('editor');
  await expect(editor(creditCheckIn, { userId, gameId, reason: 'Early' })).rejects.toMatchObject({
    code: 'refused',
  });
});

test('of two parallel reversals, one is applied and recorded', async ({ campus }) => {
  const { gameId, userId } = await seedCheckIn(campus);
  const editor = await campus.signIn('editor');
  const reversal = { userId, gameId, reason: 'Left at once' };

  await Promise.allSettled([editor(reverseCheckIn, reversal), editor(reverseCheckIn, reversal)]);
  expect((await editor(listCorrections, { page: 0 })).items).toMatchObject([
    { kind: 'reversal', student: 'Maya Okafor', points: 20, reason: 'Left at once', madeBy: 'Sam Whitaker' },
  ]);
});

test('the desk finds only students, and only by a whole id or address', async ({ campus }) => {
  await campus.signIn('student');
  const editor = await campus.signIn('editor');
  const countMatches = async (idOrEmail: string) => (await editor(findStudent, { idOrEmail })).items.length;

  expect(await countMatches('w1000001')).toBe(1);
  expect(await countMatches('Maya.Okafor@wrenfield.example')).toBe(1);
  expect(await countMatches('W100%')).toBe(0);
  expect(await countMatches(editor.viewer.universityId!)).toBe(0);
});

test('attendance still counts the check-ins of a deleted game', async ({ campus }) => {
  await seedCheckIn(campus);
  await campus.db.updateTable('games').set({ deletedBy: 'editor' }).execute();
  const editor = await campus.signIn('editor');
  expect((await editor(getAttendance, MARCH)).items).toMatchObject([{ checkIns: 1, pointsAwarded: null }]);
});

test('the attendee export keeps a formula in a name as text', async ({ campus }) => {
  const { gameId } = await seedOpenGame(campus);
  const student = await campus.signIn(someone({ name: '=1+1', universityId: 'W7' }));
  await student(postCheckIn, { eventId: gameId, ...AT_VENUE });
  const editor = await campus.signIn('editor');
  expect(await editor(exportAttendees, { gameId })).toContain("'=1+1,W7,2027-03-08,09:00,20");
});

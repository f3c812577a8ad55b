import { DAY, HOUR } from '@campus/core/campus-time';
import { getMyPoints, postCheckIn } from '@campus/core/features/check-in/contract';
import { expect } from 'vitest';
import {
  AT_VENUE,
  countCheckIns,
  seedCheckIn,
  seedGame,
  seedOpenGame,
  TWO_KM_AWAY,
} from '../../scenarios/check-in';
import { campusWith, test } from '../../support/api-test';
import { someone } from '../../support/sign-in';

test('the total is the sum of confirmed check-ins, which are listed newest first', async ({ campus }) => {
  await seedCheckIn(campus);
  const eventId = await seedGame(campus, { opponent: 'Tamarack', pointsAwarded: 35 });
  const student = await campus.signIn('student');
  campus.clock.advance(HOUR);

  expect(await student(postCheckIn, { eventId, ...AT_VENUE })).toMatchObject({
    status: 'confirmed',
    points: 35,
  });
  expect(await student(getMyPoints, {})).toMatchObject({
    total: 55,
    checkIns: [{ title: 'Volleyball vs Tamarack' }, { title: 'Volleyball vs Harlow' }],
  });
});

test.for([
  { reason: 'too_far', overrides: TWO_KM_AWAY, clockOffset: 0 },
  { reason: 'inaccurate', overrides: { accuracy: 101 }, clockOffset: 0 },
  { reason: 'not_offered', overrides: { eventId: 'unknown' }, clockOffset: 0 },
  { reason: 'not_open', overrides: {}, clockOffset: -HOUR },
  { reason: 'closed', overrides: {}, clockOffset: 3 * HOUR },
])('a rejection as $reason stores nothing', async ({ reason, overrides, clockOffset }, { campus }) => {
  const { gameId } = await seedOpenGame(campus);
  const student = await campus.signIn('student');
  campus.clock.advance(clockOffset);

  expect(await student(postCheckIn, { eventId: gameId, ...AT_VENUE, ...overrides })).toMatchObject({
    status: 'rejected',
    reason,
    points: 0,
  });
  expect(await countCheckIns(campus)).toBe(0);
});

test('a repeat from outside the venue still answers "Already checked in"', async ({ campus }) => {
  const { gameId } = await seedCheckIn(campus);
  const student = await campus.signIn('student');
  expect(await student(postCheckIn, { eventId: gameId, ...TWO_KM_AWAY })).toMatchObject({
    status: 'rejected',
    message: 'Already checked in',
  });
});

test('fifty parallel attempts by one student, across two servers, store one check-in', async ({ campus }) => {
  const { gameId } = await seedOpenGame(campus);
  const secondServer = await campusWith({ env: { DATABASE_URL: campus.context.settings.DATABASE_URL } });
  const student = await campus.signIn('student');
  const request = {
    method: 'POST',
    url: '/checkins',
    headers: await student.headers(),
    body: { eventId: gameId, ...AT_VENUE },
  } as const;

  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, index) => (index % 2 ? campus : secondServer).http.inject(request)),
  );

  const messages = replies.map((reply) => reply.json().message).sort();
  expect(messages).toEqual([...Array(49).fill('Already checked in'), 'Checked in']);
  expect(await countCheckIns(campus)).toBe(1);
});

test('an account deleted mid-rush does not fail the check-ins batched with it', async ({ campus }) => {
  const { gameId } = await seedOpenGame(campus);
  const students = await Promise.all(Array.from({ length: 6 }, () => campus.signIn(someone())));
  await campus.db.deleteFrom('users').where('id', '=', students[3]!.viewer.userId).execute();

  await Promise.allSettled(students.map((student) => student(postCheckIn, { eventId: gameId, ...AT_VENUE })));
  expect(await countCheckIns(campus)).toBe(5);
});

test('only students can check in, including those who are also employees', async ({ campus }) => {
  const input = { eventId: (await seedOpenGame(campus)).gameId, ...AT_VENUE };
  const lecturer = await campus.signIn('lecturer');
  const studentEmployee = await campus.signIn('studentEmployee');

  await expect(campus.guest(postCheckIn, input)).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(lecturer(postCheckIn, input)).rejects.toMatchObject({ code: 'forbidden' });
  expect(await studentEmployee(postCheckIn, input)).toMatchObject({ status: 'confirmed' });
});

test('coordinates are erased after 30 days, and the points stay', async ({ campus }) => {
  await seedCheckIn(campus);
  const selectRows = () => campus.db.selectFrom('checkIns').select(['lat', 'lng', 'points']).execute();

  campus.clock.advance(30 * DAY - 1);
  await campus.runJob('erase_check_in_coordinates');
  expect(await selectRows()).toEqual([{ lat: AT_VENUE.lat, lng: AT_VENUE.lng, points: 20 }]);

  campus.clock.advance(1);
  await campus.runJob('erase_check_in_coordinates');
  expect(await selectRows()).toEqual([{ lat: null, lng: null, points: 20 }]);
});

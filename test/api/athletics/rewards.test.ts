import { getMyPoints } from '@campus/core/features/check-in/contract';
import { getMyRewards } from '@campus/core/features/rewards/contract';
import { collectPrize } from '@campus/core/features/rewards/desk-contract';
import { expect } from 'vitest';
import { seedCheckIn } from '../../scenarios/check-in';
import { seedSeason } from '../../scenarios/rewards';
import { test } from '../../support/api-test';

test('of ten parallel attempts to collect a prize, one succeeds', async ({ campus }) => {
  const { userId } = await seedCheckIn(campus);
  const { towelId } = await seedSeason(campus);
  const editor = await campus.signIn('editor');

  const results = await Promise.allSettled(
    Array.from({ length: 10 }, () => editor(collectPrize, { userId, prizeId: towelId })),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
    Array(9).fill({ reason: { code: 'conflict' } }),
  );
});

test('collecting a prize spends no points', async ({ campus }) => {
  const { userId } = await seedCheckIn(campus);
  const { towelId } = await seedSeason(campus);
  const editor = await campus.signIn('editor');
  const student = await campus.signIn('student');

  await editor(collectPrize, { userId, prizeId: towelId });
  expect(await student(getMyPoints, {})).toMatchObject({ total: 20 });
  expect((await student(getMyRewards, {})).items).toMatchObject([{ points: 20 }]);
});

test('an unearned prize is refused with the shortfall', async ({ campus }) => {
  const { userId } = await seedCheckIn(campus);
  const { scarfId } = await seedSeason(campus);
  const editor = await campus.signIn('editor');
  await expect(editor(collectPrize, { userId, prizeId: scarfId })).rejects.toThrow('30 points short');
});

test('an ended season is listed only while an earned prize is uncollected', async ({ campus }) => {
  const { userId } = await seedCheckIn(campus);
  const { towelId } = await seedSeason(campus);
  campus.clock.set('2027-04-01T00:00:00-04:00');
  const editor = await campus.signIn('editor');
  const student = await campus.signIn('student');
  expect((await student(getMyRewards, {})).items).toHaveLength(1);

  await editor(collectPrize, { userId, prizeId: towelId });
  expect((await student(getMyRewards, {})).items).toEqual([]);
});

import { expect, test } from 'vitest';
import { planNotices, type ScheduledChannel } from '../../../app/src/data/notices';

function buildNotices(channel: ScheduledChannel, count: number, firstAt: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${channel} ${index}`,
    channel,
    title: '',
    body: '',
    path: '/',
    at: firstAt + index,
  }));
}

test('shuttle reminders take priority over earlier class reminders within the limit of 64', () => {
  const classes = buildNotices('classes', 60, 1);
  const shuttles = buildNotices('shuttles', 20, 1000);
  expect(planNotices([...classes, ...shuttles], 0)).toEqual([...shuttles, ...classes.slice(0, 44)]);
});

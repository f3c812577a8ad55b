import { selectHomeItems } from '@campus/core/audience';
import { expect, test } from 'vitest';

const items = [
  { title: 'Yoga', audiences: [] },
  { title: 'Advising', audiences: ['student'] },
  { title: 'Concert', audiences: [] },
  { title: 'Reunion', audiences: ['alumni'] },
] as const;

test.each([
  ['guest', ['Yoga', 'Concert']],
  ['student', ['Yoga', 'Advising']],
  ['alumni', ['Yoga', 'Reunion']],
] as const)('Home shows the %s persona %j', (persona, expected) => {
  expect(selectHomeItems(items, persona, 2).map(({ title }) => title)).toEqual(expected);
});

import { personas } from '@campus/core/access';
import { arrangeCards, type HomeLayout, moveCard } from '@campus/core/features/home/arrange-cards';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const cardIds = ['news', 'events', 'shuttles', 'classes', 'courses', 'points', 'resources'];
const cards = cardIds.map((id) => ({ id }));

const listShownIds = (persona: (typeof personas)[number], layout?: HomeLayout) =>
  arrangeCards(cards, persona, layout)
    .filter(({ shown }) => shown)
    .map(({ card }) => card.id);

test.each([
  ['student', ['classes', 'shuttles', 'courses', 'points', 'events', 'news']],
  ['staff', ['classes', 'courses', 'shuttles', 'points', 'news', 'events']],
  ['guest', ['news', 'events', 'shuttles']],
  ['alumni', ['news', 'events', 'resources']],
] as const)('the %s persona has its own default cards', (persona, expected) => {
  expect(listShownIds(persona)).toEqual(expected);
});

test('a student employee with the staff persona keeps the cards of the student role', () => {
  const studentCards = [{ id: 'waitlist-offer' }, { id: 'check-in' }, { id: 'points' }];
  expect(arrangeCards(studentCards, 'staff').filter(({ shown }) => !shown)).toEqual([]);
});

test('a layout overrides the default order', () => {
  const order = ['shuttles', 'events', 'news'];
  expect(listShownIds('guest', { order, shown: {} })).toEqual(order);
});

test('a layout overrides which cards are shown', () => {
  const shown = { news: false, resources: true };
  expect(listShownIds('guest', { order: [], shown })).toEqual(['events', 'shuttles', 'resources']);
});

test('a card missing from the layout follows its default predecessor', () => {
  const order = ['shuttles', 'news'];
  expect(listShownIds('guest', { order, shown: {} })).toEqual(['shuttles', 'news', 'events']);
});

test('any stored order yields each card exactly once', () => {
  const orders = fc.array(fc.oneof(fc.constantFrom(...cardIds), fc.string()));
  fc.assert(
    fc.property(fc.constantFrom(...personas), orders, (persona, order) => {
      const ids = arrangeCards(cards, persona, { order, shown: {} }).map(({ card }) => card.id);
      expect(ids.toSorted()).toEqual(cardIds.toSorted());
    }),
  );
});

test.each([
  ['b', -1, ['b', 'a', 'c']],
  ['b', 1, ['a', 'c', 'b']],
  ['a', -1, ['a', 'b', 'c']],
  ['c', 1, ['a', 'b', 'c']],
])('moving card %s by %i gives %j', (id, offset, expected) => {
  expect(moveCard(['a', 'b', 'c'], id, offset)).toEqual(expected);
});

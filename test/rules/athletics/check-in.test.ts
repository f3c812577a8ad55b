import { campusFormat } from '@campus/core/campus-format';
import { getCheckInOffer, getCheckInRefusal } from '@campus/core/features/check-in/rules';
import { describeWindow } from '@campus/core/features/check-in/wording';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createGame, parseCampusTime, zone } from './fixtures';

const METRES_PER_DEGREE = 111_195;
const offer = getCheckInOffer(createGame())!;
const atVenue = { ...offer.venue, accuracy: 10 };

test.each([
  ['just before it opens', offer.opensAt - 1, 'not_open'],
  ['as it opens', offer.opensAt, undefined],
  ['as it closes', offer.closesAt, undefined],
  ['just after it closes', offer.closesAt + 1, 'closed'],
])('the check-in window includes both bounds: %s', (_name, now, expected) => {
  expect(getCheckInRefusal(offer, atVenue, now)).toBe(expected);
});

test.each([
  [0, undefined],
  [100, undefined],
  [100.1, 'inaccurate'],
  [-1, 'inaccurate'],
])('an accuracy of %d m gives the refusal %s', (accuracy, expected) => {
  expect(getCheckInRefusal(offer, { ...atVenue, accuracy }, offer.opensAt)).toBe(expected);
});

test('a position is accepted only within the radius, at any venue and in any direction', () => {
  const cases = fc.record({
    lat: fc.double({ min: -70, max: 70, noNaN: true }),
    lng: fc.double({ min: -179, max: 179, noNaN: true }),
    bearing: fc.integer({ min: 0, max: 359 }).map((degrees) => (degrees * Math.PI) / 180),
    radiusM: fc.integer({ min: 20, max: 2000 }),
    isInside: fc.boolean(),
  });
  fc.assert(
    fc.property(cases, ({ lat, lng, bearing, radiusM, isInside }) => {
      const offsetDegrees = (radiusM * (isInside ? 0.99 : 1.01)) / METRES_PER_DEGREE;
      const fix = {
        lat: lat + offsetDegrees * Math.cos(bearing),
        lng: lng + (offsetDegrees * Math.sin(bearing)) / Math.cos((lat * Math.PI) / 180),
        accuracy: 10,
      };
      const refusal = getCheckInRefusal({ ...offer, venue: { lat, lng }, radiusM }, fix, offer.opensAt);
      expect(refusal).toBe(isInside ? undefined : 'too_far');
    }),
  );
});

test('a game with no venue offers no check-in', () => {
  expect(getCheckInOffer(createGame({ venueLat: null, venueLng: null }))).toBeUndefined();
});

test('a game worth zero points still offers check-in', () => {
  expect(getCheckInOffer(createGame({ pointsAwarded: 0 }))).toMatchObject({ points: 0 });
});

test.each([
  ['2027-03-07T12:00', 'Check-in opens Mon, Mar 8 at 6:00 PM'],
  ['2027-03-08T12:00', 'Check-in opens at 6:00 PM'],
  ['2027-03-08T19:25', 'Check-in closes at 9:00 PM'],
  ['2027-03-08T21:01', 'Check-in has closed'],
])('at %s the window reads "%s"', (time, expected) => {
  const text = describeWindow(offer, zone, campusFormat(zone, 'en-US', 'USD'), parseCampusTime(time));
  expect(text.replace(/\s/g, ' ')).toBe(expected);
});

import { isOpenOffer, type Standing, getWaitlistAlert } from '@campus/core/features/waitlists/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const NOW = '2027-03-08T14:00:00.000Z';
const enrolled: Standing = { status: 'enrolled', position: null, offerExpiresAt: null };
const offered: Standing = { status: 'offered', position: null, offerExpiresAt: '2027-03-10T22:00:00.000Z' };
const expiredOffer: Standing = { ...offered, offerExpiresAt: NOW };
const buildWaitlisted = (position: number | null): Standing => ({
  status: 'waitlisted',
  position,
  offerExpiresAt: null,
});

test.each([
  ['a lower position number', buildWaitlisted(3), buildWaitlisted(1), 'moved-up'],
  ['an offer', buildWaitlisted(1), offered, 'offered'],
  ['an offer with no earlier row', null, offered, 'offered'],
  ['enrollment from the waitlist', buildWaitlisted(1), enrolled, 'enrolled'],
  ['enrollment from an offer', offered, enrolled, 'enrolled'],
  ['a higher position number', buildWaitlisted(1), buildWaitlisted(2), null],
  ['joining a waitlist', null, buildWaitlisted(4), null],
  ['an ordinary enrollment', null, enrolled, null],
  ['an offer that has already expired', buildWaitlisted(1), expiredOffer, null],
])('the waitlist alert for %s', (_name, before, after, expected) => {
  expect(getWaitlistAlert(before, after, Date.parse(NOW))).toBe(expected);
});

test('an unchanged row never raises an alert', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.constantFrom(enrolled, offered), fc.option(fc.nat()).map(buildWaitlisted)),
      (standing) => {
        expect(getWaitlistAlert(standing, standing, Date.parse(NOW))).toBeNull();
      },
    ),
  );
});

test('an offer closes at its deadline', () => {
  expect(isOpenOffer(expiredOffer, Date.parse(NOW) - 1)).toBe(true);
  expect(isOpenOffer(expiredOffer, Date.parse(NOW))).toBe(false);
});

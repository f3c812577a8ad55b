import { campusFormat } from '@campus/core/campus-format';
import { formatPaymentDue, getBalanceStatus } from '@campus/core/features/billing/rules';
import { zoneNamed } from '@campus/server/zones';
import { expect, test } from 'vitest';

const TODAY = '2027-03-08';
const zone = zoneNamed('America/New_York', Date.parse(TODAY), 'en-US');
const format = campusFormat(zone, 'en-US', 'USD');

test.each([
  [{ balanceCents: -6000, dueDate: '2027-03-01' }, 'credit', 'Nothing due'],
  [{ balanceCents: 0, dueDate: '2027-03-01' }, 'settled', 'Nothing due'],
  [{ balanceCents: 500 }, 'owing', undefined],
  [{ balanceCents: 500, dueDate: '2027-03-31' }, 'owing', 'Due Mar 31'],
  [{ balanceCents: 500, dueDate: TODAY }, 'due-soon', 'Due Mar 8'],
  [{ balanceCents: 500, dueDate: '2027-03-07' }, 'overdue', 'Overdue since Mar 7'],
  [{ balanceCents: 500, amountDueCents: 200, dueDate: '2027-03-15' }, 'due-soon', '$2.00 due Mar 15'],
  [{ balanceCents: 500, amountDueCents: 0, dueDate: '2027-03-01' }, 'owing', 'Nothing due yet'],
])('account %j has the status %s', (account, expectedStatus, expectedLabel) => {
  expect(getBalanceStatus(account, TODAY)).toBe(expectedStatus);
  expect(formatPaymentDue(account, TODAY, format)).toBe(expectedLabel);
});

test.each([
  ['en-US', 'USD', '$123.45'],
  ['de-DE', 'EUR', '123,45\u00a0€'],
  ['en-GB', 'GBP', '£123.45'],
])('money has two decimals in %s %s', (locale, currency, expected) => {
  expect(campusFormat(zone, locale, currency).money(12_345)).toBe(expected);
});

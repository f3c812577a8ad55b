import { buildSubscribeLinks } from '@campus/core/features/calendar-subscription/rules';
import { expect, test } from 'vitest';

const FEED_URL = 'https://campus.example/calendar/token/classes.ics';
const WEBCAL_URL = 'webcal://campus.example/calendar/token/classes.ics';
const [apple, google, outlook] = buildSubscribeLinks(FEED_URL, 'A&M classes');

test('the Apple link is the feed under the webcal scheme', () => {
  expect(apple.url).toBe(WEBCAL_URL);
});

test('the Google link passes the webcal URL as cid', () => {
  expect(new URL(google.url).searchParams.get('cid')).toBe(WEBCAL_URL);
});

test("the Outlook link encodes the feed's URL and name", () => {
  expect(Object.fromEntries(new URL(outlook.url).searchParams)).toEqual({
    url: FEED_URL,
    name: 'A&M classes',
  });
});

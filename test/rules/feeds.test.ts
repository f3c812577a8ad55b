import { MINUTE } from '@campus/core/campus-time';
import { previewFeed } from '@campus/core/features/feeds/contract';
import { getNextSyncTime } from '@campus/core/features/feeds/rules';
import { isPublicAddress } from '@campus/server/features/feeds/public-network';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

describe('isPublicAddress', () => {
  test.each([
    ['loopback', ['127.0.0.1', '127.9.9.9', '::1', '::7f00:1']],
    ['unspecified', ['0.0.0.0', '::']],
    ['private', ['10.0.0.1', '172.31.255.255', '192.168.1.1', 'fd00::1', 'fec0::1']],
    ['link-local', ['169.254.10.10', 'fe80::1']],
    ['carrier-grade NAT', ['100.64.0.1']],
    ['multicast and broadcast', ['224.0.0.1', '255.255.255.255', 'ff02::1']],
    ['IPv4 tunnelled in IPv6', ['64:ff9b::a00:1', '2002:a00:1::']],
    ['malformed', ['', 'localhost']],
  ])('rejects %s addresses', (_name, addresses) => {
    expect(addresses.filter(isPublicAddress)).toEqual([]);
  });

  test.each(['11.0.0.1', '172.32.0.1', '2600::1'])('accepts %s', (address) => {
    expect(isPublicAddress(address)).toBe(true);
  });

  test('classifies an IPv4-mapped address as its IPv4 address', () => {
    fc.assert(
      fc.property(fc.ipV4(), (address) => {
        expect(isPublicAddress(`::ffff:${address}`)).toBe(isPublicAddress(address));
      }),
    );
  });
});

test('the retry delay doubles up to six hours', () => {
  const delays = [1, 2, 3, 8, 5000].map((failureCount) => getNextSyncTime('news', failureCount, 0) / MINUTE);
  expect(delays).toEqual([5, 10, 20, 360, 360]);
});

test.each([
  [' webcal://events.example/all.ics', 'https://events.example/all.ics'],
  ['file:///feed.xml', undefined],
  ['data:text/xml,<rss/>', undefined],
])('the feed address %j parses as %j', (url, expected) => {
  expect(previewFeed.input.shape.url.safeParse(url).data).toBe(expected);
});

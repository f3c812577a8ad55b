import { updateProfile } from '@campus/core/features/accounts/contract';
import type { InjectOptions } from 'fastify';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { campusWith, test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';
import { sendRequest } from './send-request';

test.for([
  ['over 1 MiB', JSON.stringify({ text: 'x'.repeat(1024 * 1024) }), /too large/],
  ['with over 50,000 values', JSON.stringify({ list: Array(50_000).fill(0) }), /more than 50000 values/],
  ['nested 100,000 deep', `{"list":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, /more than 32 levels/],
] as const)('a body %s is refused with the reason', async ([, body, expectedMessage], { campus }) => {
  const headers = (await campus.signIn('student')).headers();
  expect((await sendRequest(campus, updateProfile, headers, {}, body)).json().message).toMatch(
    expectedMessage,
  );
});

/** Sends `count` requests within one rate-limit window, and returns how many were limited. */
async function countRateLimited(
  campus: TestCampus,
  count: number,
  buildRequest: (index: number) => InjectOptions,
) {
  // The rate limiter reads the system clock.
  vi.setSystemTime(Date.now());
  onTestFinished(() => void vi.useRealTimers());
  let limitedCount = 0;
  for (let index = 0; index < count; index++)
    if ((await campus.http.inject(buildRequest(index))).statusCode === 429) limitedCount++;
  return limitedCount;
}

describe('rate limits', () => {
  test('apply to each signed-in user separately, though they share an address', async ({ campus }) => {
    const [heavyUser, otherUser] = [await campus.signIn('student'), await campus.signIn('lecturer')];
    // The body is invalid, so these requests are counted without querying the database.
    const request = { method: 'PUT', url: '/me', body: [] } as const;
    expect(await countRateLimited(campus, 1201, () => ({ ...request, headers: heavyUser.headers() }))).toBe(
      1,
    );
    expect(await countRateLimited(campus, 1, () => ({ ...request, headers: otherUser.headers() }))).toBe(0);
  });

  test('allow 60,000 sign-ins a minute, and any number of public reads, from one address', ({ campus }) => {
    const { context } = campus;
    const restrictedPaths = context.features
      .flatMap((feature) => feature.routes?.(context) ?? [])
      .filter(({ limitPerAddress = Infinity }) => limitPerAddress < 60_000)
      .map(({ endpoint }) => endpoint.path);
    expect(restrictedPaths.sort()).toEqual(['/auth/email/code', '/auth/email/token', '/crashes']);
  });
});

describe('the client address', () => {
  const LIMIT = 120;
  const startBehindProxy = () => campusWith({ env: { TRUST_PROXY: '10.0.0.0/8' } });
  // Requests are injected, so these addresses are only labels.
  const buildRequest = (remoteAddress: string, forwardedFor: string): InjectOptions => ({
    method: 'POST',
    url: '/auth/email/code',
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
  });

  test('is read from a trusted proxy’s X-Forwarded-For', async () => {
    const campus = await startBehindProxy();
    expect(
      await countRateLimited(campus, LIMIT + 1, (index) => buildRequest('10.0.0.1', `192.0.2.${index}`)),
    ).toBe(0);
  });

  test('ignores entries that the client put before the proxy’s', async () => {
    const campus = await startBehindProxy();
    expect(
      await countRateLimited(campus, LIMIT + 1, (index) =>
        buildRequest('10.0.0.1', `192.0.2.${index}, 203.0.113.9`),
      ),
    ).toBe(1);
  });

  test('ignores X-Forwarded-For from an untrusted peer', async () => {
    const campus = await startBehindProxy();
    expect(
      await countRateLimited(campus, LIMIT + 1, (index) => buildRequest('203.0.113.9', `192.0.2.${index}`)),
    ).toBe(1);
  });
});

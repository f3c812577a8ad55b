import { DAY, HOUR, MINUTE } from '@campus/core/campus-time';
import { endSession, refreshSession } from '@campus/core/features/accounts/sign-in-contract';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { sampleAccounts } from '../../../dev/sample-campus/accounts';
import { getTokenStatus } from '../../support/access-token';
import { test } from '../../support/api-test';

const unauthenticated = { code: 'unauthenticated', message: 'Sign in again' };

describe('an access token', () => {
  test('is refused after any alteration', async ({ campus }) => {
    const { accessToken } = (await campus.signIn('student')).tokens;
    await fc.assert(
      fc.asyncProperty(
        fc.nat(accessToken.length - 1),
        fc.stringMatching(/^[\w.+/=-]{0,2}$/),
        async (index, text) => {
          const altered = accessToken.slice(0, index) + text + accessToken.slice(index + 1);
          expect(await getTokenStatus(campus, altered)).toBe(altered === accessToken ? 200 : 401);
        },
      ),
    );
  });

  test('is refused without its signature', async ({ campus }) => {
    const { accessToken } = (await campus.signIn('student')).tokens;
    expect(await getTokenStatus(campus, accessToken.split('.')[0]!)).toBe(401);
  });

  test('expires after 15 minutes', async ({ campus }) => {
    const { accessToken } = (await campus.signIn('student')).tokens;
    campus.clock.advance(15 * MINUTE - 1);
    expect(await getTokenStatus(campus, accessToken)).toBe(200);
    campus.clock.advance(1);
    expect(await getTokenStatus(campus, accessToken)).toBe(401);
  });
});

describe('a refresh token', () => {
  test('is not accepted as an access token', async ({ campus }) => {
    const { refreshToken } = (await campus.signIn('student')).tokens;
    expect(await getTokenStatus(campus, refreshToken)).toBe(401);
  });

  test('rotates to one successor under parallel refreshes', async ({ campus }) => {
    const { tokens } = await campus.signIn('student');
    const [first, second] = await Promise.all([
      campus.guest(refreshSession, tokens),
      campus.guest(refreshSession, tokens),
    ]);
    expect(first.refreshToken).not.toBe(tokens.refreshToken);
    expect(second.refreshToken).toBe(first.refreshToken);
  });

  test('revokes the session when it is reused after its successor', async ({ campus }) => {
    const { tokens } = await campus.signIn('student');
    const latest = await campus.guest(refreshSession, await campus.guest(refreshSession, tokens));

    await expect(campus.guest(refreshSession, tokens)).rejects.toMatchObject(unauthenticated);
    await expect(campus.guest(refreshSession, latest)).rejects.toMatchObject(unauthenticated);
    expect(await getTokenStatus(campus, latest.accessToken)).toBe(401);
  });

  test('invalidates its unused successor when it is sent again later', async ({ campus }) => {
    const { tokens } = await campus.signIn('student');
    const unused = await campus.guest(refreshSession, tokens);
    campus.clock.advance(HOUR);
    await campus.guest(refreshSession, tokens);
    await expect(campus.guest(refreshSession, unused)).rejects.toMatchObject(unauthenticated);
  });
});

describe('sign-out', () => {
  test('revokes both tokens, also after the clean-up job', async ({ campus }) => {
    const { tokens } = await campus.signIn('student');
    await campus.guest(endSession, tokens);
    await campus.runJob('erase_dead_sessions');
    expect(await getTokenStatus(campus, tokens.accessToken)).toBe(401);
    await expect(campus.guest(refreshSession, tokens)).rejects.toMatchObject(unauthenticated);
  });

  test('leaves the user’s other devices signed in', async ({ campus }) => {
    const [phone, laptop] = [await campus.signIn('student'), await campus.signIn('student')];
    await campus.guest(endSession, phone.tokens);
    expect(await getTokenStatus(campus, laptop.tokens.accessToken)).toBe(200);
  });
});

describe('someone who leaves the university', () => {
  test('gets the roles of their latest sign-in on every device', async ({ campus }) => {
    const { tokens } = await campus.signIn('student');
    await campus.signIn({ ...sampleAccounts.student, affiliations: ['alum'] });
    expect((await campus.guest(refreshSession, tokens)).profile.roles).toEqual(['alumni']);
  });

  test('cannot extend a session past 30 days by refreshing', async ({ campus }) => {
    const { tokens } = await campus.signIn('student');
    campus.clock.advance(30 * DAY - MINUTE);
    const latest = await campus.guest(refreshSession, tokens);
    campus.clock.advance(MINUTE);
    expect(await getTokenStatus(campus, latest.accessToken)).toBe(401);
    await expect(campus.guest(refreshSession, latest)).rejects.toMatchObject(unauthenticated);
  });
});

test('the clean-up job erases expired and ended sessions, and keeps active ones', async ({ campus }) => {
  await campus.signIn('student');
  await campus.guest(endSession, (await campus.signIn('student')).tokens);
  campus.clock.advance(30 * DAY);
  const { viewer } = await campus.signIn('lecturer');

  await campus.runJob('erase_dead_sessions');
  expect(await campus.db.selectFrom('sessions').select('id').execute()).toEqual([{ id: viewer.sessionId }]);
  expect(await campus.db.selectFrom('endedSessions').select('id').execute()).toEqual([]);
});

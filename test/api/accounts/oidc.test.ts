import { MINUTE } from '@campus/core/campus-time';
import { redeemSignInCode } from '@campus/core/features/accounts/sign-in-contract';
import { randomSecret } from '@campus/server/features/accounts/secrets';
import { identityFromSettings } from '@campus/server/services/identity';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';
import { newSignIn, queryOf, visitSignOn } from '../../support/sign-on-visit';

const PHONE = 'example.wrenfield.campus://signed-in';
const diego = { account: 'diego.ramos' };
const CALLBACK = /oidc\/callback\?/;

test('the return link carries a code that works once, and only with its verifier', async ({ campus }) => {
  const { path, state, verifier } = newSignIn(PHONE);
  const link = await visitSignOn(campus.url + path, diego);
  const { code = '' } = queryOf(link);
  expect(link).toBe(`${PHONE}?state=${state}&code=${code}`);

  const failed = { code: 'unauthenticated', message: 'Sign-in failed' };
  await expect(campus.guest(redeemSignInCode, { code, verifier: randomSecret() })).rejects.toMatchObject(
    failed,
  );
  const { profile, refreshToken } = await campus.guest(redeemSignInCode, { code, verifier });
  expect(profile).toMatchObject({
    displayName: 'Diego Ramos',
    universityId: 'W1000002',
    roles: ['student', 'staff'],
  });
  await expect(campus.guest(redeemSignInCode, { code, verifier })).rejects.toMatchObject(failed);

  const stored = JSON.stringify(await campus.db.selectFrom('sessions').selectAll().execute());
  expect(stored).not.toContain(refreshToken!.split('.')[1]);

  const late = queryOf(await visitSignOn(campus.url + path, diego));
  campus.clock.advance(2 * MINUTE);
  await expect(campus.guest(redeemSignInCode, { code: late.code!, verifier })).rejects.toMatchObject(failed);
});

test('only the exact return links of the app, the console and the phone app are accepted', async ({
  campus,
}) => {
  const status = async (link: string) => (await campus.http.inject(newSignIn(link).path)).statusCode;
  for (const link of [PHONE, `${campus.url}/app/`, `${campus.url}/console/`])
    expect(await status(link)).toBe(303);
  for (const link of [
    'https://elsewhere.example/app/',
    `${campus.url}@elsewhere.example/app/`,
    `${campus.url}/app/../media/x`,
    `${campus.url}/app/?next=1`,
    `${PHONE}.elsewhere.example`,
    'example.other.campus://signed-in',
    'javascript:alert(1)',
  ])
    expect(await status(link), link).toBe(400);
});

test('an answer that is cancelled, refused, repeated, late or meant for another attempt gives no code', async ({
  campus,
}) => {
  const begin = () => campus.url + newSignIn(PHONE).path;
  const errorAt = async (url: string, form = {}) => queryOf(await visitSignOn(url, form)).error;
  expect(await errorAt(begin(), { refusal: 'The user cancelled' })).toBe('cancelled');
  expect(await errorAt(begin(), { refusal: 'Not assigned to this app' })).toBe('failed');

  const answer = () => visitSignOn(begin(), diego, CALLBACK);
  const [used, mine, theirs, late] = [await answer(), await answer(), await answer(), await answer()];
  expect(await errorAt(used)).toBeUndefined();
  expect(await errorAt(used)).toBe('failed');
  expect(await errorAt(mine.replace(queryOf(mine).code!, queryOf(theirs).code!))).toBe('failed');
  campus.clock.advance(30 * MINUTE);
  expect(await errorAt(late)).toBe('failed');
});

async function checkWithUnregisteredClient(campus: TestCampus, OIDC_ISSUER: string) {
  const environment = { OIDC_ISSUER, OIDC_CLIENT_ID: 'unregistered', OIDC_CLIENT_SECRET: 'wrong' };
  return (await identityFromSettings(campus.context.settings, environment))!.check();
}

test('the check names the redirect URI of a working provider', async ({ campus }) => {
  expect(await campus.context.identity!.check()).toContain(`${campus.url}/auth/oidc/callback`);
});

test('the check reports a wrong issuer', async ({ campus }) => {
  await expect(checkWithUnregisteredClient(campus, `${campus.url}/wrong`)).rejects.toThrow(
    'OIDC_ISSUER must be',
  );
});

test('the check reports rejected client credentials', async ({ campus }) => {
  await expect(checkWithUnregisteredClient(campus, `${campus.url}/sign-on`)).rejects.toThrow(
    'OIDC_CLIENT_SECRET',
  );
});

import { HOUR, MINUTE } from '@campus/core/campus-time';
import { listGrants, removeGrant, saveGrant } from '@campus/core/features/grants/contract';
import { requestEmailCode } from '@campus/core/features/grants/email-code-contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { getTokenStatus } from '../../support/access-token';
import { campusWith } from '../../support/api-test';
import { startMailServer, UNKNOWN_RECIPIENT } from '../../support/mail-server';

async function inviteEditor(email = 'dispatch@valleycoach.example') {
  const mailServer = await startMailServer();
  onTestFinished(mailServer.close);
  const campus = await campusWith({ services: { mailer: mailServer.mailer } });
  const admin = await campus.signIn('admin');
  const { invitation } = await admin(saveGrant, {
    grant: { kind: 'outside', login: email, name: 'Dispatch', admin: false, areas: ['shuttles'] },
  });
  const sendSpy = vi.spyOn(mailServer.mailer, 'send');

  /** Returns the code that arrived by SMTP, or undefined if no mail was sent. */
  async function requestCode(address = email) {
    sendSpy.mockClear();
    await campus.guest(requestEmailCode, { email: address });
    const [delivery] = sendSpy.mock.results;
    if (!delivery) return undefined;
    await delivery.value;
    return mailServer.getSignInCodes().at(-1);
  }
  const redeemCode = (code: string | undefined) =>
    campus.http.inject({
      method: 'POST',
      url: '/auth/email/token',
      headers: { origin: campus.url },
      payload: { email, code },
    });
  return { campus, admin, invitation, mailServer, requestCode, redeemCode };
}

test('the invitation arrives with the console’s URL', async () => {
  const { campus, invitation, mailServer } = await inviteEditor('Dispatch@ValleyCoach.example');
  expect(invitation).toBe('sent');
  expect(mailServer.received).toEqual([
    { to: ['dispatch@valleycoach.example'], message: expect.stringContaining(`${campus.url}/console/`) },
  ]);
});

test('the admin is told when the invitation is rejected', async () => {
  expect((await inviteEditor(UNKNOWN_RECIPIENT)).invitation).toBe('failed');
});

test('a code never opens the university account that has the same address', async () => {
  const { campus, admin, requestCode, redeemCode } = await inviteEditor('priya.nair@wrenfield.example');
  const { accessToken, profile } = (await redeemCode(await requestCode())).json();
  expect(profile).toMatchObject({ displayName: 'Dispatch', roles: [], universityId: null });
  expect(profile.id).not.toBe(admin.viewer.userId);

  const grants = await campus.http.inject({
    url: '/me/grants',
    headers: { authorization: `Bearer ${accessToken}` },
  });
  expect(grants.json()).toMatchObject({ admin: false, areas: ['shuttles'] });
});

test('no code is sent to an uninvited address, even an admin’s', async () => {
  const { requestCode } = await inviteEditor();
  expect(await requestCode('priya.nair@wrenfield.example')).toBeUndefined();
});

test('a code redeemed twice concurrently works once', async () => {
  const { requestCode, redeemCode } = await inviteEditor();
  const code = await requestCode();
  const responses = await Promise.all([redeemCode(code), redeemCode(code)]);
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 422]);
});

test('spaces in a typed code are ignored', async () => {
  const { requestCode, redeemCode } = await inviteEditor();
  const code = (await requestCode())!;
  expect((await redeemCode(` ${code.slice(0, 4)} ${code.slice(4)}`)).statusCode).toBe(200);
});

test('a code expires after 10 minutes', async () => {
  const { campus, requestCode, redeemCode } = await inviteEditor();
  const code = await requestCode();
  campus.clock.advance(10 * MINUTE);
  expect((await redeemCode(code)).statusCode).toBe(422);
});

test('a new code invalidates the previous one', async () => {
  const { requestCode, redeemCode } = await inviteEditor();
  const [previous, latest] = [await requestCode(), await requestCode()];
  expect((await redeemCode(previous)).statusCode).toBe(422);
  expect((await redeemCode(latest)).statusCode).toBe(200);
});

test.each([
  [4, 200],
  [5, 422],
])('after %i wrong attempts the correct code gets status %i', async (attemptCount, expectedStatus) => {
  const { requestCode, redeemCode } = await inviteEditor();
  const code = await requestCode();
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  await Promise.all(Array.from({ length: attemptCount }, () => redeemCode(wrongCode)));
  expect((await redeemCode(code)).statusCode).toBe(expectedStatus);
});

test('an address gets at most five codes an hour', async () => {
  const { campus, requestCode } = await inviteEditor();
  for (let count = 0; count < 5; count++) expect(await requestCode()).toBeDefined();
  expect(await requestCode()).toBeUndefined();
  campus.clock.advance(HOUR);
  expect(await requestCode()).toBeDefined();
});

test('removing an outside editor ends their session and voids their unused code', async () => {
  const { campus, admin, requestCode, redeemCode } = await inviteEditor();
  const { accessToken } = (await redeemCode(await requestCode())).json();
  const unusedCode = await requestCode();

  const { items } = await admin(listGrants, {});
  await admin(removeGrant, { id: items.find(({ kind }) => kind === 'outside')!.id });
  expect(await getTokenStatus(campus, accessToken)).toBe(401);
  expect((await redeemCode(unusedCode)).statusCode).toBe(422);
});

import { randomSecret } from '@campus/server/features/accounts/secrets';
import { afterAll, describe, expect, test } from 'vitest';
import { startCampus } from '../../support/campus';

// Requests are injected, so nothing is sent to this URL.
const PUBLIC_URL = 'https://app.wrenfield.example';
const campus = await startCampus({ env: { PUBLIC_URL } });
afterAll(() => campus.close());

async function postWithAppCookie(url: string, payload: object, origin: string | undefined) {
  const { refreshToken } = (await campus.signIn('student')).tokens;
  const cookies = { '__Host-campus-app': refreshToken };
  return campus.http.inject({ method: 'POST', url, payload, cookies, headers: origin ? { origin } : {} });
}

test('a browser gets its refresh token only in an HttpOnly cookie', async () => {
  const response = await postWithAppCookie('/auth/refresh', { cookie: 'app' }, PUBLIC_URL);
  expect(Object.keys(response.json())).toEqual(['accessToken', 'expiresInSeconds', 'profile']);
  expect(response.cookies).toMatchObject([
    { name: '__Host-campus-app', httpOnly: true, secure: true, sameSite: 'Strict' },
  ]);
});

test('the app’s cookie opens no console session', async () => {
  expect((await postWithAppCookie('/auth/refresh', { cookie: 'console' }, PUBLIC_URL)).statusCode).toBe(401);
});

test('sign-out clears the cookie', async () => {
  const response = await postWithAppCookie('/auth/signout', { cookie: 'app' }, PUBLIC_URL);
  expect(response.cookies).toMatchObject([{ value: '', maxAge: 0 }]);
});

describe.each([
  ['/auth/token', { cookie: 'app', code: randomSecret(), verifier: randomSecret() }],
  ['/auth/refresh', { cookie: 'app' }],
  ['/auth/signout', { cookie: 'app' }],
  ['/auth/email/token', { email: 'dispatch@valleycoach.example', code: '12345678' }],
])('%s', (url, payload) => {
  test.each([undefined, 'null', 'https://blog.wrenfield.example', `${PUBLIC_URL}.elsewhere.example`])(
    'refuses the origin %s and leaves the cookie unchanged',
    async (origin) => {
      expect(await postWithAppCookie(url, payload, origin)).toMatchObject({ statusCode: 403, cookies: [] });
    },
  );
});

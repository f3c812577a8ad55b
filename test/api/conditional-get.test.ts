import { updateProfile } from '@campus/core/features/accounts/contract';
import { endSession } from '@campus/core/features/accounts/sign-in-contract';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import type { TestCampus } from '../support/campus';

async function fetchAsStudent(campus: TestCampus, url: string) {
  const student = await campus.signIn('student');
  const { etag } = (await campus.http.inject({ url, headers: student.headers() })).headers;
  const revalidate = (method: 'GET' | 'HEAD' = 'GET') =>
    campus.http.inject({ method, url, headers: { ...student.headers(), 'if-none-match': etag } });
  return { student, revalidate };
}

test.for(['GET', 'HEAD'] as const)(
  '%s of an unchanged personal response is a 304 that no proxy may store',
  async (method, { campus }) => {
    const { revalidate } = await fetchAsStudent(campus, '/me/schedule');
    expect(await revalidate(method)).toMatchObject({
      statusCode: 304,
      body: '',
      headers: { 'cache-control': 'private, no-store' },
    });
  },
);

test('a changed personal response is sent in full', async ({ campus }) => {
  const { student, revalidate } = await fetchAsStudent(campus, '/me');
  await student(updateProfile, { pushEnabled: false });
  expect((await revalidate()).json()).toMatchObject({ pushEnabled: false });
});

test('a matching ETag does not bypass authentication', async ({ campus }) => {
  const { student, revalidate } = await fetchAsStudent(campus, '/me');
  await campus.guest(endSession, student.tokens);
  expect((await revalidate()).statusCode).toBe(401);
});

import { pathOf } from '@campus/core/api/client';
import { MINUTE } from '@campus/core/campus-time';
import {
  deleteAccount,
  downloadMyData,
  getProfile,
  requestMyData,
  updateProfile,
} from '@campus/core/features/accounts/contract';
import { refreshSession } from '@campus/core/features/accounts/sign-in-contract';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../support/api-test';

test('the picked persona is registered, outlasts the next sign-in, and grants nothing', async ({
  campus,
}) => {
  const lecturer = await campus.signIn('lecturer');
  expect(await lecturer(updateProfile, {})).toMatchObject({ persona: 'staff', universityId: 'W2000001' });

  await lecturer(updateProfile, { persona: 'student', pushEnabled: false });
  const again = await campus.signIn('lecturer');
  expect(await again(getProfile, {})).toMatchObject({
    persona: 'student',
    pushEnabled: false,
    roles: ['staff'],
  });
});

test('a ticket downloads its own holder’s data, once and briefly', async ({ campus }) => {
  await campus.signIn('lecturer');
  const editor = await campus.signIn('editor');
  const download = (ticket: { ticket: string }) => campus.http.inject(pathOf(downloadMyData, ticket));

  const ticket = await editor(requestMyData, {});
  const file = await download(ticket);
  expect(file.headers['content-disposition']).toContain('attachment');
  expect(file.headers['cache-control']).toBe('private, no-store');
  expect(file.json()).toMatchObject({
    account: { displayName: 'Sam Whitaker' },
    sessions: [{}],
    consoleAccess: { areas: expect.arrayContaining(['news']) },
  });
  expect(file.body).not.toMatch(/Helen|hash/i);
  expect((await download(ticket)).statusCode).toBe(404);

  const late = await editor(requestMyData, {});
  campus.clock.advance(2 * MINUTE);
  expect((await download(late)).statusCode).toBe(404);
});

test('deleting an account signs it out on every device, and takes its rows with it', async ({ campus }) => {
  const [phone, laptop] = [await campus.signIn('student'), await campus.signIn('student')];
  const lecturer = await campus.signIn('lecturer');
  await phone(deleteAccount, { confirm: 'delete' });

  const refused = { code: 'unauthenticated' };
  await expect(laptop(getProfile, {})).rejects.toMatchObject(refused);
  await expect(campus.guest(refreshSession, laptop.tokens)).rejects.toMatchObject(refused);
  expect(await campus.db.selectFrom('users').select('id').execute()).toEqual([
    { id: lecturer.viewer.userId },
  ]);

  const { rows: blocking } = await sql`
    select conname from pg_constraint where confrelid = 'users'::regclass and confdeltype not in ('c', 'n')
  `.execute(campus.db);
  expect(blocking).toEqual([]);
});

import { downloadMyData, requestMyData } from '@campus/core/features/accounts/contract';
import { redeemSignInCode, refreshSession } from '@campus/core/features/accounts/sign-in-contract';
import { getBilling } from '@campus/core/features/billing/contract';
import { findStudent } from '@campus/core/features/check-in/desk-contract';
import { sql } from 'kysely';
import pino from 'pino';
import { expect, vi } from 'vitest';
import { sampleAccounts } from '../../../dev/sample-campus/accounts';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';
import { newSignIn, queryOf, visitSignOn } from '../../support/sign-on-visit';
import { markers, seedPersonalRecords } from './personal-records';

const { subject, name, email, universityId } = sampleAccounts.student;

/** Captures the server's serialized log lines at the most verbose level. */
function captureLogLines({ http: { log } }: TestCampus) {
  const lines: string[] = [];
  log.level = 'debug';
  const stream: pino.DestinationStream = Reflect.get(log, pino.symbols.streamSym);
  vi.spyOn(stream, 'write').mockImplementation((line) => void lines.push(line));
  return lines;
}

test('the log holds no code or token from a sign-in', async ({ campus }) => {
  const lines = captureLogLines(campus);
  const { path, state, verifier } = newSignIn(`${campus.url}/app/`);
  const { code = '' } = queryOf(await visitSignOn(campus.url + path, { account: subject }));
  const tokens = await campus.guest(redeemSignInCode, { code, verifier });
  await campus.guest(refreshSession, tokens);

  await expect.poll(() => lines.join('')).toContain('/auth/refresh');
  for (const secret of [state, verifier, code, tokens.accessToken, tokens.refreshToken])
    expect(lines.join('')).not.toContain(secret);
});

test('the log holds no personal record, search term or private link', async ({ campus }) => {
  const lines = captureLogLines(campus);
  const { student, calendarUrl } = await seedPersonalRecords(campus);
  await student(getBilling, {});
  const { ticket } = await student(requestMyData, {});
  await campus.guest(downloadMyData, { ticket });
  const calendarPath = new URL(calendarUrl).pathname;
  await campus.http.inject(calendarPath);
  await (
    await campus.signIn('editor')
  )(findStudent, { idOrEmail: universityId });

  await expect.poll(() => lines.join('')).toContain(findStudent.path);
  for (const value of [name, email, universityId, ticket, calendarPath, ...Object.values(markers)])
    expect(lines.join('')).not.toContain(value);
});

test('a logged database error omits the row that caused it', async ({ campus }) => {
  const lines = captureLogLines(campus);
  await sql`insert into users (email) values (${email})`
    .execute(campus.db)
    .catch((err) => campus.context.log.error({ err }));
  expect(lines).toEqual([expect.stringContaining('violates not-null constraint')]);
  expect(lines[0]).not.toContain(email);
});

test('text from sign-on cannot forge a log line', async ({ campus }) => {
  const redirect = await campus.http.inject(newSignIn(`${campus.url}/app/`).path);
  const { state = '' } = queryOf(redirect.headers.location);
  const lines = captureLogLines(campus);
  await campus.http.inject({ url: '/auth/oidc/callback', query: { state, error: 'x"}\n{"msg":"forged"}' } });

  const entries = lines
    .join('')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries.flatMap(({ msg }) => msg ?? [])).toEqual(['a sign-in failed']);
});

test('a sign-in without a known role logs the setting to check', async ({ campus }) => {
  const lines = captureLogLines(campus);
  const account = { name: 'Lee', universityId: 'W9', affiliations: 'undergraduate' };
  await visitSignOn(campus.url + newSignIn(`${campus.url}/app/`).path, account);
  expect(lines.join('')).toContain('check SIGN_ON_ROLES_CLAIM');
});

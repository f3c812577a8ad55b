import { pathOf } from '@campus/core/api/client';
import { DAY, MINUTE } from '@campus/core/campus-time';
import { deleteAccount, downloadMyData, requestMyData } from '@campus/core/features/accounts/contract';
import { endSession } from '@campus/core/features/accounts/sign-in-contract';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { sampleAccounts } from '../../../dev/sample-campus/accounts';
import { getTokenStatus } from '../../support/access-token';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';
import { markers, seedPersonalRecords } from './personal-records';

/** For each table with personal rows, text that shows that the download covers it. */
const expectedInDownload = {
  users: sampleAccounts.student.email,
  sessions: '"lastRenewedAt"',
  grants: '"consoleAccess"',
  grant_changes: '"consoleAccessChanges"',
  enrollments: markers.enrollment,
  personal_announcements: markers.announcement,
  reminders: markers.reminder,
  calendar_links: '"calendarLinks":[{',
  check_ins: markers.latitude,
  check_in_corrections: 'Flat battery',
  prize_collections: 'Scarf',
};
/** Hashes of one-time codes, which are erased within hours. */
const credentialTables = ['sign_in_codes', 'email_codes', 'data_tickets'];

/** Excludes the table of the stand-in learning and billing systems. */
async function findTablesWithColumn(campus: TestCampus, columnPattern: string) {
  const { rows } = await sql<{ name: string }>`
    select distinct table_name as name from information_schema.columns
    where table_schema = 'public' and table_name <> 'sample_records' and column_name ~ ${columnPattern}
  `.execute(campus.db);
  return rows.map(({ name }) => name);
}

async function findTablesContaining(campus: TestCampus, values: string[]) {
  const matches = [];
  for (const table of await findTablesWithColumn(campus, '.')) {
    const contents = JSON.stringify((await sql`select * from ${sql.table(table)}`.execute(campus.db)).rows);
    if (values.some((value) => contents.includes(value))) matches.push(table);
  }
  return matches;
}

const downloadData = (campus: TestCampus, ticket: { ticket: string }) =>
  campus.http.inject(pathOf(downloadMyData, ticket));

test('these tests cover every table that identifies a person', async ({ campus }) => {
  const tables = await findTablesWithColumn(campus, '^(user_id|university_id|session_id|email|login)$');
  expect(new Set(tables)).toEqual(new Set([...Object.keys(expectedInDownload), ...credentialTables]));
});

describe('the data download', () => {
  test('covers every personal table', async ({ campus }) => {
    const { student } = await seedPersonalRecords(campus);
    const contents = JSON.stringify((await downloadData(campus, await student(requestMyData, {}))).json());
    for (const [table, expected] of Object.entries(expectedInDownload))
      expect(contents, table).toContain(expected);
  });

  test('holds nothing of another user’s', async ({ campus }) => {
    await seedPersonalRecords(campus);
    const otherStudent = await campus.signIn('studentEmployee');
    const { body } = await downloadData(campus, await otherStudent(requestMyData, {}));
    expect(body).toContain('Diego Ramos');
    for (const marker of ['Maya', 'Flat battery', 'Scarf', ...Object.values(markers)])
      expect(body).not.toContain(marker);
  });

  test('can be requested again by a download manager', async ({ campus }) => {
    const ticket = await (await campus.signIn('student'))(requestMyData, {});
    await downloadData(campus, ticket);
    expect((await downloadData(campus, ticket)).statusCode).toBe(200);
  });

  test('expires after two minutes', async ({ campus }) => {
    const ticket = await (await campus.signIn('student'))(requestMyData, {});
    campus.clock.advance(2 * MINUTE);
    expect((await downloadData(campus, ticket)).statusCode).toBe(404);
  });

  test('is revoked by sign-out', async ({ campus }) => {
    const student = await campus.signIn('student');
    const ticket = await student(requestMyData, {});
    await campus.guest(endSession, student.tokens);
    expect((await downloadData(campus, ticket)).statusCode).toBe(404);
  });
});

describe('deleting an account', () => {
  test('leaves the student only in the registrar’s enrollments', async ({ campus }) => {
    const { student } = await seedPersonalRecords(campus);
    await student(deleteAccount, { confirm: 'delete' });
    const { universityId, name, email } = sampleAccounts.student;
    expect(await findTablesContaining(campus, [student.viewer.userId, universityId, name, email])).toEqual([
      'enrollments',
    ]);
  });

  test('leaves other users’ rows', async ({ campus }) => {
    const { student } = await seedPersonalRecords(campus);
    const identifiers = [student.viewer.userId, sampleAccounts.student.universityId];
    const expected = await findTablesContaining(campus, identifiers);
    await (
      await campus.signIn('studentEmployee')
    )(deleteAccount, { confirm: 'delete' });
    expect(await findTablesContaining(campus, identifiers)).toEqual(expected);
  });

  test('signs it out on every device', async ({ campus }) => {
    const [phone, laptop] = [await campus.signIn('student'), await campus.signIn('student')];
    await phone(deleteAccount, { confirm: 'delete' });
    expect(await getTokenStatus(campus, laptop.tokens.accessToken)).toBe(401);
  });
});

test('an account is erased two years after its last sign-in', async ({ campus }) => {
  await campus.signIn('student');
  await campus.signIn('lecturer');
  campus.clock.advance(DAY);
  await campus.signIn('lecturer');
  campus.clock.advance(729 * DAY);

  await campus.runJob('erase_inactive_accounts');
  expect(await campus.db.selectFrom('users').select('displayName').execute()).toEqual([
    { displayName: 'Helen Zhao' },
  ]);
});

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { isoInstant } from '@campus/core/campus-time';
import { editingEndpoints } from '@campus/core/features/editing/contract';
import { type GrantFields, listGrants, removeGrant, saveGrant } from '@campus/core/features/grants/contract';
import { newsContent } from '@campus/core/features/news/content';
import { editorEmails } from '@campus/server/features/grants/editors';
import { expect } from 'vitest';
import { sampleAccounts } from '../../../dev/sample-campus/accounts';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';

const newsGrant: GrantFields = {
  kind: 'university',
  login: 'W2000001',
  name: 'Helen Zhao',
  admin: false,
  areas: ['news'],
};
const outsideGrant: GrantFields = { ...newsGrant, kind: 'outside', login: 'writer@agency.example' };
const listNews = editingEndpoints(newsContent).list;
const forbidden = { code: 'forbidden' };

/** Grants the news area to the lecturer, who is already signed in. */
async function grantNewsArea(campus: TestCampus) {
  const [admin, lecturer] = [await campus.signIn('admin'), await campus.signIn('lecturer')];
  await admin(saveGrant, { grant: newsGrant });
  const { items } = await admin(listGrants, {});
  return { admin, lecturer, grantId: items.find(({ login }) => login === newsGrant.login)!.id };
}

test('a grant applies to an existing session', async ({ campus }) => {
  const { lecturer } = await grantNewsArea(campus);
  expect(await lecturer(listNews, {})).toMatchObject({ total: 0 });
});

test('a removal applies to the next request', async ({ campus }) => {
  const { admin, lecturer, grantId } = await grantNewsArea(campus);
  await lecturer(listNews, {});
  await admin(removeGrant, { id: grantId });
  await expect(lecturer(listNews, {})).rejects.toMatchObject(forbidden);
});

test('each change records its author and time', async ({ campus }) => {
  const { admin, grantId } = await grantNewsArea(campus);
  await admin(removeGrant, { id: grantId });
  const audit = {
    login: newsGrant.login,
    updatedBy: 'Priya Nair',
    updatedAt: isoInstant(campus.clock.now()),
  };
  expect((await admin(listGrants, {})).changes.slice(0, 2)).toMatchObject([
    { ...audit, areas: [] },
    { ...audit, areas: ['news'] },
  ]);
});

test('a grant is inactive once its holder is neither student nor staff', async ({ campus }) => {
  await grantNewsArea(campus);
  const alum = await campus.signIn({ ...sampleAccounts.lecturer, affiliations: ['alum'] });
  await expect(alum(listNews, {})).rejects.toMatchObject(forbidden);
});

test('mail about an area goes to its editors, or to the admins where it has none', async ({ campus }) => {
  await grantNewsArea(campus);
  expect(await editorEmails(campus.db, 'news')).toEqual([sampleAccounts.lecturer.email]);
  expect(await editorEmails(campus.db, 'events')).toEqual([sampleAccounts.admin.email]);
});

test('a change based on a stale grant is a conflict', async ({ campus }) => {
  const { admin, grantId } = await grantNewsArea(campus);
  await admin(saveGrant, { grant: { ...newsGrant, areas: ['events'] }, replaces: grantId });
  await expect(admin(saveGrant, { grant: newsGrant, replaces: grantId })).rejects.toMatchObject({
    code: 'conflict',
  });
  expect((await admin(listGrants, {})).items[0]).toMatchObject({ areas: ['events'] });
});

test('an editor cannot be added twice', async ({ campus }) => {
  const { admin } = await grantNewsArea(campus);
  await expect(admin(saveGrant, { grant: newsGrant })).rejects.toThrow('Helen Zhao already has access');
});

test('the last admin cannot be removed', async ({ campus }) => {
  const admin = await campus.signIn('admin');
  const { items } = await admin(listGrants, {});
  await expect(admin(removeGrant, { id: items[0]!.id })).rejects.toThrow('Priya Nair is the only admin');
});

test('an outside editor cannot be an admin', async ({ campus }) => {
  const admin = await campus.signIn('admin');
  await expect(admin(saveGrant, { grant: { ...outsideGrant, admin: true } })).rejects.toThrow(
    'university account',
  );
});

test('an outside editor cannot be invited without mail', async ({ campus }) => {
  const admin = await campus.signIn('admin');
  await expect(admin(saveGrant, { grant: outsideGrant })).rejects.toThrow('mail is not set up');
});

test('the grant command creates the first admin before their first sign-in', async ({ campus }) => {
  const { DATABASE_URL, CAMPUS_DIR } = campus.context.settings;
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '-s', 'campus', '--', 'grant', 'W2000001', 'admin'],
    {
      env: { ...process.env, DATABASE_URL, CAMPUS_DIR },
    },
  );
  expect(stdout).toContain('W2000001 is now an admin.');

  const lecturer = await campus.signIn('lecturer');
  expect((await lecturer(listGrants, {})).items).toMatchObject([{ admin: true, updatedBy: 'Command line' }]);
});

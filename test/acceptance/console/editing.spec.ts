import { DAY } from '@campus/core/campus-time';
import { editingEndpoints } from '@campus/core/features/editing/contract';
import { newsContent } from '@campus/core/features/news/content';
import { listNews } from '@campus/core/features/news/contract';
import sharp from 'sharp';
import { button } from '../../support/app';
import { MONDAY_MORNING, type TestCampus } from '../../support/campus';
import { expect, openConsole, saveWith, signInToConsole, test } from '../../support/console';

const endpoints = editingEndpoints(newsContent);

const createFields = (title: string) => newsContent.fields.parse({ title, publishedAt: MONDAY_MORNING });
const publishArticle = (campus: TestCampus, title: string) =>
  campus.publish(newsContent, createFields(title));
const listPublicArticles = async (campus: TestCampus) => (await campus.guest(listNews, {})).items;

test('rich text and a described picture reach the API', async ({ page, campus }) => {
  const buffer = await sharp({ create: { width: 30, height: 20, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await openConsole(page, 'editor', '/news/create');
  await page.getByLabel('Title').fill('New comet found');
  await button(page, 'Bold').click();
  await page.getByRole('textbox', { name: 'Text' }).pressSequentially('Look up');
  await page
    .getByRole('group', { name: 'Picture' })
    .locator('[type=file]')
    .setInputFiles({ name: 'comet.png', mimeType: 'image/png', buffer });
  await page.getByLabel('Describe the picture').fill('A comet');
  await saveWith(page, 'Publish');

  expect(await listPublicArticles(campus)).toMatchObject([
    {
      body: [{ spans: [{ text: 'Look up', bold: true }] }],
      imageUrl: expect.stringMatching(/^\/media\//),
      imageAlt: 'A comet',
    },
  ]);
});

test('the second of two editors is told, and keeps their text', async ({ page, campus }) => {
  const id = await publishArticle(campus, 'Original');
  await openConsole(page, 'editor', `/news/${id}`);
  await page.getByLabel('Summary').fill("Sam's summary");
  const admin = await campus.signIn('admin');
  await admin(endpoints.save, { id, version: 1, draft: false, fields: createFields("Priya's title") });

  await button(page, 'Save').click();
  await expect(page.getByText('Priya Nair saved a newer version')).toBeVisible();
  await saveWith(page, 'Save');
  expect(await listPublicArticles(campus)).toMatchObject([
    { title: "Priya's title", summary: "Sam's summary" },
  ]);
});

test('unsaved text survives an expired sign-in', async ({ page, campus }) => {
  await openConsole(page, 'editor', '/news/create');
  await page.getByLabel('Title').fill('Half written');
  await page.getByRole('textbox', { name: 'Text' }).fill('The first paragraph');
  campus.clock.advance(365 * DAY);

  await button(page, 'Publish').click();
  await expect(page.getByText('Your sign-in has expired')).toBeVisible();
  await signInToConsole(page, 'editor');
  await expect(page.getByLabel('Title')).toHaveValue('Half written');
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveText('The first paragraph');
});

test('text typed while a save is in flight is kept', async ({ page, campus }) => {
  const id = await publishArticle(campus, 'Original');
  await openConsole(page, 'editor', `/news/${id}`);
  await page.getByLabel('Title').fill('Revised');
  await page.route(`**/editing/news/${id}`, async (route) => {
    if (route.request().method() === 'PUT') await page.getByLabel('Summary').fill('Typed during the save');
    await route.fallback();
  });

  await saveWith(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Revised' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Summary' })).toHaveValue('Typed during the save');
});

test('a record deleted in bulk is restored from its history', async ({ page, campus }) => {
  await publishArticle(campus, 'Comet found');
  await publishArticle(campus, 'Comet named');
  await publishArticle(campus, 'Library hours');
  await openConsole(page, 'editor', '/news');
  await page.getByRole('textbox', { name: 'Search' }).fill('comet');
  await expect(page.getByText('2 in all')).toBeVisible();
  await page.getByLabel('Select all on this page').check();
  await button(page, 'Delete').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();

  await button(page, 'Deleted').click();
  await page.getByRole('link', { name: 'Comet found' }).click();
  await button(page, 'History').click();
  await button(page, 'Restore version 1').click();
  await expect(page.getByText('That version is restored.')).toBeVisible();
  expect((await listPublicArticles(campus)).map(({ title }) => title).sort()).toEqual([
    'Comet found',
    'Library hours',
  ]);
});

test.describe('for an editor in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a typed time is campus time', async ({ page, campus }) => {
    await openConsole(page, 'editor', '/news/create');
    await page.getByLabel('Title').fill('Embargoed');
    await page.getByLabel('Show from').fill('2027-03-15T09:00');
    await saveWith(page, 'Schedule');

    const editor = await campus.signIn('editor');
    expect((await editor(endpoints.list, {})).items).toMatchObject([
      { status: 'scheduled', publishAt: '2027-03-15T13:00:00.000Z' },
    ]);
  });
});

test('unsaved text survives deleting its record', async ({ page, campus }) => {
  const articlePath = `/news/${await publishArticle(campus, 'Library hours')}`;
  await openConsole(page, 'editor', articlePath);
  await page.getByRole('textbox', { name: 'Title' }).fill('Longer library hours');
  await button(page, 'Delete').click();
  await expect(page).toHaveURL(/\/console\/news$/);

  await page.goBack();
  await button(page, 'Bring back').click();
  await expect(button(page, 'Delete')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Longer library hours');
});

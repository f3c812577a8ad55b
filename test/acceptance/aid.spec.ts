import type { Page } from '@playwright/test';
import { seedAid } from '../../dev/sample-campus/aid/seed';
import { button, openAsGuest, readStore, refresh } from '../support/app';
import { expect, test } from '../support/browser-test';

const getEstimate = (page: Page) => page.getByRole('status', { name: 'Your estimate' });

async function answerQuestions(page: Page) {
  for (const name of ['In-state', 'On campus', '$48,001 – $75,000'])
    await page.getByRole('radio', { name }).click();
}

test.beforeEach(({ campus }) => seedAid(campus.context));

test('aidEstimator off: neither More nor a link leads to the estimator', async ({ page }) => {
  await openAsGuest(page, '/more');
  await expect(button(page, 'Calendars')).toBeVisible();
  await expect(button(page, 'Financial aid estimator')).toHaveCount(0);
  await page.goto('/app/aid');
  await expect(page.getByText("This isn't available")).toBeVisible();
});

test('aidEstimator on: a guest gets an estimate offline, and the answers are neither sent nor stored', async ({
  campus,
  context,
  page,
}) => {
  await campus.setFlag('aidEstimator', true);
  await openAsGuest(page, '/more');
  await button(page, 'Financial aid estimator').click();
  await expect(page.getByText('For 2027–28.')).toBeVisible();
  await expect(page.getByText('It is not an offer of aid.')).toBeVisible();

  await context.setOffline(true);
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
  await answerQuestions(page);

  // 12,400 + 15,200 + 1,100 + 2,600 in costs, less a grant of 15,600.
  await expect(getEstimate(page)).toContainText('You pay $15,700');
  await expect(page.getByRole('img', { name: 'Grant aid covers 50% of the cost' })).toBeVisible();
  const preferences = (await readStore(page, 'shared'))
    .split('\n')
    .filter((entry) => !entry.startsWith('reply.'));
  expect([page.url(), ...requests, ...preferences].join()).not.toContain('In-state');
});

test('aidEstimator turned off again: the open estimator closes at the next refresh', async ({
  campus,
  page,
}) => {
  await campus.setFlag('aidEstimator', true);
  await openAsGuest(page, '/aid');
  await answerQuestions(page);
  await campus.setFlag('aidEstimator', false);
  await refresh(page);
  await expect(page.getByText("This isn't available")).toBeVisible();
  await expect(getEstimate(page)).toHaveCount(0);
});

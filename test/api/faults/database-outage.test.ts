import { MINUTE } from '@campus/core/campus-time';
import { getMyPoints } from '@campus/core/features/check-in/contract';
import { listHeadlines } from '@campus/core/features/news/contract';
import { expect, test, vi } from 'vitest';
import { publishArticle } from '../../scenarios/home';
import { campusWith } from '../../support/api-test';
import { startDatabaseProxy } from './database-proxy';

/** `campus` reaches the database through `proxy`, and `otherInstance` directly. */
async function startProxiedCampus() {
  const otherInstance = await campusWith({});
  await publishArticle(otherInstance, 'Before the outage');
  const proxy = await startDatabaseProxy(otherInstance.context.settings.DATABASE_URL);
  const campus = await campusWith({ env: { DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' } });
  const getHeadlines = async () => (await campus.guest(listHeadlines, {})).items.map(({ title }) => title);
  await getHeadlines();
  return { campus, otherInstance, proxy, getHeadlines };
}

test('cached public content is served while the database is down', async () => {
  const { campus, proxy, getHeadlines } = await startProxiedCampus();
  proxy.dropConnections();
  campus.clock.advance(5 * MINUTE);
  expect(await getHeadlines()).toEqual(['Before the outage']);
});

test('cached public content is served while the database hangs', async () => {
  const { campus, proxy, getHeadlines } = await startProxiedCampus();
  proxy.stallResponses();
  campus.clock.advance(5 * MINUTE);
  const startTimeout = vi.spyOn(campus.clock, 'timeout');
  const headlines = getHeadlines();
  await expect.poll(() => startTimeout).toHaveBeenCalled();
  campus.clock.advance(5000);

  expect(await headlines).toEqual(['Before the outage']);
  proxy.restoreService();
});

test('content published during an outage is served after it', async () => {
  const { otherInstance, proxy, getHeadlines } = await startProxiedCampus();
  proxy.dropConnections();
  await publishArticle(otherInstance, 'During the outage');
  proxy.restoreService();
  await expect.poll(getHeadlines).toContain('During the outage');
});

test('a personal request gets 503 during an outage, and succeeds after it', async () => {
  const { campus, proxy } = await startProxiedCampus();
  const student = await campus.signIn('student');
  proxy.dropConnections();
  await expect(student(getMyPoints, {})).rejects.toMatchObject({ code: 'unavailable' });
  proxy.restoreService();
  expect(await student(getMyPoints, {})).toMatchObject({ total: 0 });
});

test('/healthz answers 503 during an outage', async () => {
  const { campus, proxy } = await startProxiedCampus();
  proxy.dropConnections();
  expect((await fetch(`${campus.url}/healthz`)).status).toBe(503);
});

import { previewFeed } from '@campus/core/features/feeds/contract';
import { expect, test } from 'vitest';
import { startFeedCampus, startFeedSite } from './feed-site';

async function previewUrl(url: string, allowedHosts: string) {
  const { editor } = await startFeedCampus(allowedHosts);
  return editor(previewFeed, { kind: 'events', name: 'Calendar', url });
}

const startRedirect = (location: string) =>
  startFeedSite((_request, response) => response.writeHead(302, { location }).end());

test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'the loopback site, addressed as %s, is refused without a request',
  async (host) => {
    const site = await startFeedSite();
    const { refusal } = await previewUrl(site.url.replace('127.0.0.1', host), '');
    expect(refusal).toContain('private network');
    expect(site.requests).toEqual([]);
  },
);

test('a redirect from an allowed host to another private host is refused', async () => {
  const target = await startFeedSite();
  const redirect = await startRedirect(target.url.replace('127.0.0.1', 'localhost'));
  expect((await previewUrl(redirect.url, '127.0.0.1')).refusal).toContain(
    'localhost is on a private network',
  );
  expect(target.requests).toEqual([]);
});

test('a redirect within the allowed hosts is followed', async () => {
  const redirect = await startRedirect((await startFeedSite()).url);
  expect((await previewUrl(redirect.url, '127.0.0.1')).changes?.added.examples).toEqual(['Concert']);
});

test('an address with a password is refused without echoing it', async () => {
  const site = await startFeedSite();
  const { refusal } = await previewUrl(site.url.replace('//', '//user:secret@'), '127.0.0.1');
  expect(refusal).toBe('Use an address with no user name or password in it.');
});

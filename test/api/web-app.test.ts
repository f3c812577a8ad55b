import { tmpdir } from 'node:os';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test } from '../support/api-test';

test('the root redirects to the app', async ({ campus }) => {
  expect((await campus.http.inject('/')).headers.location).toBe('/app/');
});

test("the manifest carries the campus's name and colour", async ({ campus }) => {
  expect((await campus.http.inject('/manifest.webmanifest')).json()).toMatchObject({
    name: 'Wrenfield University',
    short_name: 'Wrenfield',
    theme_color: '#1A56B0',
    start_url: '/app/',
  });
});

test('each icon in the manifest has its declared size', async ({ campus }) => {
  const { icons } = (await campus.http.inject('/manifest.webmanifest')).json();
  expect(icons).toHaveLength(2);
  for (const { src, sizes } of icons) {
    const { width, height } = await sharp((await campus.http.inject(src)).rawPayload).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test('a campus with no icon.png gets an icon in its brand colour', async ({ campus }) => {
  campus.context.campus.directory = `${tmpdir()}/no-such-campus`;
  const pixels = await sharp((await campus.http.inject('/icons/192.png')).rawPayload)
    .raw()
    .toBuffer();
  expect(pixels.toString('hex', 0, 3)).toBe('1a56b0');
});

test('an icon size that is not listed is refused', async ({ campus }) => {
  expect((await campus.http.inject('/icons/99999.png')).statusCode).toBe(400);
});

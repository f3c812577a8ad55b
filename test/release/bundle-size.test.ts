import { readFileSync, statSync } from 'node:fs';
import { expect, test } from 'vitest';

const MAX_BROTLI_BYTES = 250_000;

test('the first screen loads at most 250 kB of brotli JavaScript', () => {
  // Vite lists the entry and all of its static imports in index.html.
  const html = readFileSync('app/dist/index.html', 'utf8');
  const scriptPaths = [...html.matchAll(/"\/app\/([^"]+\.js)"/g)].map(([, path]) => `app/dist/${path}`);
  const byteCount = scriptPaths.reduce((sum, path) => sum + statSync(`${path}.br`).size, 0);

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_BROTLI_BYTES);
});

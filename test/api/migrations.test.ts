import { migrate } from '@campus/server/db/migrate';
import { features } from '@campus/server/features/index';
import { expect, vi } from 'vitest';
import { test } from '../support/api-test';

test('a new migration that sorts before the applied ones runs once', async ({ campus }) => {
  const up = vi.fn(async () => {});
  const upgradedFeatures = [...features, { migrations: { '0000-added-later': { up } } }];
  await migrate(campus.context, upgradedFeatures);
  await migrate(campus.context, upgradedFeatures);
  expect(up).toHaveBeenCalledOnce();
});

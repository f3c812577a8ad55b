import { findRoute } from '@campus/core/features/map/walking-route';
import { readBaseMap } from '@campus/server/features/map/map-file';
import { expect, test } from 'vitest';
import { sampleBuildings } from '../../../dev/sample-campus/buildings/list';

test('every sample building has a step-free route from the first', async () => {
  const map = (await readBaseMap('dev/sample-campus/campus-directory'))!;
  const unreachable = sampleBuildings.filter(
    (building) => typeof findRoute(map, sampleBuildings[0]!, building, { avoidSteps: true }) === 'string',
  );
  expect(unreachable).toEqual([]);
});

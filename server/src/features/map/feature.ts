import { emptyBaseMap, getBaseMap } from '@campus/core/features/map/contract';
import type { Feature } from '../../feature';
import { heldRoute } from '../../http/held-route';
import { addMapCommand } from './map-command';
import { readBaseMap } from './map-file';

export const map: Feature = {
  commands: addMapCommand,
  routes: (context) => [
    heldRoute(
      context,
      getBaseMap,
      [],
      async () => (await readBaseMap(context.campus.directory)) ?? emptyBaseMap,
    ),
  ],
};

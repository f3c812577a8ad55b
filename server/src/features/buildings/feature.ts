import { addDays, dateAt } from '@campus/core/campus-time';
import { buildingContent } from '@campus/core/features/buildings/content';
import { listBuildings } from '@campus/core/features/buildings/contract';
import { sql } from 'kysely';
import { liveRecords } from '../../content/content-table';
import type { Feature } from '../../feature';
import { heldRoute } from '../../http/held-route';
import { buildingImport } from './import-buildings';
import { buildingKey } from './read-building-table';
import { migrations } from './tables';

export const buildings: Feature = {
  migrations,
  content: [{ type: buildingContent, keyOf: buildingKey }],
  importKinds: [buildingImport],
  routes: (context) => [
    heldRoute(context, listBuildings, ['buildings'], async (_input, now) => {
      // Yesterday's closure still cancels hours that would have run past midnight.
      const yesterday = addDays(dateAt(context.campus.zone, now), -1);
      const records = await liveRecords(context.db, 'buildings', now, {
        orderBy: sql`lower(fields ->> 'name')`,
      });
      return {
        items: records.map((record) => ({
          ...record,
          closures: record.closures.filter(({ to }) => to >= yesterday),
        })),
      };
    }),
  ],
};

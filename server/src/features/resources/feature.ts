import { type ResourceFields, resourceContent } from '@campus/core/features/resources/content';
import { getResources } from '@campus/core/features/resources/contract';
import { sql } from 'kysely';
import { type ContentTable, createContentTable, liveRecords } from '../../content/content-table';
import type { Feature } from '../../feature';
import { heldRoute } from '../../http/held-route';
import { resourceKey, resourcesImport } from './import-kind';

const MOST_LINKS = 1000;

declare module '../../db/database' {
  interface Tables {
    resources: ContentTable<ResourceFields>;
  }
}

export const resources: Feature = {
  migrations: { '0530-resources': { up: (db) => createContentTable(db, 'resources') } },
  content: [{ type: resourceContent, keyOf: resourceKey }],
  importKinds: [resourcesImport],
  routes: (context) => [
    heldRoute(context, getResources, ['resources', 'flags'], async (_input, now) => ({
      items: await liveRecords(context.db, 'resources', now, {
        where: sql`${(await context.flags()).alumniPersona} or fields -> 'audiences' <> '["alumni"]'`,
        orderBy: sql`lower(fields ->> 'group'), fields ->> 'group', lower(fields ->> 'title')`,
        limit: MOST_LINKS,
      }),
    })),
  ],
};

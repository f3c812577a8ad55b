import { type ResourceFields, resourceContent } from '@campus/core/features/resources/content';
import { getResources, type ResourceLink } from '@campus/core/features/resources/contract';
import { searchText } from '@campus/core/search-text';
import { sql } from 'kysely';
import { hasAudience } from '../../content/audience';
import { type ContentTable, createContentTable, liveRecords } from '../../content/content-table';
import type { Feature } from '../../feature';
import { heldRoute } from '../../http/held-route';
import { resourceKey, resourcesImport } from './import-kind';

const MAX_LINKS = 1000;

declare module '../../db/database' {
  interface Tables {
    resources: ContentTable<ResourceFields>;
  }
}

/** Groups that differ only in case, accents or punctuation take their first link's spelling. */
function unifyGroupNames(links: ResourceLink[]): ResourceLink[] {
  const groupNames = new Map(links.toReversed().map(({ group }) => [searchText(group), group]));
  return links.map((link) => ({ ...link, group: groupNames.get(searchText(link.group)) ?? link.group }));
}

export const resources: Feature = {
  migrations: { '0530-resources': { up: (db) => createContentTable(db, 'resources') } },
  content: [{ type: resourceContent, keyOf: resourceKey }],
  importKinds: [resourcesImport],
  routes: (context) => [
    heldRoute(context, getResources, ['resources', 'flags'], async (_input, now) => {
      const links = await liveRecords(context.db, 'resources', now, {
        where: hasAudience(await context.flags()),
        orderBy: sql`search_text(fields ->> 'group'), search_text(fields ->> 'title')`,
        limit: MAX_LINKS,
      });
      return { items: unifyGroupNames(links) };
    }),
  ],
};

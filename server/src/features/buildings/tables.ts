import type { BuildingFields } from '@campus/core/features/buildings/content';
import { type Kysely, type Migration, sql } from 'kysely';
import { type ContentTable, createContentTable } from '../../content/content-table';

declare module '../../db/database' {
  interface Tables {
    buildings: ContentTable<BuildingFields>;
    /** Import keys that refer to a building whose id derives from another key. */
    buildingLinks: { key: string; buildingId: string };
  }
}

async function createBuildingLinks(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table building_links (key text primary key, building_id text collate "C" not null references buildings)
  `.execute(db);
}

export const migrations: Record<string, Migration> = {
  '0200-buildings': { up: (db) => createContentTable(db, 'buildings') },
  '0201-building-links': { up: createBuildingLinks },
};

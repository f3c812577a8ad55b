import type { BuildingFields } from '@campus/core/features/buildings/content';
import type { Migration } from 'kysely';
import { type ContentTable, createContentTable } from '../../content/content-table';

declare module '../../db/database' {
  interface Tables {
    buildings: ContentTable<BuildingFields>;
  }
}

export const migrations: Record<string, Migration> = {
  '0200-buildings': { up: (db) => createContentTable(db, 'buildings') },
};

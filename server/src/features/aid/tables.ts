import type { StoredAidFigures } from '@campus/core/features/aid/content';
import type { AidYear } from '@campus/core/features/aid/contract';
import type { Kysely } from 'kysely';
import { type ContentTable, createContentTable } from '../../content/content-table';

declare module '../../db/database' {
  interface Tables {
    aidYears: ContentTable<AidYear>;
    aidFigures: ContentTable<StoredAidFigures>;
  }
}

export async function createAidTables(db: Kysely<unknown>): Promise<void> {
  await createContentTable(db, 'aidYears');
  await createContentTable(db, 'aidFigures');
}

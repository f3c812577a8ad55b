import type { PrizeFields, SeasonFields } from '@campus/core/features/rewards/content';
import { type Kysely, sql } from 'kysely';
import { type ContentTable, createContentTable } from '../../content/content-table';

declare module '../../db/database' {
  interface Tables {
    seasons: ContentTable<SeasonFields>;
    prizes: ContentTable<PrizeFields>;
    prizeCollections: { userId: string; prizeId: string; collectedAt: Date; handedOutBy: string };
  }
}

export async function createRewards(db: Kysely<unknown>): Promise<void> {
  await createContentTable(db, 'seasons');
  await createContentTable(db, 'prizes');
  await sql`
    create table prize_collections (
      user_id uuid references users on delete cascade, prize_id text collate "C" references prizes,
      collected_at timestamptz not null, handed_out_by text not null,
      primary key (user_id, prize_id)
    )
  `.execute(db);
}

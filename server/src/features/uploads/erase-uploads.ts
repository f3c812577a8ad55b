import { DAY } from '@campus/core/campus-time';
import { sql } from 'kysely';
import type { Context } from '../../context';

const RETENTION_MS = DAY;

/** Files, reports and samples may name students. Only each kind's last column mapping outlives `RETENTION_MS`. */
export async function eraseExpiredUploads({ db, clock }: Context): Promise<void> {
  const isExpired = sql`updated_at < ${new Date(clock.now() - RETENTION_MS)}`;
  await sql`
    delete from uploads where ${isExpired} and id not in (
      select distinct on (kind) id from uploads where applied_by is not null order by kind, updated_at desc
    )
  `.execute(db);
  await sql`
    update uploads set report = null, "table" = "table" || '{"headers": []}' where ${isExpired}
  `.execute(db);
}

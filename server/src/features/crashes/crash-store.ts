import { hash } from 'node:crypto';
import { DAY } from '@campus/core/campus-time';
import type { CrashReport } from '@campus/core/features/crashes/contract';
import type { Store } from '../../context';
import type { CrashesTable } from './table';

export const MAX_STORED_CRASHES = 500;
const RETENTION_PERIOD = 30 * DAY;

/** Anyone can send a report, so the least recent rows beyond `MAX_STORED_CRASHES` are evicted. */
async function evictExcessCrashes({ db }: Store): Promise<void> {
  const excess = db
    .selectFrom('crashes')
    .select('fingerprint')
    .orderBy('lastReportedAt', 'desc')
    .offset(MAX_STORED_CRASHES);
  await db.deleteFrom('crashes').where('fingerprint', 'in', excess).execute();
}

export async function saveCrash(store: Store, report: CrashReport): Promise<void> {
  const lastReportedAt = new Date(store.clock.now());
  const { reportCount } = await store.db
    .insertInto('crashes')
    .values({ fingerprint: hash('sha256', JSON.stringify(report)), report, reportCount: 1, lastReportedAt })
    .onConflict((conflict) =>
      conflict
        .column('fingerprint')
        .doUpdateSet((row) => ({ lastReportedAt, reportCount: row('crashes.reportCount', '+', 1) })),
    )
    .returning('reportCount')
    .executeTakeFirstOrThrow();
  if (reportCount === 1) await evictExcessCrashes(store);
}

/** The most frequent first. */
export function listCrashes({ db }: Store): Promise<CrashesTable[]> {
  return db.selectFrom('crashes').selectAll().orderBy('reportCount', 'desc').execute();
}

export async function eraseExpiredCrashes({ db, clock }: Store): Promise<void> {
  await db
    .deleteFrom('crashes')
    .where('lastReportedAt', '<=', new Date(clock.now() - RETENTION_PERIOD))
    .execute();
}

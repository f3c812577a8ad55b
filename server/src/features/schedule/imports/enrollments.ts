import { sql } from 'kysely';
import { copyRowBatches } from '../../../imports/copy-rows';
import type { ImportKind } from '../../../imports/import-kind';
import { announceWaitlistNews } from '../../waitlists/announce-news';
import { tryCopyNewTerms } from './copy-new-terms';
import { enrollmentColumns, readEnrollmentBatches, toEnrollmentCells } from './read-enrollments';
import { replaceByTerm } from './replace-by-term';

export const enrollmentsImport: ImportKind = {
  name: 'enrollments',
  area: 'registrar',
  formats: 'CSV or Excel (.xlsx)',
  columns: enrollmentColumns,

  async *preview(reading) {
    for await (const batch of readEnrollmentBatches(reading)) yield* batch;
  },

  async store(importing) {
    const copied = await tryCopyNewTerms(importing);
    if (copied) return copied;

    await sql`
      create temporary table incoming on commit drop as
      select university_id, term, section, role, status, position, offer_expires_at, false as gone
      from enrollments with no data
    `.execute(importing.db);
    await copyRowBatches(importing.client, 'incoming', readEnrollmentBatches(importing.reading), (row) =>
      toEnrollmentCells(row, row.status === 'dropped'),
    );
    const changes = await replaceByTerm(importing, {
      table: 'enrollments',
      key: ['university_id', 'term', 'section'],
      values: ['role', 'status', 'position', 'offer_expires_at'],
      name: sql`format('%s in %s', university_id, section)`,
      // Someone who dropped a class and took it again has two rows. The strongest standing sorts first.
      preference: sql`gone, status, role, position`,
    });
    await announceWaitlistNews(importing);
    return changes;
  },
};

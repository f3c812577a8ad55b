import { directoryContent, type DirectoryFields } from '@campus/core/features/directory/content';
import { sql } from 'kysely';
import { contentImport, type SourceRecord } from '../../imports/content-import';
import type { ImportKind } from '../../imports/import-kind';
import { ImportRefused, type Reading } from '../../imports/reading';
import { missingColumns, readTable, readTableBatches } from '../../imports/table/read-table';
import { columns, type DirectoryRow, entryKey, kindOf, nameOf } from './columns';

/** The keys of those whom guests must not find. It takes a pass of its own, since a person may have two rows. */
async function findWithheld(reading: Reading): Promise<Set<string>> {
  const withheld = new Set<string>();
  const counts = { private: 0, student: 0, other: 0 };
  let hasAffiliations = false;

  function consider(row: Partial<DirectoryRow>): undefined {
    const isStaff = row.affiliation === 'employee' || (!row.affiliation && reading.staffOnly);
    // An affiliation that can't be read makes a bad row, which leaves its entry as it was.
    const unproven = !isStaff && row.affiliation !== undefined && kindOf(row) === 'person';
    const reason =
      row.private || row.ferpa ? 'private' : row.affiliation === 'student' ? 'student' : unproven && 'other';
    if (!reason) return;
    if (reason === 'other' && !hasAffiliations) {
      throw new ImportRefused(
        `${reading.file.name} has no affiliation column, so students can't be kept out of a directory that anyone can read. ` +
          'Add the column, or declare that the file holds only staff (--staff-only).',
      );
    }
    counts[reason] += 1;
    withheld.add(entryKey(row));
  }

  function checkFields(found: ReadonlySet<string>, headers: string[]): void {
    if (!found.has('name') && !found.has('lastName')) throw missingColumns(reading, ['name'], headers);
    hasAffiliations = found.has('affiliation');
  }

  const quietly = { ...reading, report: () => undefined };
  for await (const batch of readTableBatches(quietly, { columns, checkFields, keyOf: consider }))
    for (const { row } of batch) consider(row);
  if (withheld.size > 0) {
    const cause = `Rows left out for privacy: ${counts.private} marked private, ${counts.student} of students, ${counts.other} of people not affiliated as faculty or staff.`;
    reading.report({ advisory: true, cause });
  }
  return withheld;
}

async function* readEntries(reading: Reading): AsyncIterable<SourceRecord<DirectoryFields>> {
  const withheld = await findWithheld(reading);
  for (const key of withheld) reading.withhold?.(key);

  function getBadRowKey(row: Partial<DirectoryRow>): string | undefined {
    const key = entryKey(row);
    const keyCells = [row.firstName, row.lastName, row.email, row.department];
    const isIdentified = nameOf(row) && keyCells.every((cell) => cell !== undefined);
    // An unidentified row blocks all removals, which must not keep a withheld person listed.
    return isIdentified || withheld.has(key) ? key : undefined;
  }

  for await (const { line, row } of readTable(reading, { columns, keyOf: getBadRowKey })) {
    const key = entryKey(row);
    if (withheld.has(key)) continue;
    const name = nameOf(row);
    if (name)
      yield { key, line, fields: { ...row, name, kind: kindOf(row), department: row.department ?? '' } };
    else reading.report({ line, cause: 'It has no name.' });
  }
}

const entriesImport = contentImport({
  name: 'directory',
  area: 'directory',
  formats: 'CSV or Excel (.xlsx)',
  asks: ['staffOnly'],
  columns,
  type: directoryContent,
  read: readEntries,
});

export const directoryImport: ImportKind = {
  ...entriesImport,
  async store(importing) {
    const changes = await entriesImport.store(importing);
    await sql`analyze directory`.execute(importing.db);
    return changes;
  },
};

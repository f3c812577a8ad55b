import { sql } from 'kysely';
import { copyRows } from '../../../imports/copy-rows';
import type { Importing, ImportKind } from '../../../imports/import-kind';
import type { SectionKey } from '../tables';
import { describeUndatedTerm, listUndatedTerms } from '../undated-terms';
import { classColumns, readClasses } from './read-classes';
import { replaceByTerm } from './replace-by-term';

const untimed = { weekday: null, startTime: null, endTime: null };

async function reportUndatedTerms({ db, reading }: Importing, sections: SectionKey[]): Promise<void> {
  const importedTerms = new Set(sections.map(({ term }) => term));
  for (const term of await listUndatedTerms(db, reading.now)) {
    if (importedTerms.has(term)) reading.report({ advisory: true, cause: describeUndatedTerm(term) });
  }
}

export const classesImport: ImportKind = {
  name: 'classes',
  area: 'registrar',
  formats: 'CSV or Excel (.xlsx)',
  columns: classColumns,
  asks: ['dates'],

  async *preview(reading) {
    for (const { term, section, record, cancelled } of await readClasses(reading)) {
      if (cancelled) continue;
      const { meetings, ...course } = record;
      for (const meeting of meetings.length > 0 ? meetings : [untimed])
        yield { term, section, ...course, ...meeting };
    }
  },

  async store(importing) {
    const sections = await readClasses(importing.reading);
    await sql`
      create temporary table incoming on commit drop as
      select term, section, record, false as gone from sections with no data
    `.execute(importing.db);
    await copyRows(importing.client, 'incoming', sections, ({ term, section, record, cancelled }) => [
      term,
      section,
      JSON.stringify(record),
      cancelled,
    ]);
    const changes = await replaceByTerm(importing, {
      table: 'sections',
      key: ['term', 'section'],
      values: ['record'],
      name: sql`format('%s (%s)', coalesce(record, (was).record) ->> 'code', section)`,
    });
    await reportUndatedTerms(importing, sections);
    return changes;
  },
};

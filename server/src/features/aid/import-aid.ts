import { aidFiguresContent, firstYearOf, type StoredAidFigures } from '@campus/core/features/aid/content';
import { searchText } from '@campus/core/search-text';
import { sql } from 'kysely';
import { contentImport } from '../../imports/content-import';
import { cents, text } from '../../imports/table/cells';
import { expected, optional, required } from '../../imports/table/columns';
import { readTable } from '../../imports/table/read-table';

const columns = {
  aidYear: required(['Aid year', 'Award year', 'Academic year', 'Year'], text, '2027–28'),
  residency: required(['Residency', 'Residence', 'Residency status'], text, 'In-state'),
  housing: required(['Housing', 'Living arrangement', 'Housing status'], text, 'On campus'),
  incomeFromCents: required(['Income from', 'Minimum income', 'Income min'], cents, '0'),
  incomeToCents: expected(['Income to', 'Maximum income', 'Income max'], cents, '30000'),
  tuitionCents: required(['Tuition and fees', 'Tuition & fees', 'Tuition'], cents, '12400'),
  housingCents: required(
    ['Housing and food', 'Food and housing', 'Room and board', 'Room & board'],
    cents,
    '15200',
  ),
  booksCents: optional(['Books and supplies', 'Books & supplies', 'Books'], cents, '1100'),
  otherCents: optional(['Other costs', 'Other expenses', 'Other'], cents, '2600'),
  grantCents: required(
    ['Grant aid', 'Grants and scholarships', 'Median grant', 'Grants', 'Grant'],
    cents,
    '21000',
  ),
};

type Identity = Pick<StoredAidFigures, 'aidYear' | 'residency' | 'housing' | 'incomeFromCents'>;

export function figuresKey({ aidYear, residency, housing, incomeFromCents }: Identity): string {
  return [firstYearOf(aidYear), searchText(residency), searchText(housing), incomeFromCents / 100].join(', ');
}

function keyOfBadRow({
  aidYear,
  residency,
  housing,
  incomeFromCents,
}: Partial<Identity>): string | undefined {
  if (!aidYear || !residency || !housing || incomeFromCents === undefined) return undefined;
  return figuresKey({ aidYear, residency, housing, incomeFromCents });
}

export const aidImport = contentImport({
  name: 'aid',
  area: 'aid',
  formats: 'CSV or Excel (.xlsx)',
  columns,
  type: aidFiguresContent,
  async *read(reading) {
    for await (const { line, row } of readTable(reading, { columns, keyOf: keyOfBadRow })) {
      const fields = { ...row, booksCents: row.booksCents ?? 0, otherCents: row.otherCents ?? 0 };
      yield { key: figuresKey(row), line, fields };
    }
  },
  // Next year's file leaves this year's figures alone.
  removable: () => sql`substring(fields ->> 'aidYear' from '[0-9]{4}') in
    (select substring(record ->> 'aidYear' from '[0-9]{4}') from incoming)`,
});

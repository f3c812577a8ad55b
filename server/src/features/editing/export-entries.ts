import type { Status, Values } from '@campus/core/content/entry';
import { fieldLabel, formatField } from '@campus/core/content/field-text';
import { shapeOf } from '@campus/core/content/fill-blanks';
import type { Selection } from '@campus/core/features/editing/contract';
import { sql } from 'kysely';
import { exportCsv } from '../../imports/table/export-csv';
import type { Editing } from './editing';
import { conditionOf, orderOf, statusAt } from './selection';

export function exportEntries(editing: Editing, selection: Selection): Promise<Buffer> {
  const { db, table, content, context, now } = editing;
  const names = Object.keys(shapeOf(content.type.fields));
  const query = sql<{ fields: Values; status: Status }>`
    select fields, ${statusAt(now)} as status from ${table}
    where ${conditionOf(editing, selection)} order by ${orderOf(editing, selection)}
  `;
  return exportCsv(db, query, [...names.map(fieldLabel), 'Publishing'], ({ fields, status }) => [
    ...names.map((name) => formatField(content.type, name, fields[name], context.campus.zone)),
    status,
  ]);
}

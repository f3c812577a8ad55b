import { setImmediate } from 'node:timers/promises';
import type { Status, Values } from '@campus/core/content/entry';
import { fieldLabel, formatField } from '@campus/core/content/field-text';
import { shapeOf } from '@campus/core/content/fill-blanks';
import type { Selection } from '@campus/core/features/editing/contract';
import { sql } from 'kysely';
import { writeCsv, writeCsvRows } from '../../imports/table/write-csv';
import type { Editing } from './editing';
import { conditionOf, orderOf, statusAt } from './selection';

const BATCH_SIZE = 1000;

export async function exportEntries(editing: Editing, selection: Selection): Promise<string> {
  const { db, table, content, context, now } = editing;
  const names = Object.keys(shapeOf(content.type.fields));
  const { rows } = await sql<{ fields: Values; status: Status }>`
    select fields, ${statusAt(now)} as status from ${table}
    where ${conditionOf(editing, selection)} order by ${orderOf(editing, selection)}
  `.execute(db);
  const toCells = ({ fields, status }: (typeof rows)[number]): (string | number)[] => [
    ...names.map((name) => formatField(content.type, name, fields[name], context.campus.zone)),
    status,
  ];

  let csv = writeCsv([[...names.map(fieldLabel), 'Publishing']]);
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    csv += writeCsvRows(rows.slice(start, start + BATCH_SIZE).map(toCells));
    // Yielding lets the server answer other requests during a large export.
    await setImmediate();
  }
  return csv;
}

import { dateAt, type Instant, isoInstant } from '@campus/core/campus-time';
import type { Selection } from '@campus/core/features/editing/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Editing } from './editing';

type Sql = RawBuilder<unknown>;

const UNSEARCHED = "[\u0300-\u036f'‘’]";

const origins = {
  editor: sql`imported = '{}'`,
  imported: sql`imported <> '{}'`,
  overridden: sql`imported <> '{}' and fields <> imported`,
};

export function statusAt(now: Instant): Sql {
  return sql`case when deleted_by is not null then 'deleted' when draft then 'draft'
    when expire_at <= ${new Date(now)} then 'expired' when publish_at > ${new Date(now)} then 'scheduled'
    else 'published' end`;
}

/** Each word must be somewhere in the fields, whatever its case, accents and apostrophes. */
function hasWords(fields: readonly string[], search: string): Sql {
  const plain = (text: Sql): Sql =>
    sql`lower(regexp_replace(normalize(${text}, nfd), ${UNSEARCHED}, '', 'g'))`;
  const patterns = search
    .split(/[\s,]+/)
    .map((word) => plain(sql`${`%${word.replace(/[\\%_]/g, '\\$&')}%`}`));
  const text = sql`concat_ws(' ', ${sql.join(fields.map((field) => sql`fields ->> ${field}`))})`;
  return sql`${plain(text)} like all (array[${sql.join(patterns)}])`;
}

function fieldCondition({ context, now }: Editing, [name, value]: [string, string]): Sql {
  const [field, bound] = name.split('.');
  const text = sql`(fields ->> ${field}) collate "C"`;
  const limit =
    value === 'now' ? isoInstant(now) : value === 'today' ? dateAt(context.campus.zone, now) : value;
  if (bound === 'from') return sql`${text} >= ${limit}`;
  if (bound === 'before') return sql`${text} < ${limit}`;
  return sql`(${text} = ${value} or fields -> ${field} ? ${value})`;
}

export function conditionOf(editing: Editing, { search, status, origin, where }: Selection): Sql {
  const { content, now } = editing;
  const conditions = [
    status ? sql`${statusAt(now)} = ${status}` : sql`deleted_by is null`,
    ...[...new URLSearchParams(where)].map((condition) => fieldCondition(editing, condition)),
  ];
  if (origin) conditions.push(origins[origin]);
  if (search) conditions.push(hasWords(content.type.searchFields, search));
  return sql.join(conditions, sql` and `);
}

export function orderOf({ content }: Editing, selection: Selection): Sql {
  const [titleField] = content.type.searchFields;
  const { sort = titleField, order } = selection;
  const tieBreaker = sort === titleField ? sql`id` : sql`fields ->> ${titleField}, id`;
  const key = sort === 'updatedAt' ? sql.ref(`${content.type.name}.updatedAt`) : sql`fields -> ${sort}`;
  return sql`${key} ${order === 'DESC' ? sql`desc` : sql`asc`}, ${tieBreaker}`;
}

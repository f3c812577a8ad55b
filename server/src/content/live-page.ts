import { cursorAt, type Page, placeOfCursor } from '@campus/core/api/paging';
import type { Instant } from '@campus/core/campus-time';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../db/database';
import { type ContentName, type ContentRecord, liveRecords } from './content-table';

const MOST_CHARACTERS_IN_PAGE = 400_000;

/** A field as text that sorts by its bytes, as instants do. An index must name it in just this way. */
export const sortable = (field: string): RawBuilder<string> =>
  sql`((fields ->> ${sql.lit(field)}) collate "C")`;

interface PageRequest<Name extends ContentName> {
  where: RawBuilder<unknown>[];
  timeField: keyof ContentRecord<Name> & string;
  newestFirst?: boolean;
  after: string | undefined;
  size: number;
}

/** One page of the records that the app may show, in order of time. Long records make it shorter. */
export async function livePage<Name extends ContentName>(
  db: Db,
  name: Name,
  now: Instant,
  { where, timeField, newestFirst, after, size }: PageRequest<Name>,
): Promise<Page<ContentRecord<Name>>> {
  const time = sortable(timeField);
  const conditions = [...where];
  if (after) {
    const last = placeOfCursor(after);
    const fromThen = newestFirst ? sql`${time} <= ${last.time}` : sql`${time} >= ${last.time}`;
    conditions.push(fromThen, sql`(${time} <> ${last.time} or id > ${last.id})`);
  }
  const records = await liveRecords(db, name, now, {
    where: sql.join(conditions, sql` and `),
    orderBy: newestFirst ? sql`${time} desc` : time,
    limit: size + 1,
  });

  const items: ContentRecord<Name>[] = [];
  let characters = 0;
  for (const record of records) {
    if (items.length === size || characters > MOST_CHARACTERS_IN_PAGE) break;
    characters += JSON.stringify(record).length;
    items.push(record);
  }
  const last = items.at(-1);
  return {
    items,
    next: last && items.length < records.length ? cursorAt(String(last[timeField]), last.id) : null,
  };
}

import type { Entry, Revision } from '@campus/core/content/entry';
import type { Page } from '@campus/core/features/editing/contract';
import { type RawBuilder, sql } from 'kysely';
import { notFound } from '../../http/errors';
import type { Editing } from './editing';
import { conditionOf, orderOf, statusAt } from './selection';

const REVISIONS_LISTED = 200;

// As JSON, a time is ISO text.
const revisionColumns = ({ now }: Editing): RawBuilder<unknown> => sql`
  version, fields, draft, ${statusAt(now)} as status, to_json(publish_at) as publish_at,
  to_json(expire_at) as expire_at, to_json(updated_at) as updated_at, updated_by`;

const entryColumns = (editing: Editing): RawBuilder<unknown> =>
  sql`id, nullif(imported, '{}') as imported, ${revisionColumns(editing)}`;

export async function listEntries(editing: Editing, page: Page): Promise<{ items: Entry[]; total: number }> {
  const { db, table } = editing;
  const order = orderOf(editing, page);
  const matches = sql`from ${table} where ${conditionOf(editing, page)}`;
  // A window count buffers every match, which is worth it only to avoid evaluating a search twice.
  const total = page.search ? sql`count(*) over ()` : sql`(select count(*) ${matches})`;
  const { rows } = await sql<Entry & { total: number }>`
    select ${entryColumns(editing)}, total from (
      select id, ${total} as total ${matches}
      order by ${order} limit ${page.perPage} offset ${(page.page - 1) * page.perPage}
    ) as page join ${table} using (id) order by ${order}
  `.execute(db);
  return { items: rows, total: rows[0]?.total ?? 0 };
}

export async function readEntry(editing: Editing, id: string, { lock = false } = {}): Promise<Entry> {
  const { db, table } = editing;
  const { rows } = await sql<Entry>`
    select ${entryColumns(editing)} from ${table} where id = ${id} ${lock ? sql`for no key update` : sql``}
  `.execute(db);
  if (!rows[0]) throw notFound();
  return rows[0];
}

/** A record's earlier versions, newest first: all of them, or the one named. */
export async function readRevisions(editing: Editing, id: string, version?: number): Promise<Revision[]> {
  const { rows } = await sql<Revision>`
    select ${revisionColumns(editing)} from content_history
    where type = ${editing.content.type.name} and id = ${id} and version = coalesce(${version ?? null}, version)
    order by version desc limit ${REVISIONS_LISTED}
  `.execute(editing.db);
  return rows;
}

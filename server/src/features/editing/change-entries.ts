import { randomUUID } from 'node:crypto';
import { ApiError } from '@campus/core/api/errors';
import { overridesOf } from '@campus/core/content/changed-fields';
import type { Entry, Publishing } from '@campus/core/content/entry';
import type { Action } from '@campus/core/features/editing/contract';
import { sql } from 'kysely';
import { contentId, incrementVersion } from '../../content/content-table';
import { notFound } from '../../http/errors';
import { validate } from '../../http/validate';
import type { Editing } from './editing';
import { readEntry, readRevisions } from './read-entries';
import { statusAt } from './selection';

type Contents = Publishing & { fields: object };

/** Runs a change in one transaction. By the time that it returns, the app's next request sees it. */
export async function inChange<T>(editing: Editing, work: (editing: Editing) => Promise<T>): Promise<T> {
  const result = await editing.db.transaction().execute((db) => work({ ...editing, db }));
  await editing.context.changes.caughtUp();
  return result;
}

async function finishChange(editing: Editing, id: string): Promise<Entry> {
  const entry = await readEntry(editing, id);
  if (entry.publishAt && entry.expireAt && Date.parse(entry.expireAt) <= Date.parse(entry.publishAt)) {
    const expireAt = 'Choose a time after it starts to show';
    throw new ApiError('invalid_request', 'It would be hidden before it shows.', { expireAt });
  }
  await editing.content.afterChange?.(editing.context, editing.db);
  return entry;
}

/** Makes a new version of a locked entry. Saving a deleted one brings it back. */
export async function writeEntry(
  editing: Editing,
  { id, imported }: Entry,
  contents: Contents,
): Promise<Entry> {
  const { fields, draft, publishAt, expireAt } = contents;
  const { edits, cleared } = overridesOf(imported, { ...fields });
  await sql`
    update ${editing.table} set edits = ${JSON.stringify(edits)}, cleared = ${cleared}, draft = ${draft},
      publish_at = ${publishAt}, expire_at = ${expireAt}, deleted_by = null, ${incrementVersion(editing.now, editing.editor.name)}
    where id = ${id}
  `.execute(editing.db);
  return finishChange(editing, id);
}

export async function createEntry(editing: Editing, contents: Contents): Promise<Entry> {
  const { db, table, content, editor, now } = editing;
  const { fields, draft, publishAt, expireAt } = contents;
  const insert = async (id: string): Promise<Entry | undefined> => {
    const { numAffectedRows } = await sql`
      insert into ${table} (id, edits, draft, publish_at, expire_at, updated_at, updated_by)
      values (${id}, ${JSON.stringify(fields)}, ${draft}, ${publishAt}, ${expireAt}, ${new Date(now)}, ${editor.name})
      on conflict (id) do nothing
    `.execute(db);
    return numAffectedRows ? finishChange(editing, id) : undefined;
  };

  const key = content.keyOf?.(fields) ?? randomUUID();
  const created = await insert(contentId(key));
  if (created) return created;
  const holder = await readEntry(editing, contentId(key), { lock: true });
  if (holder.status === 'deleted') return writeEntry(editing, holder, contents);
  // A record keeps its id when its key is edited, which leaves that key free for another.
  if (content.keyOf?.(holder.fields) !== key)
    return createEntry({ ...editing, content: { ...content, keyOf: undefined } }, contents);
  const name = String(holder.fields[content.type.searchFields[0]]);
  throw new ApiError('refused', `That is here already, as "${name}". Open it from the list to change it.`);
}

export async function saveEntry(
  editing: Editing,
  input: Contents & { id: string; version: number },
): Promise<Entry> {
  const current = await readEntry(editing, input.id, { lock: true });
  if (current.version !== input.version)
    throw new ApiError('conflict', `${current.updatedBy} changed this while you were editing.`);
  return writeEntry(editing, current, input);
}

export async function restoreEntry(editing: Editing, input: { id: string; version: number }): Promise<Entry> {
  const current = await readEntry(editing, input.id, { lock: true });
  const [earlier] = await readRevisions(editing, input.id, input.version);
  if (!earlier) throw notFound();
  return writeEntry(editing, current, {
    ...earlier,
    fields: validate(editing.content.type.fields, earlier.fields),
  });
}

/** Counts the records that changed. Those already as the action would leave them get no new version. */
export async function actOnEntries(
  editing: Editing,
  input: { ids: string[]; action: Action },
): Promise<{ count: number }> {
  const { db, table, now } = editing;
  const [assignment, appliesTo] = {
    publish: [
      sql`draft = false, publish_at = case when publish_at <= ${new Date(now)} then publish_at end,
        expire_at = case when expire_at > ${new Date(now)} then expire_at end`,
      sql`${statusAt(now)} in ('draft', 'scheduled', 'expired')`,
    ],
    unpublish: [sql`draft = true`, sql`not draft and deleted_by is null`],
    delete: [sql`deleted_by = 'editor'`, sql`deleted_by is null`],
    undelete: [sql`deleted_by = null`, sql`deleted_by is not null`],
  }[input.action];
  const { rows } = await sql<{ id: string }>`
    update ${table} set ${assignment}, ${incrementVersion(editing.now, editing.editor.name)}
    where id = any(${input.ids}) and ${appliesTo} returning id
  `.execute(db);
  for (const { id } of rows) await finishChange(editing, id);
  return { count: rows.length };
}

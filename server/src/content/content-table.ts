import { hash } from 'node:crypto';
import type { Instant } from '@campus/core/campus-time';
import { type Generated, type GeneratedAlways, type Kysely, type RawBuilder, sql } from 'kysely';
import { watchTable } from '../db/changes';
import type { Db, Tables } from '../db/database';

/** The table of one content type. What an editor changes is kept apart from what was imported, and wins. */
export interface ContentTable<Fields extends object = Record<string, unknown>> {
  id: string;
  /** The files and feeds that list the record. Its imported values are the first one's. */
  sources: Generated<string[]>;
  imported: Generated<Partial<Fields>>;
  edits: Generated<Partial<Fields>>;
  /** Imported fields that an editor has emptied. */
  cleared: Generated<string[]>;
  fields: GeneratedAlways<Fields>;
  draft: Generated<boolean>;
  publishAt: Date | null;
  expireAt: Date | null;
  /** Rows are never erased, so that a deletion can be undone. */
  deletedBy: 'editor' | 'source' | null;
  /** Raising it puts the row as it was into the history. */
  version: Generated<number>;
  updatedAt: Date;
  updatedBy: string;
}

interface ContentHistoryTable {
  type: string;
  id: string;
  version: number;
  fields: Record<string, unknown>;
  edits: Record<string, unknown>;
  draft: boolean;
  publishAt: Date | null;
  expireAt: Date | null;
  deletedBy: 'editor' | 'source' | null;
  updatedAt: Date;
  updatedBy: string;
}

declare module '../db/database' {
  interface Tables {
    contentHistory: ContentHistoryTable;
  }
}

export type ContentName = {
  [Name in keyof Tables]: Tables[Name] extends { imported: unknown } ? Name : never;
}[keyof Tables];
export type FieldsOf<Name extends ContentName> = Tables[Name]['fields']['__select__'];
export type ContentRecord<Name extends ContentName> = { id: string } & FieldsOf<Name>;

export async function createContentHistory(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table content_history (
      type text, id text, version integer, fields jsonb not null, edits jsonb not null, draft boolean not null,
      publish_at timestamptz, expire_at timestamptz, deleted_by text,
      updated_at timestamptz not null, updated_by text not null,
      primary key (type, id, version)
    );
    create function keep_history() returns trigger language plpgsql as $$ begin
      insert into content_history values (tg_argv[0], old.id, old.version, old.fields, old.edits, old.draft,
        old.publish_at, old.expire_at, old.deleted_by, old.updated_at, old.updated_by);
      return null;
    end $$
  `.execute(db);
}

/** For a migration: creates a content type's table, with its history and its change signal. */
export async function createContentTable(db: Kysely<unknown>, name: ContentName): Promise<void> {
  await sql`
    create table ${sql.table(name)} (
      id text collate "C" primary key,
      sources text[] not null default '{}',
      imported jsonb not null default '{}',
      edits jsonb not null default '{}',
      cleared text[] not null default '{}',
      fields jsonb not null generated always as ((imported || edits) - cleared) stored,
      draft boolean not null default false,
      publish_at timestamptz,
      expire_at timestamptz,
      deleted_by text check (deleted_by in ('editor', 'source')),
      version integer not null default 1,
      updated_at timestamptz not null,
      updated_by text not null
    );
    create trigger keep_history after update on ${sql.table(name)} for each row
      when (new.version <> old.version) execute function keep_history(${sql.lit(name)})
  `.execute(db);
  await watchTable(db, name);
}

/** An imported record's id. It follows from the record's key alone, so it is the same whatever brings it in. */
export function contentId(key: string): string {
  return hash('sha256', key, 'base64url').slice(0, 16);
}

/** The `set` assignments that start a new version of a row, which moves the previous one into the history. */
export function incrementVersion(now: Instant, updatedBy: string): RawBuilder<unknown> {
  return sql`version = version + 1, updated_at = ${new Date(now)}, updated_by = ${updatedBy}`;
}

/** The condition under which the app may show a row. */
export function isLive(name: ContentName, now: Instant): RawBuilder<boolean> {
  const row = sql.table(name);
  const time = new Date(now);
  return sql`(${row}.deleted_by is null and not ${row}.draft
    and (${row}.publish_at is null or ${row}.publish_at <= ${time})
    and (${row}.expire_at is null or ${row}.expire_at > ${time}))`;
}

interface Selection {
  where?: RawBuilder<unknown>;
  orderBy?: RawBuilder<unknown>;
  limit?: number;
}

/** The records that the app may show now. */
export async function liveRecords<Name extends ContentName>(
  db: Db,
  name: Name,
  now: Instant,
  { where = sql`true`, orderBy = sql`id`, limit }: Selection = {},
): Promise<ContentRecord<Name>[]> {
  const { rows } = await sql<{ id: string; fields: FieldsOf<Name> }>`
    select id, fields from ${sql.table(name)}
    where ${isLive(name, now)} and (${where}) order by ${orderBy}, id limit ${limit ?? null}
  `.execute(db);
  return rows.map(({ id, fields }) => ({ id, ...fields }));
}

export async function liveRecord<Name extends ContentName>(
  db: Db,
  name: Name,
  now: Instant,
  id: string,
): Promise<ContentRecord<Name> | undefined> {
  const [record] = await liveRecords(db, name, now, { where: sql`id = ${id}` });
  return record;
}

import type { ContentType } from '@campus/core/content/content-type';
import { contentId, type ContentName } from '@campus/server/content/content-table';
import type { Context } from '@campus/server/context';
import { sql } from 'kysely';

/** Publishes a record of a type that has no importer. Run again, it renews the record and keeps editors' changes. */
export async function addRecord<Fields extends object>(
  { db, clock, changes }: Context,
  type: ContentType<ContentName, Fields>,
  key: string,
  fields: NoInfer<Fields>,
): Promise<string> {
  const id = contentId(key);
  await sql`
    insert into ${sql.table(type.name)} (id, imported, updated_at, updated_by)
    values (${id}, ${JSON.stringify(type.fields.parse(fields))}, ${new Date(clock.now())}, 'Sample campus')
    on conflict (id) do update set imported = excluded.imported
  `.execute(db);
  await changes.caughtUp();
  return id;
}

import { randomUUID } from 'node:crypto';
import { areas } from '@campus/core/access';
import { ApiError } from '@campus/core/api/errors';
import type { GrantFields } from '@campus/core/features/grants/contract';
import { sql } from 'kysely';
import type { Store } from '../../context';

interface Change {
  by: string;
  /** Refuses the change unless this is the person's present grant. Null means that they have none. */
  replaces?: string | null;
}

/** Sets what a person may do, and records who said so. Neither admin nor any area removes them. */
export async function setGrant(
  { db, clock }: Pick<Store, 'db' | 'clock'>,
  fields: GrantFields,
  { by, replaces }: Change,
): Promise<void> {
  const { kind, name, admin } = fields;
  const login = kind === 'outside' ? fields.login.toLowerCase() : fields.login;
  const grant = {
    id: randomUUID(),
    kind,
    login,
    name,
    admin,
    areas: areas.filter((area) => fields.areas.includes(area)),
    updatedAt: new Date(clock.now()),
    updatedBy: by,
  };

  await db.transaction().execute(async (db) => {
    // Changes take turns, or two admins could remove each other and leave none.
    await sql`lock table grants in exclusive mode`.execute(db);
    const old = await db
      .deleteFrom('grants')
      .where((row) => row.and({ kind, login }))
      .returningAll()
      .executeTakeFirst();
    if (replaces === null && old)
      throw new ApiError('conflict', `${old.name} already has access. Change it from the list.`);
    if (replaces && replaces !== old?.id)
      throw new ApiError(
        'conflict',
        `Someone else has just changed ${name}'s access. Look at it again first.`,
      );

    if (admin || grant.areas.length > 0) await db.insertInto('grants').values(grant).execute();
    if (
      old?.admin &&
      !(await db.selectFrom('grants').select('id').where('admin', '=', true).executeTakeFirst())
    )
      throw new ApiError('refused', `${old.name} is the only admin. Make another admin first.`);
    await db.insertInto('grantChanges').values(grant).execute();
  });
}

import { contentId } from '@campus/server/content/content-table';
import type { Context } from '@campus/server/context';
import { saveUser } from '@campus/server/features/accounts/users';
import { loadGames } from '@campus/server/features/athletics/load-games';
import { sql } from 'kysely';
import { createSampleIdentity } from '../../stand-ins/sample-identity';
import { sampleAccounts } from '../accounts';
import { getGameUid } from './games';

const CROWD = { issuer: 'sample crowd', size: 400 };
const givenNames =
  'Ada Ben Chloe Dev Elena Femi Grace Hiro Imani Jonah Kira Luis Mei Noor Owen Paz Quinn Rosa Theo Uma';
const familyNames =
  'Abara Berg Chen Diaz Evans Farah Gill Haas Ito Jones Kim Lund Mora Novak Osei Park Rossi Shah Tran Weiss';
const attendedGameIds = [0, 3, 5, 8, 11].map((index) => contentId(getGameUid(index)));

async function insertCheckIns(context: Context): Promise<void> {
  const { db, clock, settings } = context;
  const now = new Date(clock.now());
  const student = await saveUser(context, createSampleIdentity(settings, sampleAccounts.student));
  const played = (await loadGames(db, clock.now())).filter((game) => game.result && game.pointsAwarded);
  // hashtext() gives deterministic attendance, which rises with pointsAwarded.
  await sql`
    with crowd as (
      insert into users (issuer, subject, university_id, display_name, roles, persona, created_at, signed_in_at)
      select ${CROWD.issuer}, n, 'W' || 1900000 + n,
        split_part(${givenNames}, ' ', n % 20 + 1) || ' ' || split_part(${familyNames}, ' ', n / 20 % 20 + 1),
        '{student}', 'student', ${now}, ${now}
      from generate_series(1, ${CROWD.size}::integer) as n returning id, subject
    ), played as (
      select * from json_to_recordset(${JSON.stringify(played)})
        as game (id text, "startsAt" timestamptz, "pointsAwarded" integer)
    )
    insert into check_ins (user_id, game_id, checked_in_at, points)
    select crowd.id, played.* from crowd, played
    where hashtext(subject || played.id) & 127 < (hashtext(played.id) & 31) + 2 * "pointsAwarded"
    union all select ${student.id}::uuid, * from played where id = any(${attendedGameIds})
  `.execute(db);
}

/** Inserts check-ins once, so that desk corrections persist. Later runs only shift their dates to match the games. */
export async function seedCheckIns(context: Context): Promise<void> {
  const { db } = context;
  if (
    !(await db
      .selectFrom('users')
      .select('id')
      .where('issuer', '=', CROWD.issuer)
      .limit(1)
      .executeTakeFirst())
  )
    await insertCheckIns(context);
  await sql`
    update check_ins set checked_in_at = (fields ->> 'startsAt')::timestamptz from games
    where games.id = game_id and imported ->> 'result' is not null
  `.execute(db);
}

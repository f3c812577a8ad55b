import {
  creditCheckIn,
  type DeskStudent,
  exportAttendance,
  exportAttendees,
  findStudent,
  getAttendance,
  listCorrections,
  reverseCheckIn,
} from '@campus/core/features/check-in/desk-contract';
import { sql } from 'kysely';
import type { Store } from '../../context';
import { type Route, route } from '../../http/route';
import { attendanceCsv, attendeesCsv, readAttendance } from './attendance';
import { credit, readCorrections, reverse } from './corrections';
import { readPoints } from './read-points';

// One person has several accounts only where the campus has changed its sign-on.
const MOST_ACCOUNTS = 5;

async function findStudents({ db, pool }: Store, idOrEmail: string): Promise<DeskStudent[]> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'universityId'])
    .where(
      sql<boolean>`'student' = any(roles) and lower(${idOrEmail}) in (lower(university_id), lower(email))`,
    )
    .orderBy('signedInAt', 'desc')
    .limit(MOST_ACCOUNTS)
    .execute();
  return Promise.all(users.map(async ({ id, ...user }) => ({ ...user, ...(await readPoints(pool, id)) })));
}

export function deskRoutes(store: Store): Route[] {
  return [
    route(getAttendance, async ({ input }) => ({ items: await readAttendance(store, input) })),
    route(exportAttendance, ({ input }) => attendanceCsv(store, input)),
    route(exportAttendees, ({ input }) => attendeesCsv(store, input.gameId)),
    route(findStudent, async ({ input }) => ({ items: await findStudents(store, input.idOrEmail) })),
    route(creditCheckIn, ({ input, editor }) => credit(store, input, editor.name).then(() => ({}))),
    route(reverseCheckIn, ({ input, editor }) => reverse(store, input, editor.name).then(() => ({}))),
    route(listCorrections, ({ input }) => readCorrections(store.db, input.page)),
  ];
}

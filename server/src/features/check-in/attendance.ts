import { dateAt, type Instant, type IsoDate, timeAt, type Zone } from '@campus/core/campus-time';
import type { Attendance } from '@campus/core/features/check-in/desk-contract';
import { getCheckInOffer } from '@campus/core/features/check-in/rules';
import { sql } from 'kysely';
import { isLive } from '../../content/content-table';
import type { Store } from '../../context';
import { exportCsv } from '../../imports/table/export-csv';
import { writeCsv } from '../../imports/table/write-csv';
import { withVenues } from '../athletics/load-games';
import { startsAt } from '../events/tables';

const MOST_GAMES = 2000;

interface Days {
  from: IsoDate;
  to: IsoDate;
}

const dateAndTime = (zone: Zone, instant: Instant): string[] => [
  dateAt(zone, instant),
  timeAt(zone, instant),
];

/** A game that has check-ins is listed even if it has since been deleted, cancelled or moved. */
export async function readAttendance(
  { db, clock, campus }: Store,
  { from, to }: Days,
): Promise<Attendance[]> {
  const now = clock.now();
  const rows = await db
    .selectFrom('games')
    .select(['id', 'fields', isLive('games', now).as('live')])
    .select(sql<number>`(select count(*) from check_ins where game_id = games.id)`.as('checkIns'))
    .where(
      sql<boolean>`(${startsAt}::timestamptz at time zone ${campus.zone.name})::date::text between ${from} and ${to}`,
    )
    .orderBy(startsAt, 'desc')
    .limit(MOST_GAMES)
    .execute();
  const games = await withVenues(
    db,
    rows.map(({ fields, ...row }) => ({ ...fields, ...row })),
    now,
  );
  return games.flatMap((game) => {
    const offer = game.live ? getCheckInOffer(game) : undefined;
    const pointsAwarded = offer && offer.opensAt <= now ? offer.points : null;
    return game.checkIns > 0 || pointsAwarded !== null ? { ...game, pointsAwarded } : [];
  });
}

export async function attendanceCsv(store: Store, days: Days): Promise<string> {
  return writeCsv([
    ['Date', 'Time', 'Game', 'Sport', 'Venue', 'Check-ins'],
    ...(await readAttendance(store, days)).map((game) => [
      ...dateAndTime(store.campus.zone, Date.parse(game.startsAt)),
      game.title,
      game.sport,
      game.locationName,
      game.checkIns,
    ]),
  ]);
}

export function attendeesCsv({ db, campus }: Store, gameId: string): Promise<Buffer> {
  const query = db
    .selectFrom('checkIns')
    .innerJoin('users', 'users.id', 'userId')
    .select(['displayName', 'universityId', 'checkedInAt', 'points'])
    .where('gameId', '=', gameId)
    .orderBy('checkedInAt');
  return exportCsv(db, query, ['Name', 'University id', 'Date', 'Time', 'Points'], (row) => [
    row.displayName,
    row.universityId,
    ...dateAndTime(campus.zone, row.checkedInAt.getTime()),
    row.points,
  ]);
}

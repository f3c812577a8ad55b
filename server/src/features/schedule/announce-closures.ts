import { randomUUID } from 'node:crypto';
import { dateAt, daysBetween, type Instant, type IsoDate } from '@campus/core/campus-time';
import { listDates } from '@campus/core/features/schedule/class-days';
import { sql } from 'kysely';
import type { Campus } from '../../campus-directory';
import { liveRecords } from '../../content/content-table';
import { acquireLock, type Db } from '../../db/database';
import { announceToAll } from '../announcements/announce';

/** Tells the campus once of each coming closure, and once more if it is called off. It is safe to repeat. */
export async function announceClosures(db: Db, campus: Campus, now: Instant): Promise<void> {
  await acquireLock(db, 'announce closures');
  const today = dateAt(campus.zone, now);
  const closures = await liveRecords(db, 'academicCalendar', now, {
    where: sql`fields ->> 'kind' = 'closure'`,
  });
  const rows = await db
    .selectFrom('announcedClosures')
    .select('date')
    .where('date', '>=', today)
    .orderBy('date')
    .execute();
  const announced = new Set(rows.map(({ date }) => date));
  const reopened = new Set(announced);

  async function announce(dates: IsoDate[], title: string, body: string): Promise<void> {
    const written = dates.map((date) => campus.format.date(date));
    const unbroken = daysBetween(dates[0] ?? today, dates.at(-1) ?? today) === dates.length - 1;
    const when =
      dates.length > 3 || (unbroken && dates.length > 1)
        ? `${written[0]} to ${written.at(-1)}`
        : written.join(' and ');
    await announceToAll(
      db,
      {
        key: randomUUID(),
        title: `${title} ${when}`,
        body,
        topic: 'classes',
        path: `/schedule?date=${dates[0]}`,
        audiences: ['student', 'staff'],
      },
      now,
    );
  }

  for (const { name, startDate, endDate } of closures) {
    const dates = listDates(startDate > today ? startDate : today, endDate ?? startDate);
    const fresh = dates.filter((date) => !announced.has(date));
    for (const date of dates) {
      announced.add(date);
      reopened.delete(date);
    }
    if (fresh.length === 0) continue;
    await db
      .insertInto('announcedClosures')
      .values(fresh.map((date) => ({ date })))
      .execute();
    await announce(fresh, 'Classes are cancelled', name);
  }
  if (reopened.size === 0) return;
  await db
    .deleteFrom('announcedClosures')
    .where('date', 'in', [...reopened])
    .execute();
  await announce([...reopened], 'Classes are back on', 'The closure has been called off.');
}

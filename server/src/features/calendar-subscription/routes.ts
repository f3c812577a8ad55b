import { rolesAllow } from '@campus/core/access';
import { pathOf } from '@campus/core/api/client';
import {
  createCalendarLink,
  getCalendarLink,
  getClassCalendar,
  revokeCalendarLink,
} from '@campus/core/features/calendar-subscription/contract';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import { route, type Route } from '../../http/route';
import { signerFor } from '../accounts/secrets';
import { readSchedule } from '../schedule/read-schedule';
import { writeCalendar } from './write-calendar';

export function calendarRoutes(context: Context): Route[] {
  const { db, settings, campus, clock } = context;
  const signer = signerFor(settings, 'calendar link');

  async function linkOf(userId: string): Promise<{ url: string | null }> {
    const link = await db
      .selectFrom('calendarLinks')
      .select('id')
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (!link) return { url: null };
    const token = Buffer.from(signer.sign(link.id)).toString('base64url');
    return { url: settings.PUBLIC_URL + pathOf(getClassCalendar, { token }) };
  }

  return [
    route(getCalendarLink, ({ viewer }) => linkOf(viewer.userId)),

    route(createCalendarLink, async ({ viewer: { userId } }) => {
      await db
        .insertInto('calendarLinks')
        .values({ userId, createdAt: new Date(clock.now()) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return linkOf(userId);
    }),

    route(revokeCalendarLink, async ({ viewer }) => {
      await db.deleteFrom('calendarLinks').where('userId', '=', viewer.userId).execute();
      return { url: null };
    }),

    route(getClassCalendar, async ({ input }) => {
      const signed = signer.unsign(Buffer.from(input.token, 'base64url').toString());
      if (!signed.valid) throw notFound();
      const owner = await db
        .selectFrom('calendarLinks')
        .innerJoin('users', 'users.id', 'calendarLinks.userId')
        .select(['universityId', 'roles'])
        .where('calendarLinks.id', '=', signed.value)
        .executeTakeFirst();
      if (!owner || !rolesAllow(owner.roles, 'member')) throw notFound();
      const schedule = await readSchedule(context, owner.universityId);
      return writeCalendar(schedule, campus, new URL(settings.PUBLIC_URL).hostname, clock.now());
    }),
  ];
}

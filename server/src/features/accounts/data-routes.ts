import { ApiError } from '@campus/core/api/errors';
import { MINUTE } from '@campus/core/campus-time';
import { downloadMyData, requestMyData } from '@campus/core/features/accounts/contract';
import type { Context } from '../../context';
import type { Viewer } from '../../http/gate';
import { route, type Route } from '../../http/route';
import { digest, randomSecret } from './secrets';
import { asViewer, userById } from './users';

const TICKET_LIFETIME = 2 * MINUTE;

export async function accountData({ db }: Context, { userId }: Viewer): Promise<Record<string, unknown>> {
  return {
    account: await userById(db, userId),
    sessions: await db
      .selectFrom('sessions')
      .select(['rotatedAt as lastRenewedAt', 'expiresAt'])
      .where('userId', '=', userId)
      .execute(),
  };
}

/** A ticket is reusable until it expires, because a phone's download manager may request the URL again. */
async function findTicketOwner({ db, clock }: Context, ticket: string): Promise<Viewer> {
  const { id, userId } = await db
    .selectFrom('dataTickets')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .where('ticketHash', '=', digest(ticket))
    .where('dataTickets.expiresAt', '>', new Date(clock.now()))
    .select(['sessions.id', 'sessions.userId'])
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', 'This link has expired. Ask for your data again in the app.'),
    );
  return asViewer(await userById(db, userId), id);
}

/** The file is saved by a browser, which can't send an access token, so the app gets it a ticket first. */
export function dataRoutes(context: Context): Route[] {
  const { db, clock, features } = context;
  return [
    route(requestMyData, async ({ viewer: { sessionId } }) => {
      const ticket = randomSecret();
      const row = {
        sessionId,
        ticketHash: digest(ticket),
        expiresAt: new Date(clock.now() + TICKET_LIFETIME),
      };
      await db
        .insertInto('dataTickets')
        .values(row)
        .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(row))
        .execute();
      return { ticket };
    }),
    route(downloadMyData, async ({ input, reply }) => {
      const viewer = await findTicketOwner(context, input.ticket);
      const data = {};
      for (const { personalData } of features) Object.assign(data, await personalData?.(context, viewer));
      reply.header('content-disposition', 'attachment; filename="my-campus-data.json"');
      return JSON.stringify(data, null, 2);
    }),
  ];
}

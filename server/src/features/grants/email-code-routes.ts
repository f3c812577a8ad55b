import { ApiError } from '@campus/core/api/errors';
import { HOUR } from '@campus/core/campus-time';
import {
  CODE_MINUTES,
  redeemEmailCode,
  requestEmailCode,
} from '@campus/core/features/grants/email-code-contract';
import type { Context } from '../../context';
import { route, type Route } from '../../http/route';
import type { Identity } from '../../services/identity';
import type { Mail } from '../../services/mailer';
import { openSession } from '../accounts/sessions';
import { tokenCarrier } from '../accounts/token-carrier';
import { saveUser } from '../accounts/users';
import { EMAIL_ISSUER } from './editors';
import { issueEmailCode, spendEmailCode } from './email-codes';

const OUTSIDE_SESSION_LIFETIME = 12 * HOUR;
const limit = { limitPerAddress: 120 };

/** An account of its own, with no roles and no university id, even if a university account has this address. */
async function invitedIdentity({ db }: Context, email: string): Promise<Identity | undefined> {
  const grant = await db
    .selectFrom('grants')
    .select('name')
    .where((row) => row.and({ kind: 'outside', login: email }))
    .executeTakeFirst();
  return (
    grant && {
      issuer: EMAIL_ISSUER,
      subject: email,
      email,
      displayName: grant.name,
      universityId: null,
      roles: [],
    }
  );
}

function codeMail({ campus }: Context, to: string, code: string): Mail {
  return {
    to,
    subject: `Your code for the ${campus.profile.shortName} console`,
    text: [
      `Your sign-in code is ${code}`,
      `It works once, for ${CODE_MINUTES} minutes. If you didn't ask for it, you can ignore this message.`,
    ].join('\n\n'),
  };
}

export function emailCodeRoutes(context: Context): Route[] {
  const { mailer, log } = context;
  return [
    route(
      requestEmailCode,
      async ({ input: { email } }) => {
        if (!mailer) throw new ApiError('refused', "Mail isn't set up at this campus yet.");
        const code = (await invitedIdentity(context, email)) && (await issueEmailCode(context, email));
        // Waiting for the mail server would show, by the delay, which addresses are invited.
        if (code)
          mailer
            .send(codeMail(context, email, code))
            .catch((err: unknown) => log.error({ err }, 'a code was not sent'));
        return {};
      },
      limit,
    ),
    route(
      redeemEmailCode,
      async (call) => {
        const { email, code } = call.input;
        const carrier = tokenCarrier(context, call, { cookie: 'console' });
        const identity =
          (await spendEmailCode(context, email, code)) && (await invitedIdentity(context, email));
        if (!identity)
          throw new ApiError('refused', 'That code is wrong or has expired. Check it, or ask for a new one.');
        await carrier.endSession();
        return carrier.deliver(
          await openSession(context, await saveUser(context, identity), OUTSIDE_SESSION_LIFETIME),
        );
      },
      limit,
    ),
  ];
}

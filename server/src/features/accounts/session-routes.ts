import { endSession, refreshSession } from '@campus/core/features/accounts/sign-in-contract';
import type { Context } from '../../context';
import { route, type Route } from '../../http/route';
import { rotateSession } from './sessions';
import { tokenCarrier } from './token-carrier';

/** Enough for a whole stadium behind one address to sign in within a minute. */
export const crowdLimit = { limitPerAddress: 60_000 };

export function sessionRoutes(context: Context): Route[] {
  return [
    route(
      refreshSession,
      async (call) => {
        const { presented, deliver } = tokenCarrier(context, call, call.input);
        return deliver(await rotateSession(context, presented));
      },
      crowdLimit,
    ),
    route(
      endSession,
      async (call) => {
        await tokenCarrier(context, call, call.input).endSession();
        return {};
      },
      crowdLimit,
    ),
  ];
}

import { DAY } from '@campus/core/campus-time';
import { beginSignIn, redeemSignInCode } from '@campus/core/features/accounts/sign-in-contract';
import { answerOidc, answerSaml, getSamlMetadata } from '@campus/core/features/accounts/sign-on-contract';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import { route, type Route } from '../../http/route';
import { crowdLimit } from './session-routes';
import { openSession } from './sessions';
import { answerAttempt, beginAttempt, signOnOf } from './sign-in-attempts';
import { spendSignInCode } from './sign-in-codes';
import { tokenCarrier } from './token-carrier';

function seeOther(reply: FastifyReply, location: string): string {
  reply.code(303).headers({ location });
  return '';
}

export function signInRoutes(context: Context): Route[] {
  const routes = [
    route(beginSignIn, async ({ input, reply }) => seeOther(reply, await beginAttempt(context, input))),
    route(answerOidc, async ({ input, reply }) =>
      seeOther(reply, await answerAttempt(context, input.state, input)),
    ),
    route(answerSaml, async ({ input, reply }) =>
      seeOther(reply, await answerAttempt(context, input.RelayState, input)),
    ),
    route(getSamlMetadata, () => {
      if (!context.identity?.metadata) throw notFound();
      return context.identity.metadata();
    }),
    route(redeemSignInCode, async (call) => {
      const carrier = tokenCarrier(context, call, call.input);
      const user = await spendSignInCode(context, call.input.code, call.input.verifier);
      await carrier.endSession();
      return carrier.deliver(await openSession(context, user, signOnOf(context).sessionDays * DAY));
    }),
  ];
  return routes.map((signInRoute) => ({ ...signInRoute, ...crowdLimit }));
}

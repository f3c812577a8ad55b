import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { document, nothing, requiredText } from '../../api/schemas';
import { profile } from './contract';

/** Each has a session of its own in a browser. */
export const programs = ['app', 'console'] as const;
export type Program = (typeof programs)[number];

export const phoneReturnUrl = (appId: string): string => `${appId}://signed-in`;

export const randomToken = z.string().check(z.regex(/^[\w-]{43,128}$/, 'Use 43 to 128 URL-safe characters'));

/** A browser names its program, and the refresh token then travels only in that program's cookie. */
const cookie = z.optional(z.enum(programs));
const credential = z.object({ cookie, refreshToken: z.optional(requiredText(300)) });
export type Credential = z.infer<typeof credential>;

export const tokens = z.object({
  accessToken: z.string(),
  expiresInSeconds: z.number(),
  refreshToken: z.optional(z.string()),
  profile,
});
export type Tokens = z.infer<typeof tokens>;

export const beginSignIn = endpoint({
  method: 'GET',
  path: '/auth/signin',
  summary:
    'Sends the browser to sign-on, and then to the return link with `state` and a `code` or an `error`',
  access: 'public',
  input: z.object({
    returnUrl: requiredText(300),
    state: randomToken,
    /** The SHA-256 of the verifier, as in PKCE. */
    challenge: randomToken,
    /** Makes sign-on ask who this is, even if it remembers someone. */
    prompt: z.optional(z.literal('login')),
  }),
  output: document,
  produces: 'text/plain',
});

export const redeemSignInCode = endpoint({
  method: 'POST',
  path: '/auth/token',
  summary: "Trades the return link's one-time code for a session",
  access: 'public',
  input: z.object({ code: randomToken, verifier: randomToken, cookie }),
  output: tokens,
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Trades a refresh token for new tokens',
  access: 'public',
  input: credential,
  output: tokens,
});

export const endSession = endpoint({
  method: 'POST',
  path: '/auth/signout',
  summary: "Ends a refresh token's session",
  access: 'public',
  input: credential,
  output: nothing,
});

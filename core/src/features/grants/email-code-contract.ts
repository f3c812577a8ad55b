import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { nothing, text } from '../../api/schemas';
import { tokens } from '../accounts/sign-in-contract';
import { emailAddress } from './contract';

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 10;

export const requestEmailCode = endpoint({
  method: 'POST',
  path: '/auth/email/code',
  summary: 'Mails a sign-in code to an invited outside editor. The answer is the same for any address',
  access: 'public',
  input: z.object({ email: emailAddress }),
  output: nothing,
});

export const redeemEmailCode = endpoint({
  method: 'POST',
  path: '/auth/email/token',
  summary: "Trades an e-mailed code for a session in the console's cookie",
  access: 'public',
  input: z.object({
    email: emailAddress,
    code: text(40).check(
      z.overwrite((code) => code.replace(/[\s-]/g, '')),
      z.regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Enter the ${CODE_DIGITS} digits from the e-mail`),
    ),
  }),
  output: tokens,
});

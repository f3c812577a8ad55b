import { randomInt } from 'node:crypto';
import { HOUR, MINUTE } from '@campus/core/campus-time';
import { CODE_DIGITS, CODE_MINUTES } from '@campus/core/features/grants/email-code-contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Job } from '../../jobs/jobs';
import { digest, signerFor } from '../accounts/secrets';

const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;

// Keyed, since a plain hash of so few digits could be reversed by anyone who reads the database.
const hashOf = ({ settings }: Context, email: string, code: string): string =>
  digest(signerFor(settings, 'e-mailed code').sign(`${email} ${code}`));

export const eraseEmailCodes = {
  name: 'erase_email_codes',
  repeats: 'hourly',
  async run({ db, clock }: Context): Promise<void> {
    await db
      .deleteFrom('emailCodes')
      .where('countedFrom', '<=', new Date(clock.now() - HOUR))
      .where('expiresAt', '<=', new Date(clock.now()))
      .execute();
  },
} satisfies Job;

/** Replaces the address's code. Undefined where it has had too many this hour. */
export async function issueEmailCode(context: Context, email: string): Promise<string | undefined> {
  await eraseEmailCodes.run(context);
  const now = context.clock.now();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    codeHash: hashOf(context, email, code),
    expiresAt: new Date(now + CODE_MINUTES * MINUTE),
    tries: 0,
  };
  const issued = await context.db
    .insertInto('emailCodes')
    .values({ ...fresh, email, sent: 1, countedFrom: new Date(now) })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet({ ...fresh, sent: sql`email_codes.sent + 1` })
        .where('emailCodes.sent', '<', CODES_PER_HOUR),
    )
    .returning('email')
    .executeTakeFirst();
  return issued && code;
}

/** One statement counts the try and spends the code, so parallel guesses gain nothing. */
export async function spendEmailCode(context: Context, email: string, code: string): Promise<boolean> {
  const matches = sql<boolean>`code_hash = ${hashOf(context, email, code)}`;
  const tried = await context.db
    .updateTable('emailCodes')
    .set({ tries: sql`case when ${matches} then ${TRIES_PER_CODE} else tries + 1 end` })
    .where('email', '=', email)
    .where('tries', '<', TRIES_PER_CODE)
    .where('expiresAt', '>', new Date(context.clock.now()))
    .returning(matches.as('matched'))
    .executeTakeFirst();
  return tried?.matched ?? false;
}

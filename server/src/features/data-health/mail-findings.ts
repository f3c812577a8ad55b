import type { Finding } from '@campus/core/content/finding';
import { type Kysely, sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { Mail, Mailer } from '../../services/mailer';
import { editorEmails } from '../grants/editors';
import { collectFindings } from './collect-findings';

declare module '../../db/database' {
  interface Tables {
    mailedFindings: { key: string; recipient: string };
  }
}

export async function createMailedFindingsTable(db: Kysely<unknown>): Promise<void> {
  await sql`create table mailed_findings (key text, recipient text, primary key (key, recipient))`.execute(
    db,
  );
}

function composeMail({ campus, settings }: Context, finding: Finding, recipient: string): Mail {
  const { group, title, detail, link = '/' } = finding;
  return {
    to: recipient,
    subject: `${campus.profile.shortName} app: ${title}`,
    text: [
      `${group}: ${title}`,
      detail,
      `Fix it in the console: ${settings.PUBLIC_URL}/console${link}`,
      'You get this once, because you look after this part of the app.',
    ].join('\n\n'),
  };
}

/** The `mailed_findings` row commits only after `send` succeeds, so the next run retries a failed mail. */
function sendMailOnce(db: Db, mailer: Mailer, key: string, mail: Mail): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('mailedFindings')
      .values({ key, recipient: mail.to })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (numInsertedOrUpdatedRows) await mailer.send(mail);
  });
}

export async function mailUrgentFindings(context: Context): Promise<void> {
  const { db, mailer } = context;
  if (!mailer) return;
  const { items, complete } = await collectFindings(context);
  // Deleting the keys of resolved findings lets a recurrence be mailed again.
  if (complete)
    await sql`delete from mailed_findings where key <> all(${items.map(({ key }) => key)})`.execute(db);

  const errors: unknown[] = [];
  for (const finding of items) {
    if (!finding.urgent || !finding.area) continue;
    for (const recipient of await editorEmails(db, finding.area)) {
      const mail = composeMail(context, finding, recipient);
      await sendMailOnce(db, mailer, finding.key, mail).catch((error: unknown) => errors.push(error));
    }
  }
  if (errors.length > 0)
    throw new AggregateError(errors, `Failed to send ${errors.length} mails: ${String(errors[0])}`);
}

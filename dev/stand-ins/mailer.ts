import type { Mailer } from '@campus/server/services/mailer';

/** Shows each mail in the terminal, and sends nothing. */
export const printingMailer: Mailer = {
  send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  | ')}\n`);
    return Promise.resolve();
  },
};

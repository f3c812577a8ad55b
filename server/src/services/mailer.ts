import { createTransport } from 'nodemailer';
import * as z from 'zod/mini';
import { type Environment, readEnvironment, secureUrl, SetupError } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

export interface SmtpMailer extends Mailer {
  /** Describes the working connection, or rejects with a `SetupError` that says how to mend it. */
  check: () => Promise<string>;
}

const SMTP_TIMEOUT_MS = 15_000;

const mailSettings = z
  .object({
    SMTP_HOST: z.hostname('must be a host name such as smtp.example.edu'),
    SMTP_PORT: z._default(z.coerce.number('must be a port number').check(z.gte(1), z.lte(65_535)), 587),
    SMTP_USER: z.optional(z.string()),
    SMTP_PASSWORD: z.optional(z.string()),
    MAIL_FROM: z.string().check(z.regex(/\S@\S/, 'must be a sender such as Campus App <app@example.edu>')),
  })
  .check(
    z.refine(({ SMTP_USER, SMTP_PASSWORD }) => !SMTP_USER === !SMTP_PASSWORD, {
      path: ['SMTP_USER'],
      error: 'must be set together with SMTP_PASSWORD',
    }),
  );

/** Null where no mail server is set. */
export function mailerFromSettings(environment: Environment): SmtpMailer | null {
  if (!environment.SMTP_HOST && !environment.MAIL_FROM) return null;
  const settings = readEnvironment(mailSettings, environment);
  const {
    SMTP_HOST: host,
    SMTP_PORT: port,
    SMTP_USER: user,
    SMTP_PASSWORD: pass,
    MAIL_FROM: from,
  } = settings;
  const transport = createTransport({
    host,
    port,
    secure: port === 465,
    // Mail carries sign-in codes, so it travels in the clear only where plain HTTP may: on this machine.
    requireTLS: !secureUrl.safeParse(`http://${host}`).success,
    auth: user ? { user, pass } : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text }) {
      // As text, the address would be read as a list.
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch((error: Error) => {
          // Callers log this error, and an SMTP rejection quotes the recipient's address.
          throw new Error(`SMTP delivery failed: ${error.message.replaceAll(to, '[recipient]')}`);
        });
    },
    async check() {
      await transport.verify().catch((error: Error) => {
        throw new SetupError(
          `Can't send mail through ${host}:${port}: ${error.message}\nCheck SMTP_HOST, SMTP_PORT, SMTP_USER and SMTP_PASSWORD, and that the server offers TLS.`,
        );
      });
      return `SMTP at ${host}:${port}, from ${from}`;
    },
  };
}

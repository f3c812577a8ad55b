import { text } from 'node:stream/consumers';
import { mailerFromSettings } from '@campus/server/services/mailer';
import { SMTPServer } from 'smtp-server';
import { freePort } from './free-port';

const SMTP_PASSWORD = 'smtp test password';

/** The server rejects this recipient and quotes it in the rejection, as real servers do. */
export const UNKNOWN_RECIPIENT = 'unknown.user@wrenfield.example';

/** Starts a real SMTP server on loopback, and configures the production mailer for it. */
export async function startMailServer() {
  const received: { to: string[]; message: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === SMTP_PASSWORD ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address === UNKNOWN_RECIPIENT ? new Error(`<${address}>: user unknown`) : null),
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
      done();
    },
  });
  const port = await freePort();
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));

  const environment = {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(port),
    SMTP_USER: 'campus',
    SMTP_PASSWORD,
    MAIL_FROM: 'Wrenfield App <app@wrenfield.example>',
  };
  return {
    environment,
    mailer: mailerFromSettings(environment)!,
    received,
    getSignInCodes: () => received.flatMap(({ message }) => /code is (\d+)/.exec(message)?.[1] ?? []),
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

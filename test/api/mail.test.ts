import { mailerFromSettings } from '@campus/server/services/mailer';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startMailServer, UNKNOWN_RECIPIENT } from '../support/mail-server';

const mail = { to: 'sam@wrenfield.example', subject: 'A feed failed', text: 'Open the console.' };
let server: Awaited<ReturnType<typeof startMailServer>>;

beforeEach(async () => {
  server = await startMailServer();
});
afterEach(() => server.close());

test('mail arrives at the SMTP server', async () => {
  await server.mailer.send(mail);
  expect(server.received).toMatchObject([{ to: [mail.to], message: expect.stringContaining(mail.text) }]);
  expect(server.received[0]!.message).toMatch(/^From: Wrenfield App <app@wrenfield.example>/m);
});

test('a line break in the subject adds no header', async () => {
  await server.mailer.send({ ...mail, subject: 'A feed failed\r\nBcc: other@elsewhere.example' });
  expect(server.received[0]!.message).not.toMatch(/^Bcc:/m);
});

test('a line with a single dot does not end the message', async () => {
  await server.mailer.send({ ...mail, text: 'First\n.\nLast' });
  expect(server.received[0]!.message).toContain('Last');
});

test('a comma in the address adds no recipient', async () => {
  await Promise.allSettled([server.mailer.send({ ...mail, to: `${mail.to}, other@elsewhere.example` })]);
  expect(server.received.flatMap(({ to }) => to)).not.toContain('other@elsewhere.example');
});

test('a delivery error omits the recipient’s address', async () => {
  await expect(server.mailer.send({ ...mail, to: UNKNOWN_RECIPIENT })).rejects.toThrow(
    '<[recipient]>: user unknown',
  );
});

test('there is no mailer without mail settings', () => {
  expect(mailerFromSettings({})).toBeNull();
});

test('a missing setting is named', () => {
  expect(() => mailerFromSettings({ ...server.environment, MAIL_FROM: '' })).toThrow('MAIL_FROM: is not set');
});

test('the configuration check reports a wrong password', async () => {
  const mailer = mailerFromSettings({ ...server.environment, SMTP_PASSWORD: 'wrong' })!;
  await expect(mailer.check()).rejects.toThrow(/Wrong password.*SMTP_PASSWORD/s);
});

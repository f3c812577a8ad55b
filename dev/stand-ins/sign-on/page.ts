import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';
import { type SampleAccount, sampleAccounts } from '../../sample-campus/accounts';
import { type Person, SAMPLE_DOMAIN } from './claims';

const style = readFileSync(join(import.meta.dirname, 'page.css'), 'utf8');

export function sendPage(reply: FastifyReply, lead: string, content = ''): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', "default-src 'unsafe-inline' data:; frame-ancestors 'none'")
    .send(`<!doctype html>
      <html lang="en">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <link rel="icon" href="data:,">
        <title>Wrenfield sign-on</title>
        <style>${style}</style>
        <main>
          <header>
            <svg class="crest" viewBox="0 0 48 54" aria-hidden="true">
              <path d="M2 2h44v26c0 13-11 20-22 24C13 48 2 41 2 28z"/><text x="24" y="33">W</text>
            </svg>
            <h1>Wrenfield sign-on</h1>
            <p>${escapeHtml(lead)}</p>
          </header>
          ${content}
        </main>
      </html>`);
}

const accountButton = ({ subject, name, label }: SampleAccount): string => `
  <button class="account" name="account" value="${escapeHtml(subject)}">
    <span class="initials" aria-hidden="true">${escapeHtml(name.replace(/[^A-Z]/g, ''))}</span>
    <span><strong>${escapeHtml(name)}</strong> <small>${escapeHtml(label)}</small></span>
  </button>`;

export function sendAccountPicker(reply: FastifyReply): FastifyReply {
  return sendPage(
    reply,
    'Choose a sample account. None needs a password.',
    `<form method="post" class="card">${Object.values(sampleAccounts).map(accountButton).join('')}</form>
    <details class="card">
      <summary>Someone else</summary>
      <form method="post">
        <label>Name <input name="name" required></label>
        <label>University id <input name="universityId" required></label>
        <label>Affiliations <input name="affiliations" value="student"></label>
        <button class="primary">Continue</button>
      </form>
    </details>
    <form method="post" class="ways-out">
      <button name="refusal" value="The user cancelled">Cancel</button>
      <button name="refusal" value="This account may not use the app">Refuse this sign-in</button>
    </form>`,
  );
}

export type PickerForm = Partial<
  Record<'account' | 'name' | 'universityId' | 'affiliations' | 'refusal', string>
>;

export function pickedPerson({
  account,
  name = '',
  universityId = '',
  affiliations = '',
}: PickerForm): Person {
  return (
    Object.values(sampleAccounts).find((sample) => sample.subject === account) ?? {
      subject: universityId,
      universityId,
      name,
      email: `${universityId.toLowerCase()}@${SAMPLE_DOMAIN}`,
      affiliations: affiliations.split(/[\s,]+/),
    }
  );
}

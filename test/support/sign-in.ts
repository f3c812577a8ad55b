import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import type { Area } from '@campus/core/access';
import { createClient } from '@campus/core/api/client';
import { DAY } from '@campus/core/campus-time';
import { ACCESS_TOKEN_LIFETIME, accessTokens } from '@campus/server/features/accounts/access-tokens';
import { openSession } from '@campus/server/features/accounts/sessions';
import { saveUser } from '@campus/server/features/accounts/users';
import type { Server } from '@campus/server/server';
import { claimSettings, identityOf } from '@campus/server/services/sign-on/claims';
import type { Page } from '@playwright/test';
import { type SampleAccount, sampleAccounts } from '../../dev/sample-campus/accounts';
import { applyGrants } from '../../dev/sample-campus/grants/seed';
import { claimsOf, SAMPLE_DOMAIN, SIGN_ON_PATH } from '../../dev/stand-ins/sign-on/claims';

export type Account = keyof typeof sampleAccounts | SampleAccount;

export const accountOf = (account: Account) =>
  typeof account === 'string' ? sampleAccounts[account] : account;

/** Someone besides the sample accounts: a student, unless the details say otherwise. */
export function someone(details: Partial<SampleAccount> = {}): SampleAccount {
  const universityId = details.universityId ?? `T${randomUUID().slice(0, 8)}`;
  return {
    ...sampleAccounts.student,
    subject: universityId,
    universityId,
    name: `Person ${universityId}`,
    email: `${universityId.toLowerCase()}@${SAMPLE_DOMAIN}`,
    ...details,
  };
}

export const editorFor = (...areas: Area[]) =>
  someone({ affiliations: ['staff'], grants: { admin: false, areas } });

/** A client with a real session and the account's grants, skipping the browser. It outlasts any move of the clock. */
export async function signIn({ context, http }: Server, given: Account) {
  const { settings, clock } = context;
  const account = accountOf(given);
  const mapping = claimSettings.parse({ SIGN_ON_DOMAINS: SAMPLE_DOMAIN });
  const identity = identityOf(
    mapping,
    settings.PUBLIC_URL + SIGN_ON_PATH,
    account.subject,
    claimsOf(account),
  );
  await applyGrants(context, account);
  const tokens = await openSession(context, await saveUser(context, identity), 30 * DAY);

  const { issue, read } = accessTokens(settings);
  const viewer = read(tokens.accessToken, clock.now())!;
  const headers = () => ({ authorization: `Bearer ${issue(viewer, clock.now() + ACCESS_TOKEN_LIFETIME)}` });
  const client = createClient((path, request) =>
    fetch(`http://localhost:${(http.server.address() as AddressInfo).port}${path}`, {
      ...request,
      headers: { ...request.headers, ...headers() },
    }),
  );
  return Object.assign(client, { tokens, viewer, headers });
}

/** Answers the sample sign-on's page. */
export async function chooseAccount(page: Page, account: Account) {
  if (typeof account === 'string')
    return page.getByRole('button', { name: sampleAccounts[account].name }).click();
  await page.getByText('Someone else').click();
  await page.getByLabel('Name').fill(account.name);
  await page.getByLabel('University id').fill(account.universityId);
  await page.getByLabel('Affiliations').fill(account.affiliations.join(' '));
  await page.getByRole('button', { name: 'Continue' }).click();
}

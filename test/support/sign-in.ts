import type { Client } from '@campus/core/api/client';
import type { Server } from '@campus/server/server';
import type { SampleAccount, sampleAccounts } from '../../dev/sample-campus/accounts';

export type Account = keyof typeof sampleAccounts | SampleAccount;

export async function signIn(server: Server, account: Account): Promise<Client> {
  throw new Error(`No sign-on at ${server.context.settings.PUBLIC_URL} for ${JSON.stringify(account)}`);
}

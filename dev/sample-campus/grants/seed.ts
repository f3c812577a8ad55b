import type { Context } from '@campus/server/context';
import { setGrant } from '@campus/server/features/grants/set-grant';
import { type SampleAccount, sampleAccounts } from '../accounts';

export async function applyGrants(
  context: Context,
  { grants, name, universityId }: SampleAccount,
): Promise<void> {
  if (!grants) return;
  await setGrant(
    context,
    { kind: 'university', login: universityId, name, admin: grants.admin, areas: [...grants.areas] },
    { by: 'Set-up' },
  );
}

export async function seedGrants(context: Context): Promise<void> {
  if (await context.db.selectFrom('grants').select('id').executeTakeFirst()) return;
  for (const account of Object.values(sampleAccounts)) await applyGrants(context, account);
  await setGrant(
    context,
    {
      kind: 'outside',
      login: 'dispatch@valleycoach.example',
      name: 'Valley Coach dispatch',
      admin: false,
      areas: ['shuttles'],
    },
    { by: sampleAccounts.admin.name },
  );
}

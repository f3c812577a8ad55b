import { type Area, areas } from '@campus/core/access';
import { grantFields } from '@campus/core/features/grants/contract';
import { Argument, type Command } from 'commander';
import type { WithStore } from '../../cli/open-store';
import type { Store } from '../../context';
import { checkSetup } from '../../settings';
import { setGrant } from './set-grant';

type Right = Area | 'admin';

async function addRights(store: Store, login: string, rights: Right[], givenName?: string): Promise<string> {
  const { db } = store;
  const user = await db.selectFrom('users').selectAll().where('universityId', '=', login).executeTakeFirst();
  const held = await db
    .selectFrom('grants')
    .selectAll()
    .where((row) => row.and({ kind: 'university', login }))
    .executeTakeFirst();
  const grant = checkSetup('the grant', grantFields, {
    kind: 'university',
    login,
    name: givenName ?? held?.name ?? user?.displayName ?? login,
    admin: rights.includes('admin') || (held?.admin ?? false),
    areas: areas.filter((area) => rights.includes(area) || held?.areas.includes(area)),
  });
  await setGrant(store, grant, { by: 'Command line' });

  const done = `${grant.name} ${grant.admin ? 'is now an admin' : `can now edit ${grant.areas.join(', ')}`}.`;
  return user
    ? done
    : `${done}\nNo one has signed in with that university id yet. It must match the app's Account screen exactly.`;
}

export function addGrantCommand(program: Command, withStore: WithStore): void {
  program
    .command('grant')
    .description('Gives someone access to the console, such as its first admin: grant W1234567 admin')
    .argument('<university-id>', 'as sign-on gives it')
    .addArgument(new Argument('<rights...>', 'added to any that they hold').choices(['admin', ...areas]))
    .option('--name <name>', 'what the list of editors calls them')
    .action(async (login: string, rights: Right[], { name }: { name?: string }) => {
      console.log(await withStore((store) => addRights(store, login.trim(), rights, name)));
    });
}

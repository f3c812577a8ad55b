import type { Feature } from '../../feature';
import { accountData, dataRoutes } from './data-routes';
import { eraseInactiveAccounts } from './erase-account';
import { eraseDeadSessions } from './erase-dead-sessions';
import { profileRoutes } from './profile-routes';
import { sessionRoutes } from './session-routes';
import { signInRoutes } from './sign-in-routes';
import { createAccountTables } from './tables';

export const accounts: Feature = {
  migrations: { '0100-accounts': { up: createAccountTables } },
  routes: (context) =>
    [signInRoutes, sessionRoutes, profileRoutes, dataRoutes].flatMap((routes) => routes(context)),
  jobs: [eraseDeadSessions, eraseInactiveAccounts],
  personalData: accountData,
};

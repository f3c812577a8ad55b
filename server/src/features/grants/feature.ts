import type { Feature } from '../../feature';
import { editorOf } from './editors';
import { grantRoutes } from './routes';
import { createGrantTables } from './tables';

export const grants: Feature = {
  migrations: { '0101-grants': { up: createGrantTables } },
  routes: grantRoutes,
  personalData: async ({ db }, viewer) => ({ consoleAccess: await editorOf(db, viewer) }),
};

import type { Feature } from '../../feature';
import { editorOf } from './editors';
import { emailCodeRoutes } from './email-code-routes';
import { eraseEmailCodes } from './email-codes';
import { addGrantCommand } from './grant-command';
import { grantRoutes } from './routes';
import { createGrantTables } from './tables';

export const grants: Feature = {
  migrations: { '0101-grants': { up: createGrantTables } },
  routes: (context) => [...grantRoutes(context), ...emailCodeRoutes(context)],
  jobs: [eraseEmailCodes],
  commands: addGrantCommand,
  personalData: async ({ db }, viewer) => ({
    consoleAccess: await editorOf(db, viewer),
    consoleAccessChanges: await db
      .selectFrom('grantChanges')
      .select(['name', 'admin', 'areas', 'updatedAt'])
      .where('kind', '=', 'university')
      .where('login', '=', viewer.universityId)
      .orderBy('position')
      .execute(),
  }),
};

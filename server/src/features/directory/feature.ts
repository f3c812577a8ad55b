import { directoryContent } from '@campus/core/features/directory/content';
import type { Feature } from '../../feature';
import { entryKey } from './columns';
import { directoryImport } from './import-kind';
import { directoryRoutes } from './routes';
import { createDirectory } from './table';

export const directory: Feature = {
  migrations: { '0520-directory': { up: createDirectory } },
  content: [{ type: directoryContent, keyOf: entryKey }],
  importKinds: [directoryImport],
  routes: directoryRoutes,
};

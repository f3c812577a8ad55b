import type { Feature } from '../../feature';
import { timetableFindings } from './findings';
import { shuttlesImport } from './import-kind';
import { shuttleRoutes } from './routes';
import { syncFolder } from './sync-folder';
import { createShuttleTables } from './tables';

export const shuttles: Feature = {
  migrations: { '0500-shuttles': { up: createShuttleTables } },
  routes: shuttleRoutes,
  importKinds: [shuttlesImport],
  jobs: [{ name: 'load_gtfs_folder', repeats: 'nightly', atStart: true, run: syncFolder }],
  findings: timetableFindings,
};

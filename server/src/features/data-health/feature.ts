import type { Feature } from '../../feature';
import { createMailedFindingsTable, mailUrgentFindings } from './mail-findings';
import { createDataHealthRoutes } from './routes';

export const dataHealth: Feature = {
  migrations: { '0703-mailed-findings': { up: createMailedFindingsTable } },
  routes: createDataHealthRoutes,
  jobs: [{ name: 'mail_urgent_findings', repeats: 'hourly', run: mailUrgentFindings }],
};

import { reportCrash } from '@campus/core/features/crashes/contract';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { eraseExpiredCrashes, listCrashes, saveCrash } from './crash-store';
import { findRecentCrashes } from './findings';
import { createCrashes } from './table';

const REPORTS_PER_ADDRESS_PER_MINUTE = 60;

export const crashes: Feature = {
  migrations: { '0110-crashes': { up: createCrashes } },
  routes: (context) => [
    route(
      reportCrash,
      async ({ input }) => {
        await saveCrash(context, input);
        return {};
      },
      { limitPerAddress: REPORTS_PER_ADDRESS_PER_MINUTE },
    ),
  ],
  jobs: [{ name: 'erase_expired_crashes', repeats: 'hourly', run: eraseExpiredCrashes }],
  findings: findRecentCrashes,
  commands(program, withStore) {
    program
      .command('crashes')
      .description("Prints the app's crash reports, one JSON record a line, the most frequent first")
      .action(async () => {
        for (const { report, reportCount, lastReportedAt } of await withStore(listCrashes))
          console.log(JSON.stringify({ reportCount, lastReportedAt, ...report }));
      });
  },
};

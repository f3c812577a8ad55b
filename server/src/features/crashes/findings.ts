import { dateAt, DAY } from '@campus/core/campus-time';
import type { Finding } from '@campus/core/content/finding';
import type { Store } from '../../context';
import { listCrashes } from './crash-store';

const MAX_FINDINGS = 10;
const MAX_AGE = 7 * DAY;

const platformNames = { ios: 'iOS', android: 'Android', web: 'the web' };

export async function findRecentCrashes(store: Store): Promise<Finding[]> {
  const crashes = await listCrashes(store);
  return crashes
    .filter(({ lastReportedAt }) => store.clock.now() - lastReportedAt.getTime() < MAX_AGE)
    .slice(0, MAX_FINDINGS)
    .map(({ fingerprint, report, reportCount, lastReportedAt }) => {
      const frequency = reportCount === 1 ? 'Once,' : `${reportCount} times, last`;
      const date = dateAt(store.campus.zone, lastReportedAt.getTime());
      return {
        key: `crash ${fingerprint}`,
        group: 'App crashes this week',
        area: null,
        urgent: false,
        title: `${report.errorName} in ${report.component}, version ${report.appVersion} on ${platformNames[report.platform]}`,
        detail: `${frequency} on ${date}. For the stack trace, run: npm run campus -- crashes`,
      };
    });
}

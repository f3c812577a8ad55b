import { reportCrash } from '@campus/core/features/crashes/contract';
import { describeError } from '@campus/core/features/crashes/describe-error';
import type { Runtime } from '../../data';
import type { Host } from '../../shell/host';

/** Reports each distinct error to our own server once per launch, in a request that carries no token. */
export function createCrashReporter({ api, device: { platform, appVersion } }: Runtime): Host['onCrash'] {
  const reportedKeys = new Set<string>();
  return (error, component) => {
    const report = { ...describeError(error), component, platform, appVersion };
    const key = JSON.stringify(report);
    if (reportedKeys.has(key)) return;
    reportedKeys.add(key);
    api(reportCrash, report).catch(() => reportedKeys.delete(key));
  };
}

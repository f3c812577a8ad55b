import { reportCrash } from '@campus/core/features/crashes/contract';
import { describeError } from '@campus/core/features/crashes/describe-error';
import type { Runtime } from '../../data';
import type { Host } from '../../shell/host';

/** Tells our own server of each fault, once a launch, in a call that carries no token. */
export function crashReporter({ api, device: { platform, appVersion } }: Runtime): Host['onCrash'] {
  const told = new Set<string>();
  return (error, place) => {
    const report = { ...describeError(error), place, platform, appVersion };
    const key = JSON.stringify(report);
    if (told.has(key)) return;
    told.add(key);
    api(reportCrash, report).catch(() => told.delete(key));
  };
}

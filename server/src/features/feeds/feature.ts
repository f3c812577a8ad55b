import type { Feature } from '../../feature';
import { collectFeedFindings } from './findings';
import { createFeedRoutes } from './routes';
import { syncDueFeeds } from './sync-feed';
import { createFeedsTable } from './tables';

export const feeds: Feature = {
  migrations: { '0305-feeds': { up: createFeedsTable } },
  routes: createFeedRoutes,
  jobs: [{ name: 'sync_feeds', repeats: 'every-minute', run: syncDueFeeds }],
  findings: collectFeedFindings,
};

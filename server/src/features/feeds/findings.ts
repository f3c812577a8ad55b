import { DAY, type Instant } from '@campus/core/campus-time';
import type { Finding } from '@campus/core/content/finding';
import { getFeedStatus } from '@campus/core/features/feeds/rules';
import type { Context } from '../../context';
import type { FeedRow } from './tables';

/** Urgent findings are mailed, so a brief outage must not raise one. */
const URGENT_FAILURE_COUNT = 4;

function diagnoseFeed(feed: FeedRow, now: Instant): Pick<Finding, 'group' | 'detail' | 'urgent'> | undefined {
  switch (getFeedStatus(feed, now)) {
    case 'paused':
      return undefined;
    case 'failing':
      return {
        group: 'Feeds that are failing',
        detail: `${feed.error} The app still shows its last good content.`,
        urgent: feed.failureCount >= URGENT_FAILURE_COUNT,
      };
    case 'stale': {
      const dayCount = Math.floor((now - feed.changedAt.getTime()) / DAY);
      return {
        group: 'Feeds with nothing new',
        detail: `Nothing in it has changed for ${dayCount} days. Check whether it has moved to another address.`,
        urgent: false,
      };
    }
    case 'healthy': {
      const problem = feed.report?.changes && feed.report.problems.find(({ advisory }) => !advisory);
      if (!problem) return undefined;
      return {
        group: "Feeds with entries that can't be read",
        detail: `For example: ${problem.cause}`,
        urgent: false,
      };
    }
  }
}

export async function collectFeedFindings({ db, clock }: Context): Promise<Finding[]> {
  const feeds = await db.selectFrom('feeds').selectAll().orderBy('name').execute();
  return feeds.flatMap((feed) => {
    const diagnosis = diagnoseFeed(feed, clock.now());
    if (!diagnosis) return [];
    return {
      ...diagnosis,
      key: `feed ${feed.id} ${diagnosis.group}`,
      area: feed.kind,
      title: feed.name,
      link: '/feeds',
    };
  });
}

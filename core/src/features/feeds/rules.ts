import { DAY, HOUR, type Instant, MINUTE } from '../../campus-time';
import { type FeedKind, feedPolicies } from './kinds';

const FIRST_RETRY_DELAY_MS = 5 * MINUTE;
const MAX_RETRY_DELAY_MS = 6 * HOUR;

export const feedStatuses = ['healthy', 'failing', 'stale', 'paused'] as const;
export type FeedStatus = (typeof feedStatuses)[number];

/** The kind's interval after a success, and exponential back-off after `failureCount` consecutive failures. */
export function getNextSyncTime(kind: FeedKind, failureCount: number, now: Instant): Instant {
  if (failureCount === 0) return now + feedPolicies[kind].syncIntervalMs;
  return now + Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

export function getFeedStatus(
  feed: { kind: FeedKind; paused: boolean; failureCount: number; changedAt: Date },
  now: Instant,
): FeedStatus {
  if (feed.paused) return 'paused';
  if (feed.failureCount > 0) return 'failing';
  return now - feed.changedAt.getTime() > feedPolicies[feed.kind].staleAfterDays * DAY ? 'stale' : 'healthy';
}

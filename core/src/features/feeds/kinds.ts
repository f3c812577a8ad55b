import type { Area } from '../../access';
import { HOUR, MINUTE } from '../../campus-time';

/** Each is also the name of an import kind. */
export const feedKinds = ['news', 'events', 'athletics', 'shuttles'] as const satisfies Area[];
export type FeedKind = (typeof feedKinds)[number];

interface FeedPolicy {
  syncIntervalMs: number;
  maxMegabytes: number;
  /** A feed that changes no record for longer than this is stale. */
  staleAfterDays: number;
}

export const feedPolicies: Record<FeedKind, FeedPolicy> = {
  news: { syncIntervalMs: 15 * MINUTE, maxMegabytes: 32, staleAfterDays: 30 },
  events: { syncIntervalMs: 30 * MINUTE, maxMegabytes: 64, staleAfterDays: 45 },
  athletics: { syncIntervalMs: 15 * MINUTE, maxMegabytes: 64, staleAfterDays: 90 },
  shuttles: { syncIntervalMs: 6 * HOUR, maxMegabytes: 100, staleAfterDays: 365 },
};

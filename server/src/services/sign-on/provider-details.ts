import { HOUR } from '@campus/core/campus-time';
import { LRUCache } from 'lru-cache';

export const SIGN_ON_TIMEOUT_MS = 8000;

/** What a provider publishes about itself: read at first use, then hourly. The last copy outlasts a failure. */
export function providerDetails<T extends object>(read: () => Promise<T>): () => Promise<T> {
  const cache = new LRUCache<'details', T>({
    max: 1,
    ttl: HOUR,
    allowStaleOnFetchRejection: true,
    fetchMethod: read,
  });
  return () => cache.forceFetch('details');
}

/** Both protocols give a refusal and a change of mind the same code, so only the provider's words tell them apart. */
export const saysCancelled = (explanation: string): boolean => /cancel|abort|declin/i.test(explanation);

/** A failed fetch says only "fetch failed", and keeps the reason in its cause. */
export const reasonOf = ({ message, cause }: Error): string =>
  cause instanceof Error ? `${message} (${cause.message || (cause as NodeJS.ErrnoException).code})` : message;

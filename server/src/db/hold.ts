import { type Instant, MINUTE } from '@campus/core/campus-time';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from '../services/clock';
import { rejectOnAbort } from '../services/reject-on-abort';
import type { Changes, TableName } from './changes';

// An unresponsive database delays cached content by one timeout, and is then left alone for the retry delay.
const RELOAD_TIMEOUT_MS = 5000;
const RETRY_DELAY_MS = 10_000;

interface CacheEntry<T> {
  stamp: number;
  tick: number;
  value: Promise<T>;
}

export interface HoldOptions<T> {
  /** Every watched table that `load` reads. */
  tables: readonly TableName[];
  load: (now: Instant, last: T | undefined) => Promise<T>;
  /** How long it lasts unchanged. The default, a minute, lets scheduled content appear and expire on time. */
  period?: number;
}

/** Keeps a value in memory until one of its tables changes. While loading fails, the last value is served. */
export type Hold = <T>(options: HoldOptions<T>) => () => Promise<T>;

export function createHold(changes: Changes, clock: Clock, log: FastifyBaseLogger): Hold {
  return <T>({ tables, load, period = MINUTE }: HoldOptions<T>) => {
    let entry: CacheEntry<T> | undefined;
    let lastValue: T | undefined;
    let retryAt = Infinity;

    async function loadValue(now: Instant): Promise<T> {
      lastValue = await load(now, lastValue);
      return lastValue;
    }

    async function loadOrFallBack(now: Instant): Promise<T> {
      try {
        if (lastValue === undefined) return await loadValue(now);
        return await rejectOnAbort(loadValue(now), clock.timeout(RELOAD_TIMEOUT_MS));
      } catch (error) {
        retryAt = lastValue === undefined ? -Infinity : clock.now() + RETRY_DELAY_MS;
        if (lastValue === undefined) throw error;
        log.warn({ err: error, tables }, 'reload failed, serving the cached value');
        return lastValue;
      }
    }

    return () => {
      const now = clock.now();
      const stamp = changes.stamp(tables);
      const tick = Math.floor(now / period);
      if (entry?.stamp !== stamp || entry.tick !== tick || now >= retryAt) {
        retryAt = Infinity;
        entry = { stamp, tick, value: loadOrFallBack(now) };
      }
      return entry.value;
    };
  };
}

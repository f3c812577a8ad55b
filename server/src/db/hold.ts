import { type Instant, MINUTE } from '@campus/core/campus-time';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from '../services/clock';
import type { Changes, TableName } from './changes';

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
    let held: { stamp: number; tick: number; value: Promise<T> } | undefined;
    let last: T | undefined;

    async function reload(now: Instant): Promise<T> {
      last = await load(now, last);
      return last;
    }

    function fallBack(error: unknown): T {
      held = undefined;
      if (last === undefined) throw error;
      log.warn({ err: error, tables }, 'serving the last good copy');
      return last;
    }

    return () => {
      const now = clock.now();
      const stamp = changes.stamp(tables);
      const tick = Math.floor(now / period);
      if (held?.stamp !== stamp || held.tick !== tick)
        held = { stamp, tick, value: reload(now).catch(fallBack) };
      return held.value;
    };
  };
}

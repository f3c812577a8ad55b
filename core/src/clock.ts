import type { Instant } from './campus-time';

export interface Clock {
  now: () => Instant;
  /** A signal that aborts once that many milliseconds have passed. */
  timeout: (milliseconds: number) => AbortSignal;
}

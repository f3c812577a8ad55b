import type { Instant } from '@campus/core/campus-time';

export interface Clock {
  now: () => Instant;
  /** A signal that aborts once that many milliseconds have passed. */
  timeout: (milliseconds: number) => AbortSignal;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  timeout: (milliseconds) => AbortSignal.timeout(milliseconds),
};

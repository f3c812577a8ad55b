import type { Clock } from '@campus/core/clock';

export type { Clock };

export const systemClock: Clock = {
  now: () => Date.now(),
  timeout: (milliseconds) => AbortSignal.timeout(milliseconds),
};

import type { Instant } from '@campus/core/campus-time';
import * as z from 'zod/mini';
import type { Device, ScheduledNotice } from '../device/device';
import { preference, type Preferences } from './preferences';

/** iOS keeps no more than this many pending. */
const PENDING_LIMIT = 64;

const channelsByPriority = ['shuttles', 'classes'] as const;
export type ScheduledChannel = (typeof channelsByPriority)[number];

// Remembered, so that a channel whose data is still loading keeps its notices while another's change.
const wanted = preference<ScheduledNotice[]>(
  'notices',
  z.array(
    z.object({
      id: z.string(),
      channel: z.enum(channelsByPriority),
      title: z.string(),
      body: z.string(),
      path: z.string(),
      at: z.number(),
    }),
  ),
  [],
  'personal',
);

/** The notices that fit on a phone: every shuttle reminder first, then the soonest classes. */
export function planNotices(notices: readonly ScheduledNotice[], now: Instant): ScheduledNotice[] {
  const coming = notices.filter(({ at }) => at > now).sort((a, b) => a.at - b.at);
  return channelsByPriority
    .flatMap((channel) => coming.filter((notice) => notice.channel === channel))
    .slice(0, PENDING_LIMIT);
}

export interface Notices {
  /** Replaces one channel's pending notices. */
  set: (channel: ScheduledChannel, notices: readonly ScheduledNotice[]) => Promise<void>;
  clear: () => Promise<void>;
}

export function createNotices({ notifications, now }: Device, preferences: Preferences): Notices {
  let queue = Promise.resolve();
  const inTurn = (work: () => Promise<void>): Promise<void> => (queue = queue.then(work).catch(console.warn));
  return {
    async set(channel, notices) {
      const others = preferences.get(wanted).filter((notice) => notice.channel !== channel);
      await Promise.all([
        preferences.set(wanted, [...others, ...planNotices(notices, now())]),
        inTurn(() => notifications.schedule(planNotices(preferences.get(wanted), now()))),
      ]);
    },
    clear: () => inTurn(notifications.clear),
  };
}

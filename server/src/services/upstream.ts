import type { Person } from '@campus/core/adapter';
import { ApiError } from '@campus/core/api/errors';
import type { Instant } from '@campus/core/campus-time';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import type { Viewer } from '../http/gate';
import { rejectOnAbort } from './reject-on-abort';

export const UPSTREAM_TIMEOUT_MS = 8000;
const REUSE_MS = 30_000;
const PEOPLE_HELD = 5000;

/**
 * Asks a university system about one person at a time. Calls for the same person share one request and, briefly,
 * its answer. Every failure becomes a 503, so that an upstream's refusal can never end a session.
 */
export function upstream<T>(
  { clock, log }: Context,
  system: string,
  ask: (person: Person, signal: AbortSignal) => Promise<T>,
): (viewer: Viewer) => Promise<T> {
  const answers = new LRUCache<string, { askedAt: Instant; answer: Promise<T> }>({ max: PEOPLE_HELD });

  async function askInTime(person: Person): Promise<T> {
    const signal = clock.timeout(UPSTREAM_TIMEOUT_MS);
    try {
      // A campus's own module may ignore the signal.
      return await rejectOnAbort(ask(person, signal), signal);
    } catch (error) {
      answers.delete(person.universityId);
      log.warn({ err: error }, `the ${system} failed`);
      throw new ApiError('unavailable', `The ${system} isn't answering. Try again in a moment.`);
    }
  }

  return async ({ universityId, roles }) => {
    if (!universityId)
      throw new ApiError(
        'unavailable',
        `Your sign-in gave no university id, so the ${system} can't find you.`,
      );
    let entry = answers.get(universityId);
    if (!entry || clock.now() - entry.askedAt >= REUSE_MS) {
      entry = { askedAt: clock.now(), answer: askInTime({ universityId, roles }) };
      answers.set(universityId, entry);
    }
    return entry.answer;
  };
}

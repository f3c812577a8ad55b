import { once } from 'node:events';
import type { AdapterHost } from '@campus/core/adapter';
import PQueue from 'p-queue';
import * as z from 'zod/mini';
import { readJson } from '../read-json';

// The whole campus shares the token's quota, which runs out near twelve calls at once.
const PARALLEL_CALLS = 4;
const LOW_QUOTA = 250;
const THROTTLED_PAUSE_MS = 1000;
const MOST_PAGES = 40;

/** Canvas says this both of a person it doesn't know and where the token may not act as others. */
export class UnknownUser extends Error {}

/** Reads every page of a list, as one person. */
export type ListReader = <T>(path: string, query: [string, string][], item: z.ZodMiniType<T>) => Promise<T[]>;

export interface CanvasApi {
  origin: string;
  actAs: (universityId: string, signal: AbortSignal) => ListReader;
}

export function connectToCanvas({ setting, addressSetting, clock }: AdapterHost): CanvasApi {
  const { origin } = new URL(addressSetting('CANVAS_URL'));
  const idKind = setting('CANVAS_ID_KIND', 'sis_user_id');
  const headers = {
    authorization: `Bearer ${setting('CANVAS_TOKEN')}`,
    accept: 'application/json+canvas-string-ids',
    'user-agent': 'UniversityCampus/1',
  };
  const queue = new PQueue({ concurrency: PARALLEL_CALLS });

  function pauseEveryone(): void {
    if (queue.isPaused) return;
    queue.pause();
    void once(clock.timeout(THROTTLED_PAUSE_MS), 'abort').then(() => queue.start());
  }

  async function tryPage(
    url: string,
    signal: AbortSignal,
  ): Promise<{ body: string; next: string | undefined } | 'throttled'> {
    const response = await fetch(url, { headers, redirect: 'error', signal });
    const body = await response.text();
    const quota = Number(response.headers.get('x-rate-limit-remaining') ?? Infinity);
    queue.concurrency = quota < LOW_QUOTA ? 1 : PARALLEL_CALLS;
    if (response.status === 429 || (response.status === 403 && body.includes('Rate Limit Exceeded'))) {
      pauseEveryone();
      return 'throttled';
    }
    if (response.status === 401 && body.includes('Invalid as_user_id')) {
      throw new UnknownUser("Canvas doesn't know this person, or CANVAS_TOKEN may not act as other users.");
    }
    if (!response.ok) throw new Error(`Canvas answered with status ${response.status}.`);
    return { body, next: /<([^>]+)>; *rel="next"/.exec(response.headers.get('link') ?? '')?.[1] };
  }

  function actAs(universityId: string, signal: AbortSignal): ListReader {
    // An empty id would run as the service account, and one with no prefix could pick somebody else.
    if (!universityId.trim()) throw new Error('There is no university id to act as.');
    const user = `${idKind}:${universityId}`;
    // Those who came first finish first, so that under load some are served instead of all timing out.
    const priority = -clock.now();

    function checkedLink(link: string): string {
      const url = new URL(link);
      if (url.origin !== origin || url.searchParams.get('as_user_id') !== user)
        throw new Error("Canvas's next page is on another host or for another user.");
      return link;
    }

    return async <T>(path: string, query: [string, string][], item: z.ZodMiniType<T>) => {
      const pages: T[][] = [];
      let url = `${origin}/api/v1/${path}?${new URLSearchParams([...query, ['per_page', '100'], ['as_user_id', user]]).toString()}`;
      while (pages.length < MOST_PAGES) {
        const page = await queue.add(() => tryPage(url, signal), { signal, priority });
        if (page === 'throttled') continue;
        pages.push(readJson(page.body, z.array(item)));
        if (!page.next) return pages.flat();
        url = checkedLink(page.next);
      }
      throw new Error(`Canvas has over ${MOST_PAGES} pages of ${path}.`);
    };
  }

  return { origin, actAs };
}

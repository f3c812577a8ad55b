import { hash } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import { feedPolicies } from '@campus/core/features/feeds/kinds';
import type { Response } from 'undici';
import type { Context } from '../../context';
import { MEGABYTE } from '../../imports/file-text';
import { ImportRefused } from '../../imports/reading';
import type { FeedRow } from './tables';

export const DOWNLOAD_TIMEOUT_MS = 60_000;
const NOT_MODIFIED = 304;

type Validators = Pick<FeedRow, 'etag' | 'lastModified'>;

export interface Download extends Validators {
  body: Buffer;
  digest: string;
}

/** Counts decompressed bytes, so the limit also stops a compression bomb. */
async function readBody(response: Response, maxMegabytes: number): Promise<Buffer> {
  function assertWithinLimit(byteCount: number): void {
    if (byteCount > maxMegabytes * MEGABYTE)
      throw new ImportRefused(`The feed is over the limit of ${maxMegabytes} MB.`);
  }

  assertWithinLimit(Number(response.headers.get('content-length')));
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    assertWithinLimit(byteCount);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function toRefusal(error: Error, signal: AbortSignal): ImportRefused {
  if (error instanceof ImportRefused) return error;
  if (signal.aborted)
    return new ImportRefused(`The feed didn't arrive within ${DOWNLOAD_TIMEOUT_MS / 1000} seconds.`);
  // `fetch` wraps connection errors in a TypeError.
  if (error.cause instanceof Error) return toRefusal(error.cause, signal);
  const { code, message } = error as NodeJS.ErrnoException;
  if (code === 'ENOTFOUND') return new ImportRefused("The feed's site wasn't found. Check the address.");
  return new ImportRefused(`The feed couldn't be downloaded (${message || code}).`);
}

/**
 * Resolves with null if the server answers 304 to `validators`.
 * Rejects with `ImportRefused` on any network or HTTP failure.
 */
export async function downloadFeed(
  { settings, clock }: Context,
  { kind, url }: Pick<FeedRow, 'kind' | 'url'>,
  validators?: Validators,
): Promise<Download | null> {
  const { fetch } = await import('undici');
  const { createPublicAgent } = await import('./public-network');
  const dispatcher = createPublicAgent(settings.FEED_ALLOWED_HOSTS);
  const signal = clock.timeout(DOWNLOAD_TIMEOUT_MS);
  const headers = {
    'user-agent': `UniversityCampus (+${settings.PUBLIC_URL})`,
    ...(validators?.etag && { 'if-none-match': validators.etag }),
    ...(validators?.lastModified && { 'if-modified-since': validators.lastModified }),
  };
  try {
    // `fetch` also rejects these, but with the password in its message.
    const { username, password } = new URL(url);
    if (username || password) throw new ImportRefused('Use an address with no user name or password in it.');

    const response = await fetch(url, { dispatcher, signal, headers });
    if (validators && response.status === NOT_MODIFIED) return null;
    if (!response.ok)
      throw new ImportRefused(
        `The feed's site answered ${response.status} (${STATUS_CODES[response.status] ?? 'error'}).`,
      );
    const body = await readBody(response, feedPolicies[kind].maxMegabytes);
    return {
      body,
      digest: hash('sha256', body),
      etag: response.headers.get('etag'),
      lastModified: response.headers.get('last-modified'),
    };
  } catch (error) {
    throw toRefusal(error as Error, signal);
  } finally {
    await dispatcher.destroy();
  }
}

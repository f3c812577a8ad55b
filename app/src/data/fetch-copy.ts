import { createClient } from '@campus/core/api/client';
import type { Endpoint, Input, Output } from '@campus/core/api/endpoint';
import type { Instant } from '@campus/core/campus-time';
import type { Session } from '@campus/core/features/accounts/session';
import type { Device } from '../device/device';

const NOT_MODIFIED = 304;

/** A reply as the caches hold it. */
export interface Copy<T = unknown> {
  value: T;
  fetchedAt: Instant;
  etag?: string;
  /** A later version may read more of the same reply, so it can't go by this copy's ETag. */
  readBy?: string;
}

/** A phone's HTTP cache drops large replies when it likes, so public copies are revalidated here. */
export async function fetchCopy<E extends Endpoint>(
  { device, session }: { device: Device; session: Session },
  endpoint: E,
  input: Input<E>,
  last: Copy<Output<E>> | undefined,
): Promise<Copy<Output<E>>> {
  if (endpoint.access !== 'public')
    return { value: await session.call(endpoint, input), fetchedAt: device.now() };

  const knownEtag = last?.readBy === device.appVersion ? last.etag : undefined;
  let etag = knownEtag;
  let unchanged = false;
  const call = createClient(async (path, request) => {
    const headers = { ...request.headers, ...(knownEtag && { 'if-none-match': knownEtag }) };
    const response = await fetch(device.serverUrl + path, { ...request, headers });
    unchanged = response.status === NOT_MODIFIED;
    if (response.ok) etag = response.headers.get('etag') ?? undefined;
    return response;
  });
  const value = await call(endpoint, input).catch((error: unknown) => {
    if (unchanged && last) return last.value;
    throw error;
  });
  return { value, etag, readBy: device.appVersion, fetchedAt: device.now() };
}

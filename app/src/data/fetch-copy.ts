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
  cached: Copy<Output<E>> | undefined,
): Promise<Copy<Output<E>>> {
  if (endpoint.access !== 'public')
    return { value: await session.call(endpoint, input), fetchedAt: device.now() };

  const cachedEtag = cached?.readBy === device.appVersion ? cached.etag : undefined;
  let response: Response | undefined;
  try {
    const value = await session.call(endpoint, input, {
      headers: cachedEtag ? { 'if-none-match': cachedEtag } : undefined,
      onResponse: (received) => (response = received),
    });
    const etag = response?.headers.get('etag') ?? undefined;
    return { value, etag, readBy: device.appVersion, fetchedAt: device.now() };
  } catch (error) {
    if (cached && response?.status === NOT_MODIFIED) return { ...cached, fetchedAt: device.now() };
    throw error;
  }
}

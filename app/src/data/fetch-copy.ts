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
  /** The `buildId` that validated `value`. Another build may read more of the same reply, so it can't go by this copy's ETag. */
  readBy?: string;
}

/** Revalidates `cached` by its ETag. The HTTP cache can't: it evicts large replies and never holds personal ones. */
export async function fetchCopy<E extends Endpoint>(
  { device, session }: { device: Device; session: Session },
  endpoint: E,
  input: Input<E>,
  cached: Copy<Output<E>> | undefined,
): Promise<Copy<Output<E>>> {
  const userId = session.state().profile?.id;
  // A browser uses a preloaded response only for a request with no extra headers.
  const isPreloaded = device.preloadedPaths?.includes(endpoint.path);
  const cachedEtag = cached?.readBy === device.buildId && !isPreloaded ? cached.etag : undefined;
  let response: Response | undefined;
  try {
    const value = await session.call(endpoint, input, {
      headers: cachedEtag ? { 'if-none-match': cachedEtag } : undefined,
      onResponse: (received) => (response = received),
    });
    const etag = response?.headers.get('etag') ?? undefined;
    return { value, etag, readBy: device.buildId, fetchedAt: device.now() };
  } catch (error) {
    const belongsToPreviousUser = endpoint.access !== 'public' && session.state().profile?.id !== userId;
    if (!cached || response?.status !== NOT_MODIFIED || belongsToPreviousUser) throw error;
    return { ...cached, fetchedAt: device.now() };
  }
}

import type { Client } from '@campus/core/api/client';
import type { Endpoint } from '@campus/core/api/endpoint';
import type { Instant } from '@campus/core/campus-time';
import { createSession, type Session, type SignInResult } from '@campus/core/features/accounts/session';
import { QueryClient } from '@tanstack/react-query';
import type { Device } from '../device/device';
import { type Cache, createCache } from './cache';
import { createNotices, type Notices } from './notices';
import { type Observable, observable } from './observable';
import { loadPreferences, type Preferences } from './preferences';

const FRESH_FOR_MS = 30_000;

/** The app without its screens. The phone's background task runs on this alone. */
export interface Runtime {
  device: Device;
  session: Session;
  api: Client;
  preferences: Preferences;
  notices: Notices;
  /** The time that screens show. It moves on each minute, and with each refresh. */
  clock: Observable<Instant>;
  client: QueryClient;
  publicCache: Cache;
  /** Replaced whenever the signed-in person changes. */
  personalCache: Observable<Cache>;
  /** How the sign-in ended, if the app was started by one. */
  launchSignIn: SignInResult | null;
  /** The cached copy, or else the server's. */
  read: Cache['renew'];
  /** Asks the server, and caches its reply. */
  renew: Cache['renew'];
  /** Fetches again what is on show from these endpoints, or from all. */
  invalidate: (endpoints?: readonly Endpoint[]) => Promise<void>;
}

export async function startRuntime(device: Device, keptUntilSignOut: readonly Endpoint[]): Promise<Runtime> {
  const session = createSession(device, 'app');
  const [launchSignIn, storedPreferences] = await Promise.all([
    session.start(),
    loadPreferences(device.storage),
  ]);
  // A sign-in may have erased the previous user's preferences after they were read.
  const preferences = launchSignIn ? await loadPreferences(device.storage) : storedPreferences;
  const notices = createNotices(device, preferences);
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: FRESH_FOR_MS,
        gcTime: Infinity,
      },
    },
  });
  let userId = session.state().profile?.id;

  const openPersonalCache = (): Cache =>
    createCache({
      device,
      session,
      client,
      store: device.storage.personal,
      owner: userId ?? 'guest',
      lifetimeOf: (endpoint) => (keptUntilSignOut.includes(endpoint) ? 'kept' : 'day'),
    });
  const publicCache = createCache({
    device,
    session,
    client,
    store: device.storage.shared,
    owner: 'public',
    lifetimeOf: () => 'year',
  });
  const personalCache = observable(openPersonalCache());
  const cacheOf = ({ access }: Endpoint): Cache => (access === 'public' ? publicCache : personalCache.get());

  session.subscribe(() => {
    const nextUserId = session.state().profile?.id;
    if (nextUserId === userId) return;
    if (userId) void notices.clear();
    userId = nextUserId;
    personalCache.get().close();
    personalCache.set(openPersonalCache());
    preferences.forgetPersonal();
  });

  return {
    device,
    session,
    api: session.call,
    preferences,
    notices,
    clock: observable(device.now()),
    client,
    publicCache,
    personalCache,
    launchSignIn,
    async read(endpoint, input) {
      const { optionsFor, hasExpired, renew } = cacheOf(endpoint);
      const copy = await client.ensureQueryData(optionsFor(endpoint, input));
      return hasExpired(endpoint, copy, device.now()) ? renew(endpoint, input) : copy.value;
    },
    renew: (endpoint, input) => cacheOf(endpoint).renew(endpoint, input),
    invalidate: (endpoints) =>
      client.invalidateQueries({
        predicate: ({ queryKey }) => endpoints?.some(({ path }) => path === queryKey[0]) ?? true,
      }),
  };
}

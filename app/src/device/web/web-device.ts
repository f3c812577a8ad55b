import { createSessionCrypto } from '@campus/core/features/accounts/web-crypto';
import { version } from '../../../package.json';
import type { Device } from '../device';
import { connectivity } from './connectivity';
import { isApple, links, share } from './links';
import { deviceLocation } from './location';
import { notifications } from './notifications';
import { signIn } from './sign-in';
import { storage } from './storage';

export const webDevice: Device = {
  platform: 'web',
  appStore: isApple ? 'apple' : 'google',
  appVersion: version,
  // The entry bundle's URL contains a hash of the app's code.
  buildId: import.meta.url,
  preloadedPaths: Array.from(
    document.querySelectorAll<HTMLLinkElement>('link[rel=preload][as=fetch]'),
    ({ href }) => new URL(href).pathname,
  ),
  serverUrl: location.origin,
  now: () => Date.now(),
  ...createSessionCrypto(crypto),
  storage,
  signIn,
  location: deviceLocation,
  notifications,
  links,
  connectivity,
  addToCalendar: async (entry) => (await import('./calendar-file')).downloadCalendarFile(entry),
  share,
};

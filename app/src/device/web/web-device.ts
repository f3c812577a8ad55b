import { version } from '../../../package.json';
import type { Device } from '../device';
import { connectivity } from './connectivity';
import { isApple, links, share } from './links';
import { deviceLocation } from './location';
import { notifications } from './notifications';
import { signIn } from './sign-in';
import { storage } from './storage';

const base64url = (bytes: Uint8Array): string =>
  btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

export const webDevice: Device = {
  platform: 'web',
  appStore: isApple ? 'apple' : 'google',
  appVersion: version,
  // The entry bundle's URL contains a hash of the app's code.
  buildId: import.meta.url,
  serverUrl: location.origin,
  now: () => Date.now(),
  randomToken: () => base64url(crypto.getRandomValues(new Uint8Array(32))),
  sha256: async (text) =>
    base64url(new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text)))),
  storage,
  signIn,
  location: deviceLocation,
  notifications,
  links,
  connectivity,
  addToCalendar: async (entry) => (await import('./calendar-file')).downloadCalendarFile(entry),
  share,
};

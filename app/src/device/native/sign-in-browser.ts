import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { SignInBrowser } from '../device';
import { resolveWithin } from './resolve-within';

const INITIAL_URL_TIMEOUT_MS = 3000;

/** Android answers only once there is an activity, and a launch for the background task never has one. */
function getInitialUrl(): Promise<string | null> {
  return resolveWithin(Linking.getInitialURL(), INITIAL_URL_TIMEOUT_MS);
}

export function createSignInBrowser(returnUrl: string): SignInBrowser {
  return {
    returnUrl,
    refreshTokenIn: 'secrets',
    async open(url) {
      // On iOS this leaves no sign-on cookie for the phone's next user, and avoids a system prompt.
      const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
      return result.type === 'success' ? result.url : null;
    },
    // Android may kill the app while the user is in the browser, and the return link then relaunches it.
    async takeLaunchReturn() {
      const link = await getInitialUrl();
      return link?.startsWith(`${returnUrl}?`) ? link : null;
    },
  };
}

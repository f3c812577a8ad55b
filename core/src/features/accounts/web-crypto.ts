import type { SessionHost } from './session-host';

function encodeBase64url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** For the console and the browser app. `webCrypto` is a parameter because Hermes has no such global. */
export function createSessionCrypto(webCrypto: Crypto): Pick<SessionHost, 'randomToken' | 'sha256'> {
  return {
    randomToken: () => encodeBase64url(webCrypto.getRandomValues(new Uint8Array(32))),
    sha256: async (text) =>
      encodeBase64url(
        new Uint8Array(await webCrypto.subtle.digest('SHA-256', new TextEncoder().encode(text))),
      ),
  };
}

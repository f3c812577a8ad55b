import type { Instant } from '../../campus-time';

/** Any call may reject, as when the disk is full. */
export interface Store {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export interface SignInBrowser {
  /** Where the server sends the browser back to, with a one-time code. */
  returnUrl: string;
  /** A browser leaves the refresh token in an HttpOnly cookie, and a phone keeps it in `secrets`. */
  refreshTokenIn: 'cookie' | 'secrets';
  /** Resolves with the return link, or null if the user cancels. A browser leaves the page instead. */
  open: (url: string) => Promise<string | null>;
  /** The return link that the app was started by, if any. */
  takeLaunchReturn: () => Promise<string | null>;
}

/** What a session asks of the phone or browser that it runs in. */
export interface SessionHost {
  /** The server's origin, with no slash at the end. */
  serverUrl: string;
  now: () => Instant;
  /** Random text of 43 URL-safe characters. */
  randomToken: () => string;
  /** The SHA-256 of the text, in base64url. */
  sha256: (text: string) => Promise<string>;
  signIn: SignInBrowser;
  storage: { shared: Store; personal: Store & { clear: () => Promise<void> }; secrets: Store };
}

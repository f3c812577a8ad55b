import { pathOf } from '@campus/core/api/client';
import { beginSignIn } from '@campus/core/features/accounts/sign-in-contract';
import { digest, randomSecret } from '@campus/server/features/accounts/secrets';

/** The start of a sign-in, as the app makes it. */
export function newSignIn(returnUrl: string, prompt?: 'login') {
  const [state, verifier] = [randomSecret(), randomSecret()];
  return {
    state,
    verifier,
    path: pathOf(beginSignIn, { returnUrl, state, challenge: digest(verifier), prompt }),
  };
}

/**
 * Stands in for the system browser on the sample OIDC sign-on: follows redirects with cookies, and posts `form`
 * to the page of accounts. Resolves with the first address that `stopAt` matches, by default the return link.
 */
export async function visitSignOn(
  url: string,
  form: Record<string, string>,
  stopAt = /(signed-in|\/)\?state=/,
) {
  const cookies = new Map<string, string>();
  while (!stopAt.test(url)) {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
      ...(url.includes('/accounts/') && { method: 'POST', body: new URLSearchParams(form) }),
    });
    const [location, text] = [response.headers.get('location'), await response.text()];
    if (!location) throw new Error(`Sign-in stopped with ${response.status}: ${text}`);
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.split('=')[0]!, cookie.split(';')[0]!);
    url = new URL(location, url).href;
  }
  return url;
}

export const queryOf = (url: unknown) => Object.fromEntries(new URL(String(url)).searchParams);

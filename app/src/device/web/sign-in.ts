import type { Device } from '../device';

export const signIn: Device['signIn'] = {
  returnUrl: location.origin + import.meta.env.BASE_URL,
  refreshTokenIn: 'cookie',
  open: (url) =>
    new Promise((resolve) => {
      // The page lives on only if the browser's Back button brings it out of storage.
      addEventListener('pageshow', ({ persisted }) => persisted && resolve(null));
      location.assign(url);
    }),
  takeLaunchReturn() {
    const { href, pathname, searchParams } = new URL(location.href);
    if (!searchParams.has('state')) return Promise.resolve(null);
    history.replaceState(null, '', pathname);
    return Promise.resolve(href);
  },
};

import type { Unsubscribe } from '../device';

export function subscribeToErrors(listener: (error: unknown) => void): Unsubscribe {
  const controller = new AbortController();
  const { signal } = controller;
  // An event with no error is a browser's own warning, such as ResizeObserver's.
  addEventListener('error', ({ error }) => error != null && listener(error), { signal });
  addEventListener('unhandledrejection', ({ reason }) => listener(reason), { signal });
  return () => controller.abort();
}

import type { Connectivity, Unsubscribe } from '../device';

function listen(events: string[], listener: () => void): Unsubscribe {
  const listening = new AbortController();
  for (const event of events) addEventListener(event, listener, { signal: listening.signal });
  return () => listening.abort();
}

export const connectivity: Connectivity = {
  onOnlineChange(listener) {
    listener(navigator.onLine);
    return listen(['online', 'offline'], () => listener(navigator.onLine));
  },
  onForegroundChange: (listener) => listen(['visibilitychange'], () => listener(!document.hidden)),
};

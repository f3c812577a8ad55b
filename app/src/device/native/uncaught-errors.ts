import type { Unsubscribe } from '../device';

// The default handler terminates a release build on a fatal error, which would cancel the crash report.
const FATAL_ERROR_DELAY_MS = 1500;

export function subscribeToUncaughtErrors(listener: (error: unknown) => void): Unsubscribe {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    setTimeout(() => defaultHandler(error, isFatal), isFatal ? FATAL_ERROR_DELAY_MS : 0);
    listener(error);
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}

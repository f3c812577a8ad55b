import { once } from 'node:events';

export function rejectOnAbort<T>(promise: Promise<T>, signal: AbortSignal): Promise<T> {
  return Promise.race([promise, once(signal, 'abort').then(() => Promise.reject(signal.reason as Error))]);
}

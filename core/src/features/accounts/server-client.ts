import { type Client, createClient } from '../../api/client';
import { MINUTE } from '../../campus-time';
import type { Program } from './sign-in-contract';

// The timeout for response headers. The console waits while the server reads whole files and feeds.
const timeoutsMs: Record<Program, number> = { app: 20_000, console: 10 * MINUTE };

export function serverClient(serverUrl: string, program: Program, accessToken?: string): Client {
  return createClient(async (path, { headers, signal, ...request }) => {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, timeoutsMs[program]);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      return await fetch(serverUrl + path, {
        ...request,
        headers: accessToken ? { ...headers, authorization: `Bearer ${accessToken}` } : headers,
        signal: controller.signal,
      });
    } finally {
      clearTimeout(timer);
    }
  });
}

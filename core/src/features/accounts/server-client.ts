import { type Client, createClient } from '../../api/client';
import { MINUTE } from '../../campus-time';
import type { Program } from './sign-in-contract';

// The timeout for response headers. The console waits while the server reads whole files and feeds.
const timeoutsMs: Record<Program, number> = { app: 20_000, console: 10 * MINUTE };
// A phone's HTTP client has no read timeout, so a stalled body would leave its query pending until a restart.
const BODY_TIMEOUT_MS = 2 * MINUTE;

export function serverClient(serverUrl: string, program: Program, accessToken?: string): Client {
  return (endpoint, input, options) => {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let timer = setTimeout(abort, timeoutsMs[program]);
    const callEndpoint = createClient(async (path, { headers, signal, ...request }) => {
      if (signal?.aborted) abort();
      signal?.addEventListener('abort', abort);
      const response = await fetch(serverUrl + path, {
        ...request,
        headers: accessToken ? { ...headers, authorization: `Bearer ${accessToken}` } : headers,
        signal: controller.signal,
      });
      clearTimeout(timer);
      timer = setTimeout(abort, BODY_TIMEOUT_MS);
      return response;
    });
    return callEndpoint(endpoint, input, options).finally(() => clearTimeout(timer));
  };
}

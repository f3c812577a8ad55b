import { UnreachableError } from '@campus/core/api/errors';
import { serverClient } from '@campus/core/features/accounts/server-client';
import { getConfig } from '@campus/core/features/config/contract';

const rejectOnAbort = (signal: AbortSignal) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

test.each([
  ['headers', (_url, { signal }) => rejectOnAbort(signal)],
  ['body', async (_url, { signal }) => ({ ok: true, json: () => rejectOnAbort(signal) })],
])('a response that stalls in its %s times out', async (_part, fetchStub) => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchStub);
  const result = serverClient('https://app.example.edu', 'app')(getConfig, {}).catch((error) => error);
  await jest.runAllTimersAsync();
  expect(await result).toBeInstanceOf(UnreachableError);
});

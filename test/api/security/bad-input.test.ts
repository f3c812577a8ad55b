import { hasJsonBody } from '@campus/core/api/endpoint';
import { toJsonSchema } from '@campus/server/http/openapi';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { startCampus } from '../../support/campus';
import { someone } from '../../support/sign-in';
import { createInputArbitrary } from './input-arbitraries';
import { enableAllFlags, seedPersonalRecords } from './personal-records';
import { getEndpointName, sendRequest } from './send-request';

const RUNS_PER_ENDPOINT = Number(process.env.FUZZ_RUNS ?? 10);

const campus = await startCampus();
afterAll(() => campus.close());
await enableAllFlags(campus);
const { student, gameId, prizeId } = await seedPersonalRecords(campus);
const knownIds = [student.viewer.userId, gameId, prizeId];

/** A new user with every role and grant. Each test signs in its own, to stay under the per-user rate limit. */
async function createSuperuserHeaders() {
  const account = someone({ affiliations: ['student', 'staff'], grants: { admin: true, areas: [] } });
  return (await campus.signIn(account)).headers();
}

test.each([
  ['is empty', ''],
  ['is truncated', '{"a":'],
  ['is not an object', 'null'],
  ['sets __proto__', '{"__proto__":{"admin":true}}'],
])('a JSON body that %s is refused by every endpoint', async (_description, body) => {
  const headers = await createSuperuserHeaders();
  for (const endpoint of campus.endpoints.filter(hasJsonBody)) {
    const { statusCode } = await sendRequest(campus, endpoint, headers, {}, body);
    expect(statusCode, getEndpointName(endpoint)).toBe(400);
  }
});

describe('generated input never causes a server error', () => {
  const endpointsWithInput = campus.endpoints.filter(
    ({ input, takesFile }) => takesFile || Object.keys(input.shape).length > 0,
  );

  test.each(endpointsWithInput)('$method $path', async (endpoint) => {
    const headers = await createSuperuserHeaders();
    await fc.assert(
      fc.asyncProperty(createInputArbitrary(toJsonSchema(endpoint.input), knownIds), async (input) => {
        expect((await sendRequest(campus, endpoint, headers, input)).statusCode).toBeLessThan(500);
      }),
      { numRuns: RUNS_PER_ENDPOINT, endOnFailure: true },
    );
  });

  test('nor do the records that it stored', async () => {
    const headers = await createSuperuserHeaders();
    await campus.context.changes.caughtUp();
    for (const endpoint of campus.endpoints.filter(({ method }) => method === 'GET'))
      expect((await sendRequest(campus, endpoint, headers)).statusCode, endpoint.path).toBeLessThan(500);
  });
});

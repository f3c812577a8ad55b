import { type Access, areas, isEditorAccess } from '@campus/core/access';
import type { Endpoint } from '@campus/core/api/endpoint';
import { afterAll, describe, expect, test } from 'vitest';
import { sampleAccounts } from '../../../dev/sample-campus/accounts';
import { startCampus } from '../../support/campus';
import { type Account, editorFor, someone } from '../../support/sign-in';
import { enableAllFlags, markers, seedPersonalRecords } from './personal-records';
import { getEndpointName, sendRequest } from './send-request';

const campus = await startCampus();
afterAll(() => campus.close());
await enableAllFlags(campus);
const { student, gameId } = await seedPersonalRecords(campus);

const accounts: Record<string, Account> = {
  alum: someone({ affiliations: ['alum'] }),
  student: 'student',
  otherStudent: someone(),
  studentEmployee: 'studentEmployee',
  lecturer: 'lecturer',
  ...Object.fromEntries(areas.map((area) => [`editor:${area}`, editorFor(area)])),
  admin: 'admin',
};
const headersByCaller = new Map<string, Record<string, string>>([['guest', {}]]);
for (const [caller, account] of Object.entries(accounts))
  headersByCaller.set(caller, (await campus.signIn(account)).headers());

const students = ['student', 'otherStudent', 'studentEmployee'];
const editors = [...areas.map((area) => `editor:${area}`), 'admin'];
const staff = ['studentEmployee', 'lecturer', ...editors];

/** Written independently of the server's rules. An `editor:<area>` rule admits that area's editor and the admin. */
const expectedCallers: Partial<Record<Access, string[]>> = {
  public: ['guest', 'alum', ...students, ...staff],
  'signed-in': ['alum', ...students, ...staff],
  member: [...students, ...staff],
  student: students,
  staff,
  editor: editors,
  admin: ['admin'],
};

describe('each endpoint admits exactly the expected callers', () => {
  test.each(campus.endpoints)('$method $path', async (endpoint) => {
    const admitted = new Set<string>();
    for (const [caller, headers] of headersByCaller) {
      // An array body fails validation after the access check, so no handler writes anything.
      const { statusCode } = await sendRequest(campus, endpoint, headers, {}, '[]');
      if (statusCode !== (caller === 'guest' ? 401 : 403)) admitted.add(caller);
    }
    expect(admitted).toEqual(new Set(expectedCallers[endpoint.access] ?? [endpoint.access, 'admin']));
  });
});

describe('the endpoint table', () => {
  const findEndpointNames = (predicate: (endpoint: Endpoint) => boolean) =>
    campus.endpoints.filter(predicate).map(getEndpointName);

  test('has no public endpoint under /me', () => {
    expect(findEndpointNames(({ path, access }) => /^\/me\b/.test(path) && access === 'public')).toEqual([]);
  });

  test('restricts /editing, /desk and /grants to editors', () => {
    expect(
      findEndpointNames(
        ({ path, access }) => /^\/(editing|desk|grants)\b/.test(path) && !isEditorAccess(access),
      ),
    ).toEqual([]);
  });

  test('lets guests write only to sign in and to report crashes', () => {
    const publicWrites = findEndpointNames(
      ({ method, path, access }) => access === 'public' && method !== 'GET' && !path.startsWith('/auth/'),
    );
    expect(publicWrites).toEqual(['POST /crashes']);
  });
});

describe('a student’s private records', () => {
  const { userId } = student.viewer;
  const { universityId } = sampleAccounts.student;

  /** Calls every GET endpoint, passing the student's identifiers as parameters. */
  async function readAllEndpoints(caller: string) {
    const input = { userId, id: userId, universityId, idOrEmail: universityId, gameId };
    const responses = [];
    for (const endpoint of campus.endpoints.filter(({ method }) => method === 'GET'))
      responses.push({
        endpoint,
        ...(await sendRequest(campus, endpoint, headersByCaller.get(caller)!, input)),
      });
    return responses;
  }

  async function findVisibleRecords(caller: string) {
    const text = (await readAllEndpoints(caller)).map(({ body }) => body).join('\n');
    return Object.entries(markers).flatMap(([kind, marker]) => (text.includes(marker) ? kind : []));
  }

  test('are visible to that student', async () => {
    expect(await findVisibleRecords('student')).toEqual(
      expect.arrayContaining(['balance', 'grade', 'reminder', 'announcement']),
    );
  });

  test.each(['guest', 'otherStudent', 'lecturer', 'editor:athletics', 'editor:registrar', 'admin'])(
    'are in no response to %s',
    async (caller) => {
      expect(await findVisibleRecords(caller)).toEqual([]);
    },
  );

  test('are never cacheable', async () => {
    const cacheable = (await readAllEndpoints('student')).filter(
      ({ endpoint, headers }) =>
        endpoint.access !== 'public' && headers['cache-control'] !== 'private, no-store',
    );
    expect(cacheable.map(({ endpoint }) => endpoint.path)).toEqual([]);
  });
});

import { expect, test } from 'vitest';
import { createCourseSource } from '../../adapters/src/canvas';
import { serveOnLoopback } from '../support/loopback-server';
import { adapterHost, patient, student } from './adapter-host';
import { startCanvas } from './canvas-stand-in';

const BIG_ID = '170000000000012345';
const course = (id, enrollment, more = {}) => ({
  id,
  name: `Course ${id}`,
  course_code: `C${id}`,
  term: { name: 'Spring' },
  enrollments: [{ type: 'student', ...enrollment }],
  ...more,
});
const work = (title, day, submissions) => ({
  course_id: BIG_ID,
  plannable: { title },
  plannable_date: `2027-03-${day}T04:59:00Z`,
  submissions,
});

async function connect(lists, intercept?, token = 'secret') {
  const canvas = await startCanvas({ 'sis_user_id:W1': lists }, intercept);
  const host = adapterHost({ CANVAS_URL: canvas.origin, CANVAS_TOKEN: token });
  const source = createCourseSource(host);
  return {
    ...canvas,
    clock: host.clock,
    courses: (person = student, signal = patient) => source.coursesOf(person, signal),
  };
}

test("a student's courses are read across pages, always as that student", async () => {
  const unread = { context_code: `course_${BIG_ID}`, read_state: 'unread', unread_count: 40 };
  const canvas = await connect({
    courses: [
      { id: '1', access_restricted_by_date: true },
      course('2', { type: 'observer' }),
      course(BIG_ID, { computed_current_grade: 'B+' }),
    ],
    announcements: [unread, { ...unread, read_state: 'read' }, unread],
    'planner/items': [
      work('A note', '09', false),
      work('Handed in', '10', { submitted: true }),
      work('Excused', '11', { excused: true }),
      work('Later', '20', { submitted: false }),
      work('Essay', '12', { submitted: false }),
    ],
  });

  expect(await canvas.courses()).toEqual([
    {
      id: BIG_ID,
      code: `C${BIG_ID}`,
      title: `Course ${BIG_ID}`,
      term: 'Spring',
      unreadCount: 2,
      nextDueTitle: 'Essay',
      nextDueAt: '2027-03-12T04:59:00.000Z',
      grade: 'B+',
      externalUrl: `${canvas.origin}/courses/${BIG_ID}`,
    },
  ]);
  expect(new Set(canvas.requests.map((url) => url.searchParams.get('as_user_id')))).toEqual(
    new Set(['sis_user_id:W1']),
  );
});

test('only a released grade is shown', async () => {
  const canvas = await connect({
    courses: [
      course('1', { computed_current_score: null, unposted_current_grade: 'F', computed_final_score: 12 }),
      course('2', { computed_current_grade: 'C' }, { hide_final_grades: true }),
      course('3', { computed_current_letter_grade: 'A', computed_current_score: 97 }),
      course('4', { computed_current_grade: null, computed_current_score: 0 }),
    ],
  });
  expect((await canvas.courses()).map(({ grade }) => grade)).toEqual([undefined, undefined, 'A', '0%']);
});

test('a teacher gets the next dated, published assignment and no grade', async () => {
  const canvas = await connect({
    courses: [course('7', { type: 'teacher' })],
    'courses/7/assignments': [
      { name: 'Undated', due_at: null },
      { name: 'Draft', due_at: '2027-03-09T00:00:00Z', published: false },
      { name: 'Midterm', due_at: '2027-04-01T00:00:00Z', published: true },
    ],
  });
  expect(await canvas.courses()).toMatchObject([{ nextDueTitle: 'Midterm', grade: undefined }]);
});

test('staff with no Canvas account have no courses, but an unknown student or a bad token is a failure', async () => {
  const canvas = await connect({});
  const staff = { universityId: 'W9', roles: ['staff'] };
  expect(await canvas.courses(staff)).toEqual([]);
  await expect(canvas.courses({ ...student, universityId: 'W9' })).rejects.toThrow(
    "doesn't know this person",
  );
  await expect((await connect({}, undefined, 'stale')).courses(staff)).rejects.toThrow('status 401');
});

test('an empty id never reaches Canvas, where it would run as the service account', async () => {
  const canvas = await connect({});
  await expect(canvas.courses({ ...student, universityId: ' ' })).rejects.toThrow('no university id');
  expect(canvas.requests).toEqual([]);
});

test('the token never follows a next page to another host', async () => {
  let calls = 0;
  const elsewhere = await serveOnLoopback((_request, response) => response.end(String(++calls)));
  const canvas = await connect({}, (response, url) =>
    response.setHeader('link', `<${elsewhere}/${url.search}>; rel="next"`).end('[]'),
  );
  await expect(canvas.courses()).rejects.toThrow('another host');
  expect(calls).toBe(0);
});

test.each([429, 403])('throttled with %i, it waits and then tries again', async (status) => {
  const askedAt = [];
  const canvas = await connect(
    { courses: [] },
    (response) =>
      askedAt.push(canvas.clock.now()) === 1 &&
      response.writeHead(status).end('403 Forbidden (Rate Limit Exceeded)'),
  );
  const answer = canvas.courses();
  await expect.poll(() => (canvas.clock.advance(250), askedAt.length)).toBe(2);
  expect(await answer).toEqual([]);
  expect(askedAt[1] - askedAt[0]).toBeGreaterThanOrEqual(1000);
});

test('a crowd makes four calls at a time, and one who gives up makes none', async () => {
  const waiting = [];
  let open = false;
  const canvas = await connect(
    { courses: [] },
    () => !open && new Promise((resolve) => waiting.push(() => resolve(false))),
  );
  const crowd = Array.from({ length: 9 }, () => canvas.courses());
  const impatient = new AbortController();
  const abandoned = canvas.courses(student, impatient.signal);
  await expect.poll(() => waiting.length).toBe(4);

  impatient.abort();
  await expect(abandoned).rejects.toThrow('aborted');
  expect(canvas.requests).toHaveLength(4);
  open = true;
  for (const release of waiting) release();
  await Promise.all(crowd);
  expect(canvas.requests).toHaveLength(9);
});

test.each([
  ['an error', (response) => response.writeHead(500).end(), 'status 500'],
  ['a page', (response) => response.end('<html>Maintenance'), 'not JSON'],
  ['another shape', (response) => response.end('[{"id":7}]'), 'wrong at: 0.id'],
])('%s from Canvas is a failure, never an empty list', async (_, intercept, message) => {
  await expect((await connect({}, intercept)).courses()).rejects.toThrow(message);
});

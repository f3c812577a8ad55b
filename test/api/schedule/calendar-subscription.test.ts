import { createCalendarLink, revokeCalendarLink } from '@campus/core/features/calendar-subscription/contract';
import { changeClass } from '@campus/core/features/class-changes/contract';
import ical, { type VEvent } from 'node-ical';
import { expect } from 'vitest';
import { DATA_STRUCTURES, seedSchedule, TERM } from '../../scenarios/schedule';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';

const meeting = { courseId: `${TERM}:101`, date: '2027-03-08', startTime: '09:30' };

async function setUpSubscription(campus: TestCampus) {
  await seedSchedule(campus, [DATA_STRUCTURES]);
  const student = await campus.signIn('student');
  const { url } = await student(createCalendarLink, {});
  return { student, lecturer: await campus.signIn('lecturer'), url: url! };
}

async function fetchEvents(url: string) {
  const components = Object.values(ical.sync.parseICS(await (await fetch(url)).text()));
  return components.filter((component): component is VEvent => component?.type === 'VEVENT');
}

async function fetchMeetings(url: string, date: string) {
  return (await fetchEvents(url)).filter(
    ({ start, datetype }) => datetype === 'date-time' && start.toISOString().startsWith(date),
  );
}

test('a meeting keeps its campus time after the daylight saving change', async ({ campus }) => {
  const { url } = await setUpSubscription(campus);
  expect(await fetchMeetings(url, '2027-03-15')).toMatchObject([
    {
      summary: 'CS 240 Data Structures',
      location: 'Roebling Engineering Hall 101',
      start: new Date('2027-03-15T09:30-04:00'),
      end: new Date('2027-03-15T10:45-04:00'),
    },
  ]);
});

test("a holiday is an all-day event that replaces the day's meeting", async ({ campus }) => {
  const { url } = await setUpSubscription(campus);

  expect(await fetchMeetings(url, '2027-02-15')).toEqual([]);
  expect(await (await fetch(url)).text()).toContain(
    'DTSTART;VALUE=DATE:20270215\r\nDTEND;VALUE=DATE:20270216',
  );
});

test('a moved meeting keeps its UID', async ({ campus }) => {
  const { url, lecturer } = await setUpSubscription(campus);
  const [{ uid }] = await fetchMeetings(url, meeting.date);
  await lecturer(changeClass, {
    ...meeting,
    note: '',
    moveTo: { date: '2027-03-09', startTime: '11:00', location: 'SCI 204' },
  });

  expect(await fetchMeetings(url, meeting.date)).toEqual([]);
  expect(await fetchMeetings(url, '2027-03-09')).toMatchObject([
    { uid, location: 'Marsh Science Center 204' },
  ]);
});

test('a cancelled meeting is marked in its status and its summary', async ({ campus }) => {
  const { url, lecturer } = await setUpSubscription(campus);
  await lecturer(changeClass, { ...meeting, note: '', moveTo: null });

  expect(await fetchMeetings(url, meeting.date)).toMatchObject([
    { status: 'CANCELLED', summary: 'Cancelled: CS 240 Data Structures' },
  ]);
});

test('a note that looks like iCalendar syntax stays text', async ({ campus }) => {
  const { url, lecturer } = await setUpSubscription(campus);
  const note = 'Bring pens, paper; see C:\\docs 📚\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Extra event';
  await lecturer(changeClass, { ...meeting, note, moveTo: null });

  expect(await fetchMeetings(url, meeting.date)).toMatchObject([{ description: `Cancelled\n${note}` }]);
});

test('the feed is not cacheable by a proxy', async ({ campus }) => {
  const { url } = await setUpSubscription(campus);
  expect((await fetch(url)).headers.get('cache-control')).toContain('no-store');
});

test('a revoked link stays invalid after a new one is created', async ({ campus }) => {
  const { url, student } = await setUpSubscription(campus);
  await student(revokeCalendarLink, {});
  const { url: newUrl } = await student(createCalendarLink, {});

  expect((await fetch(url)).status).toBe(404);
  expect((await fetch(newUrl!)).status).toBe(200);
});

test('a mistyped token answers 404', async ({ campus }) => {
  const { url } = await setUpSubscription(campus);
  expect((await fetch(url.replace('/calendar/', '/calendar/x'))).status).toBe(404);
});

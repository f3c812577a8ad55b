import { DAY } from '@campus/core/campus-time';
import { listBuildings } from '@campus/core/features/buildings/contract';
import { getEvent, listEvents, listNextEvents, searchEvents } from '@campus/core/features/events/contract';
import { unmatchedPlaces } from '@campus/server/features/events/findings';
import { expect } from 'vitest';
import { publishEvent } from '../scenarios/home';
import { test } from '../support/api-test';
import type { TestCampus } from '../support/campus';
import { buildCalendar, buildEvent, type EventProperties } from '../support/feed-documents';

const importEvents = (campus: TestCampus, ...events: EventProperties[]) =>
  campus.import('events', 'events.ics', buildCalendar(...events));
const getTitles = ({ items }: { items: { title: string }[] }) => items.map(({ title }) => title);

test('one UID in three feeds, imported twice, is one event with a stable id', async ({ campus }) => {
  const ids = [];
  for (const source of ['a', 'b', 'c', 'c', 'b', 'a']) {
    await campus.import('events', 'events.ics', buildCalendar(buildEvent('Concert')), { source });
    ids.push(...(await campus.guest(listEvents, {})).items.map(({ id }) => id));
  }
  expect(ids).toEqual(Array(6).fill(ids[0]));
});

test('an event stays while any of its sources lists it', async ({ campus }) => {
  await importEvents(campus, buildEvent('Concert'));
  await campus.import('events', 'music.ics', buildCalendar(buildEvent('Concert')));
  await importEvents(campus, buildEvent('Lecture'));
  expect(getTitles(await campus.guest(listEvents, {}))).toContain('Concert');
});

test('a past event stays after it leaves the calendar', async ({ campus }) => {
  await importEvents(campus, buildEvent('Concert'));
  const { id } = (await campus.guest(listEvents, {})).items[0]!;
  campus.clock.advance(7 * DAY);
  await importEvents(campus, buildEvent('Lecture'));
  expect(await campus.guest(getEvent, { id })).toMatchObject({ title: 'Concert' });
});

test('the location "Union" has no pin until a building has that alias', async ({ campus }) => {
  await importEvents(campus, buildEvent('Trivia', { LOCATION: 'Union' }));
  expect((await campus.guest(listEvents, {})).items).toMatchObject([{ buildingId: null }]);

  await campus.import(
    'buildings',
    'buildings.csv',
    'code,name,lat,lng,aliases\nPSU,Prescott Center,42.73,-75.3,Union',
  );
  const [building] = (await campus.guest(listBuildings, {})).items;
  expect((await campus.guest(listEvents, {})).items).toMatchObject([{ buildingId: building!.id }]);
});

test('an unmatched location is a finding unless it is online', async ({ campus }) => {
  await importEvents(
    campus,
    buildEvent('Trivia', { LOCATION: 'Union' }),
    buildEvent('Webinar', { LOCATION: 'Zoom' }),
  );
  expect(await unmatchedPlaces(campus.context)).toMatchObject([
    { alias: { type: 'buildings', text: 'Union' } },
  ]);
});

test('a date range uses campus days', async ({ campus }) => {
  await importEvents(
    campus,
    buildEvent('All day before', { DTSTART: '20270309' }),
    buildEvent('Late', { DTSTART: '20270310T233000' }),
    buildEvent('Midnight after', { DTSTART: '20270311T000000' }),
  );
  expect(getTitles(await campus.guest(listEvents, { from: '2027-03-10', to: '2027-03-10' }))).toEqual([
    'Late',
  ]);
});

test('the category filter narrows the items but not the categories', async ({ campus }) => {
  await importEvents(
    campus,
    buildEvent('Concert', { CATEGORIES: 'Arts' }),
    buildEvent('Lecture', { CATEGORIES: 'Talks' }),
  );
  expect(await campus.guest(listEvents, { category: 'Arts' })).toMatchObject({
    items: [{ title: 'Concert' }],
    categories: ['Arts', 'Talks'],
  });
});

test('pages of 300 cover simultaneous events with no gap or repeat', async ({ campus }) => {
  await importEvents(campus, ...Array.from({ length: 350 }, (_, index) => buildEvent(`Talk ${index}`)));
  const first = await campus.guest(listEvents, {});
  const second = await campus.guest(listEvents, { after: first.next! });
  expect([first.items.length, second.items.length, second.next]).toEqual([300, 50, null]);
  expect(new Set([...getTitles(first), ...getTitles(second)]).size).toBe(350);
});

test("Home's next events omit cancelled events and running exhibitions", async ({ campus }) => {
  await importEvents(
    campus,
    buildEvent('Exhibition', { DTSTART: '20270201', DTEND: '20270401' }),
    buildEvent('Walk', { STATUS: 'CANCELLED' }),
    buildEvent('Concert'),
  );
  expect(getTitles(await campus.guest(listNextEvents, {}))).toEqual(['Concert']);
});

test('search omits past events', async ({ campus }) => {
  await importEvents(
    campus,
    buildEvent('Jazz brunch', { DTSTART: '20270301T110000' }),
    buildEvent('Jazz night'),
  );
  expect(getTitles(await campus.guest(searchEvents, { q: 'jazz' }))).toEqual(['Jazz night']);
});

test('an alumni-only event is served only while alumniPersona is on', async ({ campus }) => {
  const id = await publishEvent(campus, 'Reunion', ['alumni']);
  await expect(campus.guest(getEvent, { id })).rejects.toMatchObject({ code: 'not_found' });
  await campus.setFlag('alumniPersona', true);
  expect(await campus.guest(getEvent, { id })).toMatchObject({ title: 'Reunion' });
});

test('an event that has started is withdrawn once it is marked private', async ({ campus }) => {
  const times = { DTSTART: '20270301T090000', DTEND: '20270331T170000' };
  await importEvents(campus, buildEvent('Exhibit', times), buildEvent('Lecture'));
  await importEvents(campus, buildEvent('Exhibit', { ...times, CLASS: 'PRIVATE' }), buildEvent('Lecture'));
  expect(getTitles(await campus.guest(listEvents, {}))).toEqual(['Lecture']);
});

test('an invalid series does not keep an event published once it is marked private', async ({ campus }) => {
  await importEvents(campus, buildEvent('Interview'), buildEvent('Lecture'));
  await importEvents(
    campus,
    buildEvent('Interview', { CLASS: 'PRIVATE' }),
    buildEvent('Lecture'),
    buildEvent('Yoga', { DTSTART: 'soon', RRULE: 'FREQ=WEEKLY' }),
  );
  expect(getTitles(await campus.guest(listEvents, {}))).toEqual(['Lecture']);
});

test('an invalid entry that shares its UID does not delete its event', async ({ campus }) => {
  const importDates = (...starts: string[]) =>
    importEvents(campus, ...starts.map((DTSTART) => buildEvent('Play', { DTSTART })));
  await importDates('20270310T190000', '20270311T190000', '20270312T190000');
  await importDates('20270310T190000', '20270311T190000', 'Friday');
  expect((await campus.guest(listEvents, {})).items).toHaveLength(3);
});

test('another calendar does not republish an event that one marks private', async ({ campus }) => {
  const importOtherCalendar = () =>
    campus.import('events', 'other.ics', buildCalendar(buildEvent('Interview')));
  await importOtherCalendar();
  await importEvents(campus, buildEvent('Interview', { CLASS: 'PRIVATE' }), buildEvent('Lecture'));
  await importOtherCalendar();
  expect(getTitles(await campus.guest(listEvents, {}))).toEqual(['Lecture']);
});

test('a withdrawn event returns once it is no longer marked private', async ({ campus }) => {
  await campus.import('events', 'other.ics', buildCalendar(buildEvent('Interview')));
  await importEvents(campus, buildEvent('Interview', { CLASS: 'PRIVATE' }), buildEvent('Lecture'));
  await importEvents(campus, buildEvent('Interview'), buildEvent('Lecture'));
  expect(getTitles(await campus.guest(listEvents, {}))).toContain('Interview');
});

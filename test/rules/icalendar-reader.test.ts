import type { EventFields } from '@campus/core/features/events/fields';
import { eventsImport } from '@campus/server/features/events/import-events';
import { ImportRefused, type Reading } from '@campus/server/imports/reading';
import fc from 'fast-check';
import ical from 'ical-generator';
import { describe, expect, test } from 'vitest';
import { buildCalendar, buildEvent, type EventProperties } from '../support/feed-documents';
import { preview } from '../support/preview';

async function readFile(contents: string | Uint8Array, options?: Partial<Reading>) {
  const { records, problems } = await preview(eventsImport, 'events.ics', contents, options);
  return { events: records as (EventFields & { id: string })[], problems };
}

const readEvents = (...events: EventProperties[]) => readFile(buildCalendar(...events));

async function readStartTimes(...events: EventProperties[]) {
  return (await readEvents(...events)).events.map(({ startsAt }) => startsAt.slice(0, 16));
}

describe('times', () => {
  test.each([
    ['a floating time in campus time', 'DTSTART', '20270310T190000', '2027-03-11T00:00'],
    ['a UTC time', 'DTSTART', '20270310T190000Z', '2027-03-10T19:00'],
    ['an IANA zone with no VTIMEZONE', 'DTSTART;TZID=America/Chicago', '20270310T190000', '2027-03-11T01:00'],
    ['a Windows zone name', 'DTSTART;TZID=Pacific Standard Time', '20270310T190000', '2027-03-11T03:00'],
    ['a date as campus midnight', 'DTSTART;VALUE=DATE', '20270310', '2027-03-10T05:00'],
  ])('reads %s', async (_name, property, value, expected) => {
    expect(await readStartTimes({ UID: '1', SUMMARY: 'Talk', [property]: value })).toEqual([expected]);
  });

  test('an all-day event with DTEND equal to DTSTART lasts one day', async () => {
    const { events } = await readEvents(buildEvent('Fair', { DTSTART: '20270310', DTEND: '20270310' }));
    expect(events).toMatchObject([{ allDay: true, endsAt: '2027-03-11T05:00:00.000Z' }]);
  });
});

describe('recurrence', () => {
  const weekly = buildEvent('Trivia', { RRULE: 'FREQ=WEEKLY;COUNT=3' });

  test('a series keeps its wall-clock time across a clock change', async () => {
    expect(await readStartTimes(weekly)).toEqual([
      '2027-03-11T00:00',
      '2027-03-17T23:00',
      '2027-03-24T23:00',
    ]);
  });

  test('EXDATE removes one occurrence', async () => {
    expect(await readStartTimes({ ...weekly, EXDATE: '20270317T190000' })).toEqual([
      '2027-03-11T00:00',
      '2027-03-24T23:00',
    ]);
  });

  test('a moved occurrence keeps its id', async () => {
    const override = buildEvent('Trivia', { 'RECURRENCE-ID': '20270317T190000', DTSTART: '20270318T120000' });
    const [before, after] = [await readEvents(weekly), await readEvents(weekly, override)];
    expect(after.events[1]).toMatchObject({ id: before.events[1]!.id, startsAt: '2027-03-18T16:00:00.000Z' });
  });

  test('THISANDFUTURE also moves the later occurrences', async () => {
    const override = buildEvent('Trivia', {
      'RECURRENCE-ID;RANGE=THISANDFUTURE': '20270317T190000',
      DTSTART: '20270317T180000',
    });
    expect(await readStartTimes(weekly, override)).toEqual([
      '2027-03-11T00:00',
      '2027-03-17T22:00',
      '2027-03-24T22:00',
    ]);
  });

  test('a THISANDFUTURE move across a clock change keeps the time of day', async () => {
    const override = buildEvent('Trivia', {
      'RECURRENCE-ID;RANGE=THISANDFUTURE': '20270310T190000',
      DTSTART: '20270315T190000',
    });
    expect(await readStartTimes(weekly, override)).toEqual([
      '2027-03-15T23:00',
      '2027-03-22T23:00',
      '2027-03-29T23:00',
    ]);
  });

  test('a moved occurrence of a private series is private too', async () => {
    const override = buildEvent('Trivia', { 'RECURRENCE-ID': '20270317T190000', DTSTART: '20270318T120000' });
    expect(await readStartTimes({ ...weekly, CLASS: 'PRIVATE' }, override)).toEqual([]);
  });

  test('a monthly series on the 31st skips shorter months', async () => {
    const series = buildEvent('Deadline', {
      DTSTART: '20260131T100000',
      RRULE: 'FREQ=MONTHLY;UNTIL=20270701T000000Z',
    });
    expect(await readStartTimes(series)).toEqual(['2027-03-31T14:00', '2027-05-31T14:00']);
  });

  test('a yearly series on 29 February occurs only in leap years', async () => {
    const series = buildEvent('Leap day', { DTSTART: '20240229T100000', RRULE: 'FREQ=YEARLY' });
    expect(await readStartTimes(series)).toEqual(['2028-02-29T15:00']);
  });
});

describe('text', () => {
  test.each<[EventProperties, string, boolean]>([
    [{ SUMMARY: 'Concert', STATUS: 'CANCELLED' }, 'Concert', true],
    [{ SUMMARY: 'CANCELED: Concert' }, 'Concert', true],
    [{ SUMMARY: 'Concert (cancelled)' }, 'Concert', true],
    [{ SUMMARY: 'Cancelled Debts' }, 'Cancelled Debts', false],
  ])('%j has title %j and cancelled %j', async (properties, title, cancelled) => {
    expect((await readEvents(buildEvent('Event', properties))).events).toMatchObject([{ title, cancelled }]);
  });

  test('a line folded inside a UTF-8 character is unfolded before decoding', async () => {
    const bytes = Buffer.from(buildCalendar(buildEvent('Event', { SUMMARY: 'Caf\xc3\r\n \xa9' })), 'latin1');
    expect((await readFile(bytes)).events).toMatchObject([{ title: 'Café' }]);
  });

  test('a URL with a script scheme is dropped', async () => {
    expect((await readEvents(buildEvent('Talk', { URL: 'javascript:alert(1)' }))).events).toMatchObject([
      { url: null },
    ]);
  });

  test('a private event is not published', async () => {
    expect((await readEvents(buildEvent('Interview', { CLASS: 'PRIVATE' }))).events).toEqual([]);
  });
});

describe('bad input', () => {
  test.each<[string, EventProperties, string]>([
    ['an impossible date', { DTSTART: '20270230T100000' }, 'not a date or time'],
    ['an unknown zone', { 'DTEND;TZID=Mars/Olympus': '20270310T200000' }, 'Mars/Olympus'],
    ['a rule that repeats every second', { RRULE: 'FREQ=SECONDLY' }, 'must repeat daily'],
    ['a COUNT over the limit', { RRULE: 'FREQ=DAILY;COUNT=999999999' }, 'more than 2000 times'],
    ['too many RDATEs', { RDATE: Array(2001).fill('20270401T100000').join() }, 'more than 2000 dates'],
    [
      'a rule that matches no date',
      { RRULE: 'FREQ=YEARLY;BYDAY=MO,TU,WE;BYSETPOS=366' },
      "can't be worked out",
    ],
    ['deeply nested HTML', { DESCRIPTION: `${'<div>'.repeat(5000)}</div>` }, 'nested more than 200'],
  ])('%s is reported by line, and the other events are read', async (_name, properties, cause) => {
    const { events, problems } = await readEvents(buildEvent('Bad', properties), buildEvent('Good'));
    expect(problems).toMatchObject([{ line: 3, cause: expect.stringContaining(cause) }]);
    expect(events).toMatchObject([{ title: 'Good' }]);
  });

  test('too many endless series are refused before the rest of the file is parsed', async () => {
    const series = Array.from({ length: 1000 }, (_, index) =>
      buildEvent(`Class ${index}`, { RRULE: 'FREQ=DAILY' }),
    );
    let parsedCount = 0;
    const reading = readFile(buildCalendar(...series), { progress: (count) => (parsedCount = count) });
    await expect(reading).rejects.toThrow('more than 100,000 events');
    expect(parsedCount).toBe(200);
  });

  test.each(['COUNT=1', 'UNTIL=20270311T120000Z'])(
    'many daily series that end with %s are accepted',
    async (end) => {
      const series = Array.from({ length: 300 }, (_, index) =>
        buildEvent(`Class ${index}`, { RRULE: `FREQ=DAILY;${end}` }),
      );
      expect((await readEvents(...series)).events).toHaveLength(300);
    },
  );

  test('a web page is refused', async () => {
    await expect(readFile('<html>Sign in</html>')).rejects.toThrow('not an iCalendar');
  });
});

describe('properties', () => {
  const calendar = buildCalendar(
    buildEvent('Talk', { DTEND: '20270310T200000', RRULE: 'FREQ=WEEKLY;COUNT=2' }),
  );

  test('a title and start written by another library round-trip', async () => {
    const titles = fc.array(fc.constantFrom('Jazz', 'a,b', 'c;d', 'e:f', '"q"', '<b>', '音楽', '🎺'), {
      minLength: 1,
      maxLength: 40,
      size: 'max',
    });
    await fc.assert(
      fc.asyncProperty(titles, fc.nat(1e6), async (words, minuteOffset) => {
        const [title, start] = [words.join(' '), new Date(Date.UTC(2027, 0, 1, 0, minuteOffset))];
        const { events } = await readFile(ical({ events: [{ summary: title, start }] }).toString());
        expect(events).toMatchObject([{ title, startsAt: start.toISOString() }]);
      }),
    );
  });

  test('every truncated file is refused', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(calendar.trimEnd().length - 1), async (length) => {
        await expect(readFile(calendar.slice(0, length))).rejects.toThrow(ImportRefused);
      }),
    );
  });

  test('a corrupted file is read or refused, and throws nothing else', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(calendar.length), fc.string({ unit: 'binary-ascii' }), async (index, noise) => {
        const corrupted = calendar.slice(0, index) + noise + calendar.slice(index + 1);
        const outcome = await readFile(corrupted).then(
          () => 'read',
          (error: Error) => error.name,
        );
        expect(['read', 'ImportRefused']).toContain(outcome);
      }),
    );
  });
});

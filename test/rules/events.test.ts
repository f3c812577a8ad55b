import { addDays, HOUR, isoInstant } from '@campus/core/campus-time';
import { buildAgenda } from '@campus/core/features/events/agenda';
import {
  type DateRange,
  extendSelection,
  parseDateRange,
  serializeDateRange,
} from '@campus/core/features/events/date-range';
import { getMonthStart, getMonthWeeks } from '@campus/core/features/events/month-grid';
import { zoneNamed } from '@campus/server/zones';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const NOW = Date.parse('2027-03-08T09:00-05:00');
const zone = zoneNamed('America/New_York', NOW);
const dates = fc.nat(1500).map((dayOffset) => addDays('2026-01-01', dayOffset));

/** `start` and `end` are `DDTHH:MM` in March 2027, before the clock change. */
function createEvent(title: string, start: string, end = start, allDay = false) {
  const toInstant = (time: string) => new Date(`2027-03-${time}-05:00`).toISOString();
  return { title, startsAt: toInstant(start), endsAt: toInstant(end), allDay };
}

function listAgenda(events: ReturnType<typeof createEvent>[], range?: DateRange) {
  return buildAgenda(events, range, zone, NOW).map(({ day, event }) => `${day} ${event.title}`);
}

describe('buildAgenda', () => {
  test('keeps an event in progress and drops one that has ended', () => {
    const events = [
      createEvent('Ended', '08T07:00', '08T08:00'),
      createEvent('Running', '08T08:00', '08T10:00'),
    ];
    expect(listAgenda(events)).toEqual(['2027-03-08 Running']);
  });

  test('keeps an event with no end for an hour', () => {
    expect(listAgenda([createEvent('Old', '08T07:59'), createEvent('Recent', '08T08:30')])).toEqual([
      '2027-03-08 Recent',
    ]);
  });

  test.each([
    ['2027-03-09', []],
    ['2027-03-10', ['2027-03-10 Fair']],
    ['2027-03-11', []],
  ])('an all-day event on 10 March, filtered to %s, lists %j', (date, expected) => {
    expect(listAgenda([createEvent('Fair', '10T00:00', '11T00:00', true)], { from: date, to: date })).toEqual(
      expected,
    );
  });

  test('a date filter omits a party that began the evening before', () => {
    const party = createEvent('Party', '09T22:00', '10T02:00');
    expect(listAgenda([party], { from: '2027-03-10', to: '2027-03-10' })).toEqual([]);
  });

  test("lists a running exhibition after today's own events", () => {
    const events = [createEvent('Exhibition', '01T00:00', '12T00:00', true), createEvent('Talk', '08T19:00')];
    expect(listAgenda(events)).toEqual(['2027-03-08 Talk', '2027-03-08 Exhibition']);
  });

  test('lists each upcoming event once, in day order', () => {
    const upcomingEvent = fc.tuple(fc.nat(500), fc.nat(100)).map(([startHour, hourCount]) => ({
      startsAt: isoInstant(NOW + startHour * HOUR),
      endsAt: isoInstant(NOW + (startHour + hourCount) * HOUR),
      allDay: false,
    }));
    fc.assert(
      fc.property(fc.array(upcomingEvent), (events) => {
        const days = buildAgenda(events, undefined, zone, NOW).map(({ day }) => day);
        expect(days).toHaveLength(events.length);
        expect(days).toEqual(days.toSorted());
      }),
    );
  });
});

describe('date ranges', () => {
  test.each([
    ['week', '2027-03-08', '2027-03-08', '2027-03-14'],
    ['weekend', '2027-03-08', '2027-03-13', '2027-03-14'],
    ['weekend', '2027-03-14', '2027-03-14', '2027-03-14'],
  ])('%s on %s is %s to %s', (name, today, from, to) => {
    expect(parseDateRange(name, today)).toEqual({ from, to });
  });

  test.each(['', 'soon', '2027-02-30_2027-03-01', '2027-03-09_2027-03-08'])('%j is not a range', (value) => {
    expect(parseDateRange(value, '2027-03-08')).toBeUndefined();
  });

  test('any sequence of taps selects a range that round-trips through the URL', () => {
    fc.assert(
      fc.property(fc.array(dates, { minLength: 1 }), (taps) => {
        const range = taps.reduce<DateRange | undefined>(extendSelection, undefined)!;
        expect(parseDateRange(serializeDateRange(range), '2027-03-08')).toEqual(range);
      }),
    );
  });
});

test('the month grid holds the first and last day of any month', () => {
  fc.assert(
    fc.property(dates, (date) => {
      const expected = [getMonthStart(date), addDays(getMonthStart(date, 1), -1)];
      expect(getMonthWeeks(date).flat()).toEqual(expect.arrayContaining(expected));
    }),
  );
});

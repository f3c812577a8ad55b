import { addDays, dateAt, instantOf, mondayOf, timeAt, weekdayOf } from '@campus/core/campus-time';
import { zoneNamed } from '@campus/server/zones';
import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';

const NOW = Date.parse('2027-01-01');
const zones = [
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'America/Santiago',
].map((name) => zoneNamed(name, NOW, 'en-US'));
const [newYork] = zones;
const anyZone = fc.constantFrom(...zones);
const anyDate = fc.nat(730).map((dayCount) => addDays('2027-01-01', dayCount));

test('the campus date and time of an instant agree with Temporal', () => {
  fc.assert(
    fc.property(anyZone, fc.integer({ min: NOW, max: Date.parse('2029-01-01') }), (zone, instant) => {
      const expected = Temporal.Instant.fromEpochMilliseconds(instant)
        .toZonedDateTimeISO(zone.name)
        .toString()
        .slice(0, 16);
      expect(`${dateAt(zone, instant)}T${timeAt(zone, instant)}`).toBe(expected);
    }),
  );
});

test('the instant of a campus date and time agrees with Temporal', () => {
  fc.assert(
    fc.property(
      anyZone,
      anyDate,
      fc.constantFrom('00:00', '01:30', '02:15', '14:10', '23:59'),
      (zone, date, time) => {
        expect(instantOf(zone, date, time)).toBe(
          Temporal.ZonedDateTime.from(`${date}T${time}[${zone.name}]`).epochMilliseconds,
        );
      },
    ),
  );
});

test('a time skipped by daylight saving moves forward', () => {
  expect(instantOf(newYork, '2027-03-14', '02:30')).toBe(Date.parse('2027-03-14T03:30-04:00'));
});

test('a time repeated by daylight saving is the earlier one', () => {
  expect(instantOf(newYork, '2027-11-07', '01:30')).toBe(Date.parse('2027-11-07T01:30-04:00'));
});

test('a week runs from Monday to Sunday', () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      expect(weekdayOf(date)).toBe(Temporal.PlainDate.from(date).dayOfWeek);
      expect(addDays(mondayOf(date), weekdayOf(date) - 1)).toBe(date);
    }),
  );
});

import { isoDate } from '@campus/core/api/schemas';
import { type Instant, instantOf, type Zone } from '@campus/core/campus-time';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TIME = String.raw`(?:[T ](?<hour>[01]?\d|2[0-3]):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:\.\d+)?)?)?`;
const ZONE = String.raw` ?(?<offset>Z|UTC?|GMT|[ECMP][SD]T|(?:GMT)?[+-]\d\d:?\d\d)?$`;
const FORMS = [
  String.raw`^(?<year>\d{4})-(?<month>\d\d)-(?<day>\d\d)`,
  String.raw`^(?:[a-z]+,? )?(?<day>\d\d?) (?<month>[a-z]{3})[a-z]* (?<year>\d{4}|\d\d)`,
].map((date) => new RegExp(date + TIME + ZONE, 'i'));

/** Reads the dates of Atom and RSS. `Date.parse` would guess at anything else, and in the server's zone. */
export function feedDate(written: string, zone: Zone): Instant | undefined {
  const text = written.trim().replace(/\s+/g, ' ');
  const parts = FORMS.map((form) => form.exec(text)?.groups).find(Boolean);
  const { year = '', month = '', day = '', hour = '0', minute = '00', second = '00', offset } = parts ?? {};
  const monthNumber = String(MONTHS.indexOf(month.toLowerCase()) + 1 || month);
  const date = `${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isoDate.safeParse(date).success) return undefined;

  const time = `${hour.padStart(2, '0')}:${minute}`;
  const instant = offset ? Date.parse(`${date} ${time} ${offset}`) : instantOf(zone, date, time);
  return Number.isNaN(instant) ? undefined : instant + Number(second) * 1000;
}

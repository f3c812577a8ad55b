import { dateAt, timeAt, type Zone } from '../campus-time';
import { plainText, richText } from '../rich-text';
import type { ContentType } from './content-type';

const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

const displayWords: Record<string, string> = {
  alt: 'description',
  cents: 'amount',
  id: '',
  lat: 'latitude',
  lng: 'longitude',
  url: 'address',
};

/** A field's name in words: `startsAt` is "Starts at". */
export function fieldLabel(name: string): string {
  const words = name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('-', ' ')
    .toLowerCase()
    .replace(/\w+/g, (word) => displayWords[word] ?? word)
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function formatValue(value: unknown, zone: Zone): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') {
    const instant = INSTANT.test(value) ? Date.parse(value) : NaN;
    return Number.isNaN(instant) ? value : `${dateAt(zone, instant)} ${timeAt(zone, instant)}`;
  }
  const blocks = Array.isArray(value) && typeof value[0] === 'object' ? richText.parse(value) : [];
  if (blocks.length > 0) return plainText(blocks);
  const parts = Object.values(value ?? {}).map((part) => formatValue(part, zone));
  return parts.filter(Boolean).join(Array.isArray(value) ? '; ' : ' ');
}

/** The `value` of field `name` as an editor would type it in a spreadsheet: campus time, and whole currency units. */
export function formatField(
  { formatters }: Pick<ContentType, 'formatters'>,
  name: string,
  value: unknown,
  zone: Zone,
): string | number {
  const formatter = formatters?.[name];
  if (formatter && value != null) return formatter(value as never);
  // A number stays numeric: as text, a negative one would be escaped like a formula.
  if (typeof value === 'number') return name.endsWith('Cents') ? value / 100 : value;
  return formatValue(value, zone);
}

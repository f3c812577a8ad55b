import { dateAt, timeAt, type Zone } from '../campus-time';
import { plainText, richText } from '../rich-text';

const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

/** A field's name in words: `startsAt` is "Starts at". */
export function fieldLabel(name: string): string {
  const words = name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('-', ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1).replace(/\burl\b/, 'address');
}

/** Any field's value as an editor would write it in a spreadsheet, with times in campus time. */
export function fieldText(value: unknown, zone: Zone): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') {
    const instant = INSTANT.test(value) ? Date.parse(value) : NaN;
    return Number.isNaN(instant) ? value : `${dateAt(zone, instant)} ${timeAt(zone, instant)}`;
  }
  const blocks = Array.isArray(value) && typeof value[0] === 'object' ? richText.parse(value) : [];
  if (blocks.length > 0) return plainText(blocks);
  const parts = Object.values(value ?? {}).map((part) => fieldText(part, zone));
  return parts.filter(Boolean).join(Array.isArray(value) ? '; ' : ' ');
}

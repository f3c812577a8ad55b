import type { CampusFormat } from '../../campus-format';
import { dateAt, type Instant, type Zone } from '../../campus-time';
import type { Headline } from './contract';

/** "Today", "Athletics · Mar 3" or, for another year, "Dec 9, 2026". */
export function formatDateline(
  { publishedAt, tag }: Pick<Headline, 'publishedAt' | 'tag'>,
  zone: Zone,
  format: CampusFormat,
  now: Instant,
): string {
  const date = dateAt(zone, Date.parse(publishedAt));
  const isThisYear = date.slice(0, 4) === dateAt(zone, now).slice(0, 4);
  const day = format.day(date, now, isThisYear ? 'monthDay' : 'withYear');
  return tag === 'athletics' ? `Athletics · ${day}` : day;
}

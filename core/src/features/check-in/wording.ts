import type { CampusFormat } from '../../campus-format';
import { dateAt, HOUR, type Instant, type Zone } from '../../campus-time';
import { type CheckInOffer, getWindowRefusal } from './rules';

/** A time this near needs no date, even past midnight. */
const OMIT_DATE_WITHIN_MS = 6 * HOUR;

/** "Check-in opens Tue, Mar 9 at 6:00 PM", "Check-in closes at 9:00 PM" or "Check-in has closed". */
export function describeWindow(offer: CheckInOffer, zone: Zone, format: CampusFormat, now: Instant): string {
  const refusal = getWindowRefusal(offer, now);
  if (refusal === 'closed') return 'Check-in has closed';
  const [verb, instant] = refusal === 'not_open' ? ['opens', offer.opensAt] : ['closes', offer.closesAt];
  const date = dateAt(zone, instant);
  const dateText =
    date === dateAt(zone, now) || instant - now < OMIT_DATE_WITHIN_MS ? '' : ` ${format.date(date)}`;
  return `Check-in ${verb}${dateText} at ${format.time(instant)}`;
}

import type { CampusFormat } from '../../campus-format';
import { dateAt, type Instant, type Zone } from '../../campus-time';
import { type CheckInOffer, getWindowRefusal } from './rules';

/** "Check-in opens at 6:00 PM", "Check-in closes Tue, Mar 9 at 1:00 AM" or "Check-in has closed". */
export function describeWindow(offer: CheckInOffer, zone: Zone, format: CampusFormat, now: Instant): string {
  const refusal = getWindowRefusal(offer, now);
  if (refusal === 'closed') return 'Check-in has closed';
  const [verb, instant] = refusal === 'not_open' ? ['opens', offer.opensAt] : ['closes', offer.closesAt];
  const date = dateAt(zone, instant);
  const dateText = date === dateAt(zone, now) ? '' : ` ${format.date(date)}`;
  return `Check-in ${verb}${dateText} at ${format.time(instant)}`;
}

import type { CampusFormat } from '../../campus-format';
import { dateAt, type Instant, MINUTE, type Zone } from '../../campus-time';
import type { Departure } from './departures';

export const NO_MORE_DEPARTURES = 'No more departures today';

const pickupNotes = {
  'phone-ahead': 'Phone ahead to be picked up',
  'ask-driver': 'Signal the driver to stop',
  none: undefined,
};

/** An approximate time has a leading "~". */
export const formatDepartureTime = ({ departsAt, approximate }: Departure, format: CampusFormat): string =>
  `${approximate ? '~' : ''}${format.time(departsAt)}`;

/** For sentences and screen readers, which skip "~". */
export const describeDepartureTime = ({ departsAt, approximate }: Departure, format: CampusFormat): string =>
  `${approximate ? 'about ' : ''}${format.time(departsAt)}`;

/** Such as "Next bus: Tomorrow at 8:00 AM". */
export const describeNextBus = (next: Departure, zone: Zone, format: CampusFormat, now: Instant): string =>
  `Next bus: ${format.day(dateAt(zone, next.departsAt), now)} at ${describeDepartureTime(next, format)}`;

/** The short form, which fits one line of a row: "Next bus: Monday ~8:00 AM". */
export const formatNextBus = (next: Departure, zone: Zone, format: CampusFormat, now: Instant): string =>
  `Next bus: ${format.day(dateAt(zone, next.departsAt), now, 'weekday')} ${formatDepartureTime(next, format)}`;

/** Such as "in 4 min". Undefined from an hour ahead, where the clock time reads better. */
export function describeWait({ departsAt }: Departure, now: Instant): string | undefined {
  const minutes = Math.ceil((departsAt - now) / MINUTE);
  if (minutes >= 60) return undefined;
  return minutes > 0 ? `in ${minutes} min` : 'now';
}

export const describeHeadsign = (headsign: string): string | undefined =>
  headsign ? `To ${headsign.replace(/^to\s+/i, '')}` : undefined;

export const describeHeadway = ({ headwaySeconds }: Departure): string | undefined =>
  headwaySeconds ? `About every ${Math.max(1, Math.round(headwaySeconds / 60))} min` : undefined;

export const describePickup = ({ pickup }: Departure): string | undefined => pickup && pickupNotes[pickup];

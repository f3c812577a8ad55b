import type { CampusFormat } from '../../campus-format';
import { dateAt, type Instant, type Zone } from '../../campus-time';

/** Where a student stands with one class. */
export interface Standing {
  status: 'enrolled' | 'waitlisted' | 'offered';
  position: number | null;
  offerExpiresAt: string | null;
}

export function isOpenOffer({ status, offerExpiresAt }: Standing, now: Instant): boolean {
  return status === 'offered' && (offerExpiresAt === null || Date.parse(offerExpiresAt) > now);
}

export type WaitlistAlert = 'moved-up' | 'offered' | 'enrolled';

/** What a student is told when an import changes their standing. Joining a list, or slipping down it, is no news. */
export function getWaitlistAlert(
  before: Omit<Standing, 'offerExpiresAt'> | null,
  after: Standing,
  now: Instant,
): WaitlistAlert | null {
  if (after.status === 'offered')
    return before?.status !== 'offered' && isOpenOffer(after, now) ? 'offered' : null;
  if (!before || before.status === 'enrolled') return null;
  if (after.status === 'enrolled') return 'enrolled';
  const ahead = before.position !== null && after.position !== null && after.position < before.position;
  return before.status === 'waitlisted' && ahead ? 'moved-up' : null;
}

export function describeDeadline(offerExpiresAt: string, zone: Zone, format: CampusFormat): string {
  const deadline = Date.parse(offerExpiresAt);
  return `${format.date(dateAt(zone, deadline))} at ${format.time(deadline)}`;
}

import { daysBetween, type IsoDate } from '@campus/core/campus-time';
import type { TimetableSummary } from '@campus/core/features/shuttles/console-contract';
import type { Period } from './service-calendar';

const EXPIRY_WARNING_DAYS = 14;

export function getTimetableStatus(
  { firstDate, lastDate }: Period,
  today: IsoDate,
): TimetableSummary['status'] {
  if (today > lastDate) return 'expired';
  if (today < firstDate) return 'upcoming';
  return daysBetween(today, lastDate) <= EXPIRY_WARNING_DAYS ? 'expiring' : 'current';
}

import type { RouteSchedules } from '@campus/core/features/shuttles/departures';
import { findNextTripStart } from '@campus/core/features/shuttles/next-buses';
import { formatNextBus } from '@campus/core/features/shuttles/wording';
import { useCampus, useNow } from '../../data';

/** When service on `schedules` resumes. Undefined if the timetable lists no later trip. */
export function useNextBusText(schedules: RouteSchedules): string | undefined {
  const { zone, format } = useCampus();
  const now = useNow();
  const next = findNextTripStart(schedules, now);
  return next && formatNextBus(next, zone, format, now);
}

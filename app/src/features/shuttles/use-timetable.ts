import { getTimetable, type Timetable } from '@campus/core/features/shuttles/contract';
import { isOutdated } from '@campus/core/features/shuttles/departures';
import { type Query, useCampus, useNow, usePublic } from '../../data';

const outdatedError = new Error('The saved timetable is out of date. Connect to update it.');

export function useTimetable(): Query<Timetable> {
  const query = usePublic(getTimetable, {});
  const { zone } = useCampus();
  const now = useNow();
  if (!query.data || !isOutdated(query.data, zone, now)) return query;
  // An outdated timetable would wrongly read as "No more departures today".
  return { ...query, data: undefined, error: query.isFetching ? null : outdatedError };
}

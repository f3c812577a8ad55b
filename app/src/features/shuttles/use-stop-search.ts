import { listRoutesAtStop } from '@campus/core/features/shuttles/departures';
import { getRouteName } from '@campus/core/features/shuttles/route-name';
import { createTextSearch } from '@campus/core/text-search';
import { useMemo } from 'react';
import type { SearchHit } from '../../shell';
import { useTimetable } from './use-timetable';

export function useStopSearch(query: string): SearchHit[] | undefined {
  const { data, error } = useTimetable();
  const searchStops = useMemo(() => createTextSearch(data?.stops ?? [], ({ name }) => [name]), [data]);
  if (!data) return error ? [] : undefined;
  return searchStops(query).map(({ id, name }) => ({
    id,
    title: name,
    detail: listRoutesAtStop(data.routes, id).map(getRouteName).join(', '),
    path: `/shuttles/stops/${encodeURIComponent(id)}`,
  }));
}

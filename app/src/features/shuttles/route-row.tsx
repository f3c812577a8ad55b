import type { ShuttleRoute, Timetable } from '@campus/core/features/shuttles/contract';
import type { Departure } from '@campus/core/features/shuttles/departures';
import { findStop } from '@campus/core/features/shuttles/next-buses';
import { getRouteName } from '@campus/core/features/shuttles/route-name';
import { NO_MORE_DEPARTURES } from '@campus/core/features/shuttles/wording';
import type { ReactNode } from 'react';
import { useGo } from '../../shell';
import { Row } from '../../ui';
import { DepartureRow } from './departure-row';
import { RouteBadge } from './route-badge';

interface RouteRowProps {
  timetable: Timetable;
  route: ShuttleRoute;
  next: Departure | undefined;
}

export function RouteRow({ timetable, route, next }: RouteRowProps): ReactNode {
  const go = useGo();
  const title = getRouteName(route);
  const openRoute = (): void => go('Route', { id: route.id });
  if (!next)
    return (
      <Row
        title={title}
        detail={NO_MORE_DEPARTURES}
        leading={<RouteBadge route={route} />}
        onPress={openRoute}
      />
    );

  const stop = findStop(timetable, next.stopId);
  return (
    <DepartureRow
      departure={next}
      title={title}
      details={[stop && `From ${stop.name}`]}
      onPress={openRoute}
    />
  );
}

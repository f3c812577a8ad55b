import type { ShuttleRoute, Timetable } from '@campus/core/features/shuttles/contract';
import type { Departure } from '@campus/core/features/shuttles/departures';
import { findStop } from '@campus/core/features/shuttles/next-buses';
import { getRouteName } from '@campus/core/features/shuttles/route-name';
import { NO_MORE_DEPARTURES } from '@campus/core/features/shuttles/wording';
import type { ReactNode } from 'react';
import { useGo } from '../../shell';
import { Row, Text } from '../../ui';
import { DepartureRow } from './departure-row';
import { RouteBadge } from './route-badge';
import { useNextBusText } from './use-next-bus-text';

interface RouteRowProps {
  timetable: Timetable;
  route: ShuttleRoute;
  next: Departure | undefined;
}

function EndedRouteRow({
  timetable,
  route,
  onPress,
}: Omit<RouteRowProps, 'next'> & { onPress: () => void }): ReactNode {
  const routes = timetable.routes.filter(({ id }) => id === route.id);
  const nextBusText = useNextBusText({ days: timetable.days, routes });
  return (
    <Row
      title={getRouteName(route)}
      detail={NO_MORE_DEPARTURES}
      leading={<RouteBadge route={route} />}
      onPress={onPress}
    >
      {!!nextBusText && <Text kind="detail">{nextBusText}</Text>}
    </Row>
  );
}

export function RouteRow({ timetable, route, next }: RouteRowProps): ReactNode {
  const go = useGo();
  const title = getRouteName(route);
  const openRoute = (): void => go('Route', { id: route.id });
  if (!next) return <EndedRouteRow timetable={timetable} route={route} onPress={openRoute} />;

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

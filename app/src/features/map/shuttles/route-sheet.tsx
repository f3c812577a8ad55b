import { getTimetable, type ScheduledRoute, type ShuttleStop } from '@campus/core/features/shuttles/contract';
import { listRemainingDepartures } from '@campus/core/features/shuttles/departures';
import { getRouteName } from '@campus/core/features/shuttles/route-name';
import { describeDepartureTime, NO_MORE_DEPARTURES } from '@campus/core/features/shuttles/wording';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useCampus, useNow, usePublic } from '../../../data';
import { useGo, useSetParams, ZoneNote } from '../../../shell';
import { Button, Chips, SheetPanel, Text } from '../../../ui';
import { useTimetable } from '../../shuttles/use-timetable';

const DEPARTURE_COUNT = 3;

function NextDepartures({ route, stop }: { route: ScheduledRoute; stop: ShuttleStop }): ReactNode {
  const { zone, format } = useCampus();
  const now = useNow();
  const { data: timetable, error } = useTimetable();
  if (!timetable) return error && <Text tone="muted">{error.message}</Text>;
  const times = listRemainingDepartures({ days: timetable.days, routes: [route] }, stop.id, zone, now)
    .slice(0, DEPARTURE_COUNT)
    .map((departure) => describeDepartureTime(departure, format));
  return (
    <>
      <Text tabular>{times.length > 0 ? `Next: ${times.join(', ')}` : NO_MORE_DEPARTURES}</Text>
      <ZoneNote />
    </>
  );
}

interface RouteSheetProps {
  route: ScheduledRoute;
  stop: ShuttleStop | undefined;
  onClose: () => void;
}

export function RouteSheet({ route, stop, onClose }: RouteSheetProps): ReactNode {
  const go = useGo();
  const setParams = useSetParams<'Map'>();
  const routes = usePublic(getTimetable, {}).data?.routes ?? [];
  return (
    <SheetPanel
      title={stop?.name ?? getRouteName(route)}
      subtitle={stop ? getRouteName(route) : 'Tap a stop for its next departures'}
      onClose={onClose}
    >
      {stop && <NextDepartures route={route} stop={stop} />}
      {!stop && routes.length > 1 && (
        <Chips
          label="Route"
          options={routes.map((option) => ({ value: option.id, label: getRouteName(option) }))}
          value={route.id}
          onChange={(id) => setParams({ route: id })}
        />
      )}
      <Button
        kind="secondary"
        label="Departure times"
        icon={Clock}
        onPress={() => go('Route', { id: route.id, stop: stop?.id })}
      />
    </SheetPanel>
  );
}

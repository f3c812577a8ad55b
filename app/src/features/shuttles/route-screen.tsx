import type { ScheduledRoute, Timetable } from '@campus/core/features/shuttles/contract';
import { listDepartures } from '@campus/core/features/shuttles/departures';
import { listDirections, type RouteDirection } from '@campus/core/features/shuttles/directions';
import { findStop, listRouteStops } from '@campus/core/features/shuttles/next-buses';
import { getRouteName } from '@campus/core/features/shuttles/route-name';
import { describeHeadsign, NO_MORE_DEPARTURES } from '@campus/core/features/shuttles/wording';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useMemo, useState } from 'react';
import { useCampus, useNow } from '../../data';
import { type Screens, useGo } from '../../shell';
import { IconButton, ListScreen, Segments } from '../../ui';
import { ReminderSheet, type ReminderTarget } from '../reminders/reminder-sheet';
import { EndOfService } from './end-of-service';
import { MissingFromTimetable } from './missing-from-timetable';
import { ReminderHint } from './reminder-hint';
import { RouteStopRow } from './route-stop-row';
import { TimetableStatus } from './timetable-status';
import { TransitAppButton } from './transit-app-button';
import { useTimetable } from './use-timetable';

interface RouteStopsProps {
  timetable: Timetable;
  route: ScheduledRoute;
  initialStopId: string | undefined;
}

function describeDirection(timetable: Timetable, { headsign, stops }: RouteDirection): string {
  const lastStop = findStop(timetable, stops.at(-1)?.id ?? '');
  return describeHeadsign(headsign) ?? `To ${lastStop?.name ?? 'the last stop'}`;
}

function RouteStops({ timetable, route, initialStopId }: RouteStopsProps): ReactNode {
  const { zone } = useCampus();
  const now = useNow();
  const go = useGo();
  const [directionId, setDirectionId] = useState<number>();
  // Null collapses every stop. Undefined expands the first stop that has departures.
  const [selectedStopId, setSelectedStopId] = useState<string | null | undefined>(initialStopId);
  const [target, setTarget] = useState<ReminderTarget>();

  const directions = useMemo(
    () => listDirections(timetable.days, route, zone, now),
    [timetable, route, zone, now],
  );
  const direction =
    directions.find(({ id }) => id === directionId) ??
    directions.find(({ stops }) =>
      stops.some(({ id, dropOffOnly }) => id === initialStopId && !dropOffOnly),
    ) ??
    directions[0];
  const stops = useMemo(
    () => (direction ? listRouteStops(timetable, route, direction, zone, now) : []),
    [timetable, route, direction, zone, now],
  );
  const firstServedStop = stops.find(({ departures }) => departures.length > 0)?.stop;
  const expandedStopId = selectedStopId === undefined ? firstServedStop?.id : selectedStopId;

  return (
    <>
      <ListScreen
        title={getRouteName(route)}
        refreshable
        actions={
          <IconButton label="Show on map" icon={MapIcon} onPress={() => go('Map', { route: route.id })} />
        }
        header={
          <>
            <TimetableStatus />
            {direction && directions.length > 1 && (
              <Segments
                label="Direction"
                options={directions.map((option) => ({
                  value: option.id,
                  label: describeDirection(timetable, option),
                }))}
                value={direction.id}
                onChange={(id) => {
                  setDirectionId(id);
                  setSelectedStopId(undefined);
                }}
              />
            )}
            {firstServedStop ? (
              <ReminderHint departures={stops.flatMap(({ departures }) => departures)} />
            ) : (
              <EndOfService
                next={listDepartures({ ...timetable, routes: [route] }, stops[0]?.stop.id ?? '', now)[0]}
              />
            )}
          </>
        }
        items={stops}
        keyOf={({ stop }) => `${direction?.id} ${stop.id}`}
        renderItem={({ stop, departures, dropOffOnly }, index) => (
          <RouteStopRow
            stop={stop}
            line={{ color: route.color, isFirst: index === 0, isLast: index === stops.length - 1 }}
            departures={departures}
            emptyText={dropOffOnly ? 'Drop-off only' : firstServedStop && NO_MORE_DEPARTURES}
            expanded={stop.id === expandedStopId}
            onToggle={() => setSelectedStopId(stop.id === expandedStopId ? null : stop.id)}
            onSelect={(departure) => setTarget({ departure, stop })}
          />
        )}
        after={<TransitAppButton />}
      />
      {target && <ReminderSheet {...target} onClose={() => setTarget(undefined)} />}
    </>
  );
}

export function RouteScreen({ id, stop }: Screens['Route']): ReactNode {
  const timetable = useTimetable().data;
  const route = timetable?.routes.find((candidate) => candidate.id === id);
  if (!timetable || !route) return <MissingFromTimetable message="This route isn't running this week" />;
  return <RouteStops timetable={timetable} route={route} initialStopId={stop} />;
}

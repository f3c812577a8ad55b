import type { OverlayLine } from '@campus/core/features/map/overlay-style';
import { positionAt } from '@campus/core/features/map/packed-line';
import {
  getRouteLines,
  getTimetable,
  type ScheduledRoute,
  type ShuttleStop,
} from '@campus/core/features/shuttles/contract';
import type { Position } from '@campus/core/geo';
import { readableColor } from 'color2k';
import BusFront from 'lucide-react-native/icons/bus-front';
import { type ReactNode, useMemo } from 'react';
import { usePublic } from '../../../data';
import type { MapMarker } from '../../../device/map-view';
import { useSetParams } from '../../../shell';
import { Pin } from '../view/pins';

/** On a route with more stops, labels would overlap, so only the selected stop has one. */
const MAX_LABELLED_STOPS = 12;

interface RouteOverlay {
  route: ScheduledRoute | undefined;
  stop: ShuttleStop | undefined;
  lines: OverlayLine[];
  markers: MapMarker[];
  focus: Position[];
}

function StopPin({
  color,
  selected,
  label,
}: {
  color: string;
  selected: boolean;
  label?: string;
}): ReactNode {
  const size = selected ? 38 : 24;
  return (
    <Pin size={size} color={color} label={label}>
      <BusFront color={readableColor(color)} size={size / 2} />
    </Pin>
  );
}

function listRouteStops(route: ScheduledRoute, stops: readonly ShuttleStop[]): ShuttleStop[] {
  const stopIds = new Set(route.patterns.flatMap(({ calls }) => calls.map(({ stopId }) => stopId)));
  return stops.filter(({ id }) => stopIds.has(id));
}

/** The lines and stop markers of one shuttle route. All are empty for a missing or unknown `routeId`. */
export function useRouteOverlay(routeId: string | undefined, stopId: string | undefined): RouteOverlay {
  const setParams = useSetParams<'Map'>();
  const timetable = usePublic(getTimetable, {}, { enabled: !!routeId }).data;
  const routeLines = usePublic(getRouteLines, {}, { enabled: !!routeId }).data;
  const route = timetable?.routes.find(({ id }) => id === routeId);

  const stops = useMemo(
    () => (route && timetable ? listRouteStops(route, timetable.stops) : []),
    [route, timetable],
  );
  const lines = useMemo((): OverlayLine[] => {
    const shape = routeLines?.items.find((item) => item.routeId === route?.id);
    return route && shape
      ? shape.lines.map((coordinates) => ({ kind: 'route', color: route.color, coordinates }))
      : [];
  }, [route, routeLines]);
  const selectedStop = stops.find(({ id }) => id === stopId);
  const focus = useMemo(
    () =>
      selectedStop
        ? [selectedStop]
        : [...stops, ...lines.flatMap(({ coordinates }) => coordinates.map(positionAt))],
    [selectedStop, stops, lines],
  );

  function createStopMarker(stop: ShuttleStop, color: string): MapMarker {
    const selected = stop === selectedStop;
    const showLabel = selected || stops.length <= MAX_LABELLED_STOPS;
    return {
      id: `stop-${stop.id}`,
      position: stop,
      content: <StopPin color={color} selected={selected} label={showLabel ? stop.name : undefined} />,
      action: { label: `${stop.name} stop`, onPress: () => setParams({ stop: stop.id }) },
    };
  }

  const markers = route ? stops.map((stop) => createStopMarker(stop, route.color)) : [];
  return { route, stop: selectedStop, lines, markers, focus };
}

import { PIN_SIZE, SELECTED_PIN_SIZE } from '@campus/core/features/map/label-layout';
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
import { useSetParams } from '../../../shell';
import { type MapPin, Pin } from '../view/pins';

interface RouteOverlay {
  route: ScheduledRoute | undefined;
  stop: ShuttleStop | undefined;
  lines: OverlayLine[];
  pins: MapPin[];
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
  const size = selected ? SELECTED_PIN_SIZE : PIN_SIZE;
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

/** The lines and stop pins of one shuttle route. All are empty for a missing or unknown `routeId`. */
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

  function createStopPin(stop: ShuttleStop, color: string): MapPin {
    const selected = stop === selectedStop;
    return {
      id: `stop-${stop.id}`,
      position: stop,
      label: stop.name,
      selected,
      render: (label) => <StopPin color={color} selected={selected} label={label} />,
      action: { label: `${stop.name} stop`, onPress: () => setParams({ stop: stop.id }) },
    };
  }

  const pins = route ? stops.map((stop) => createStopPin(stop, route.color)) : [];
  return { route, stop: selectedStop, lines, pins, focus };
}

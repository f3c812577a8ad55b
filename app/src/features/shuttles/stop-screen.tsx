import { isForDeparture } from '@campus/core/features/reminders/rules';
import type { ShuttleStop, Timetable } from '@campus/core/features/shuttles/contract';
import {
  type Departure,
  getDepartureKey,
  listDepartures,
  listRemainingDepartures,
  listRoutesAtStop,
} from '@campus/core/features/shuttles/departures';
import { findStop } from '@campus/core/features/shuttles/next-buses';
import { getRouteName } from '@campus/core/features/shuttles/route-name';
import { describeHeadsign, describePickup } from '@campus/core/features/shuttles/wording';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useMemo, useState } from 'react';
import { useCampus, useDevice, useNow } from '../../data';
import { type Screens, useGo } from '../../shell';
import { Chips, IconButton, ListScreen } from '../../ui';
import { ReminderSheet } from '../reminders/reminder-sheet';
import { useReminders } from '../reminders/use-reminders';
import { DepartureRow } from './departure-row';
import { EndOfService } from './end-of-service';
import { FavoriteButton } from './favorite-button';
import { MissingFromTimetable } from './missing-from-timetable';
import { ReminderHint } from './reminder-hint';
import { TimetableStatus } from './timetable-status';
import { useTimetable } from './use-timetable';

function StopDepartures({ timetable, stop }: { timetable: Timetable; stop: ShuttleStop }): ReactNode {
  const { zone } = useCampus();
  const { links } = useDevice();
  const now = useNow();
  const go = useGo();
  const reminders = useReminders();
  const [routeId, setRouteId] = useState<string>();
  const [selected, setSelected] = useState<Departure>();

  const routes = useMemo(() => listRoutesAtStop(timetable.routes, stop.id), [timetable, stop]);
  const schedules = useMemo(
    () => ({ days: timetable.days, routes: routes.filter(({ id }) => !routeId || id === routeId) }),
    [timetable, routes, routeId],
  );
  const departures = useMemo(
    () => listRemainingDepartures(schedules, stop.id, zone, now),
    [schedules, stop, zone, now],
  );
  const routeOptions = routes.map((route) => ({ value: route.id, label: getRouteName(route) }));

  return (
    <>
      <ListScreen
        title={stop.name}
        subtitle="Shuttle stop"
        refreshable
        actions={
          <>
            <IconButton
              label="Show on map"
              icon={MapIcon}
              onPress={() => go('Map', { route: schedules.routes[0]?.id, stop: stop.id })}
            />
            <IconButton label="Directions" icon={Navigation} onPress={() => links.openMaps(stop)} />
            <FavoriteButton stop={stop} />
          </>
        }
        header={
          <>
            <TimetableStatus />
            {routes.length > 1 && (
              <Chips
                label="Route"
                options={[{ value: undefined, label: 'All routes' }, ...routeOptions]}
                value={routeId}
                onChange={setRouteId}
              />
            )}
            {departures.length > 0 ? (
              <ReminderHint departures={departures} />
            ) : (
              <EndOfService next={listDepartures(schedules, stop.id, now)[0]} />
            )}
          </>
        }
        items={departures}
        keyOf={getDepartureKey}
        renderItem={(departure) => (
          <DepartureRow
            departure={departure}
            title={getRouteName(departure.route)}
            details={[describeHeadsign(departure.headsign), describePickup(departure)]}
            hasReminder={reminders.some((reminder) => isForDeparture(reminder, departure))}
            onPress={() => setSelected(departure)}
          />
        )}
      />
      {selected && <ReminderSheet departure={selected} stop={stop} onClose={() => setSelected(undefined)} />}
    </>
  );
}

export function StopScreen({ id }: Screens['Stop']): ReactNode {
  const timetable = useTimetable().data;
  const stop = timetable && findStop(timetable, id);
  if (!timetable || !stop) return <MissingFromTimetable message="No bus serves this stop this week" />;
  return <StopDepartures timetable={timetable} stop={stop} />;
}

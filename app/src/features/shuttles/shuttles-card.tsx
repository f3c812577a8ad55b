import type { Timetable } from '@campus/core/features/shuttles/contract';
import { listFavoriteStops, listNextDepartures } from '@campus/core/features/shuttles/next-buses';
import { NO_MORE_DEPARTURES } from '@campus/core/features/shuttles/wording';
import BusFront from 'lucide-react-native/icons/bus-front';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { type ReactNode, useMemo } from 'react';
import { useCampus, useNow } from '../../data';
import { Loaded, useGo } from '../../shell';
import { Card, Row } from '../../ui';
import { FavoriteStopRow } from './favorite-stop-row';
import { useFavoriteStopIds } from './favorite-stops';
import { RouteRow } from './route-row';
import { useNextBusText } from './use-next-bus-text';
import { useTimetable } from './use-timetable';

const MAX_ROWS = 3;

function EndedServiceRow({ timetable }: { timetable: Timetable }): ReactNode {
  const nextBusText = useNextBusText(timetable);
  return <Row icon={MoonStar} title={NO_MORE_DEPARTURES} detail={nextBusText} />;
}

function NextBuses({ timetable }: { timetable: Timetable }): ReactNode {
  const { zone } = useCampus();
  const now = useNow();
  const [stopIds] = useFavoriteStopIds();
  const favorites = listFavoriteStops(timetable, stopIds, zone, now).slice(0, MAX_ROWS);
  const departures = useMemo(() => listNextDepartures(timetable, zone, now), [timetable, zone, now]);
  const otherDepartures = departures
    .filter(({ stopId }) => !stopIds.includes(stopId))
    .slice(0, MAX_ROWS - favorites.length);

  if (favorites.length + otherDepartures.length === 0) return <EndedServiceRow timetable={timetable} />;
  return (
    <>
      {favorites.map((favorite) => (
        <FavoriteStopRow key={favorite.stop.id} {...favorite} />
      ))}
      {otherDepartures.map((next) => (
        <RouteRow key={next.route.id} timetable={timetable} route={next.route} next={next} />
      ))}
    </>
  );
}

export function ShuttlesCard(): ReactNode {
  const query = useTimetable();
  const go = useGo();
  // `days` is empty when the campus has never imported a timetable.
  if (query.data?.days.length === 0) return null;
  return (
    <Card title="Shuttles" icon={BusFront} onPress={() => go('Shuttles')}>
      <Loaded query={query}>{(timetable) => <NextBuses timetable={timetable} />}</Loaded>
    </Card>
  );
}

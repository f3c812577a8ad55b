import type { Timetable } from '@campus/core/features/shuttles/contract';
import { listFavoriteStops, listRouteStatuses } from '@campus/core/features/shuttles/next-buses';
import BusFront from 'lucide-react-native/icons/bus-front';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useMemo } from 'react';
import { useCampus, useNow } from '../../data';
import { Card, EmptyState, ListScreen, Section } from '../../ui';
import { RemindersSection } from '../reminders/reminders-section';
import { FavoriteStopRow } from './favorite-stop-row';
import { useFavoriteStopIds } from './favorite-stops';
import { RouteRow } from './route-row';
import { TimetableStatus } from './timetable-status';
import { TransitAppButton } from './transit-app-button';
import { useTimetable } from './use-timetable';

const getHeading = (): string => 'Routes';

function FavoriteStops({ timetable }: { timetable: Timetable }): ReactNode {
  const [stopIds] = useFavoriteStopIds();
  const favorites = listFavoriteStops(timetable, stopIds, useCampus().zone, useNow());
  return (
    <Section title="My stops">
      <Card>
        {favorites.length === 0 && (
          <EmptyState icon={Star} message="Star a stop on any route to see its next bus here and on Home." />
        )}
        {favorites.map((favorite) => (
          <FavoriteStopRow key={favorite.stop.id} {...favorite} />
        ))}
      </Card>
    </Section>
  );
}

export function ShuttlesScreen(): ReactNode {
  const timetable = useTimetable().data;
  const { zone } = useCampus();
  const now = useNow();
  const statuses = useMemo(
    () => timetable && listRouteStatuses(timetable, zone, now),
    [timetable, zone, now],
  );
  return (
    <ListScreen
      refreshable
      header={
        <>
          <TimetableStatus />
          <RemindersSection />
          {!!timetable?.routes.length && <FavoriteStops timetable={timetable} />}
        </>
      }
      items={statuses}
      keyOf={({ route }) => route.id}
      headingOf={getHeading}
      renderItem={(status) => timetable && <RouteRow timetable={timetable} {...status} />}
      empty={
        timetable && (
          <EmptyState
            icon={BusFront}
            message="No shuttles this week"
            detail="Routes appear here once buses are scheduled."
          />
        )
      }
      after={<TransitAppButton />}
    />
  );
}

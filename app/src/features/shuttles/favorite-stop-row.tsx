import type { StopDepartures } from '@campus/core/features/shuttles/next-buses';
import { getRouteName } from '@campus/core/features/shuttles/route-name';
import {
  describeHeadsign,
  formatDepartureTime,
  NO_MORE_DEPARTURES,
} from '@campus/core/features/shuttles/wording';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useCampus } from '../../data';
import { useGo } from '../../shell';
import { Row } from '../../ui';
import { DepartureRow } from './departure-row';

export function FavoriteStopRow({ stop, departures: [next, following] }: StopDepartures): ReactNode {
  const { format } = useCampus();
  const go = useGo();
  const openStop = (): void => go('Stop', { id: stop.id });
  if (!next) return <Row title={stop.name} detail={NO_MORE_DEPARTURES} icon={Star} onPress={openStop} />;

  const nextBus = [getRouteName(next.route), describeHeadsign(next.headsign)].filter(Boolean).join(' · ');
  const otherRoute =
    following && following.route.id !== next.route.id ? ` ${getRouteName(following.route)}` : '';
  const followingBus = following && `Then ${formatDepartureTime(following, format)}${otherRoute}`;
  return (
    <DepartureRow departure={next} title={stop.name} details={[nextBus, followingBus]} onPress={openStop} />
  );
}

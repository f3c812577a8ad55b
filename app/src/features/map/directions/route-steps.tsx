import { formatDistance } from '@campus/core/features/map/format-distance';
import { type Move, createInstructions } from '@campus/core/features/map/route-instructions';
import type { WalkingRoute } from '@campus/core/features/map/walking-route';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useMemo } from 'react';
import { useCampus } from '../../../data';
import { Card, type IconShape, Row } from '../../../ui';
import { useBuildings } from '../../buildings/queries';

const moveIcons: Record<Move, IconShape> = {
  start: Navigation,
  left: CornerUpLeft,
  right: CornerUpRight,
  straight: ArrowUp,
  steps: Footprints,
};

/** The route as text, which also makes it available to screen readers. */
export function RouteSteps({
  route,
  destinationName,
}: {
  route: WalkingRoute;
  destinationName: string;
}): ReactNode {
  const { locale } = useCampus().campus;
  const buildings = useBuildings().data?.items;
  const instructions = useMemo(() => createInstructions(route, buildings ?? []), [route, buildings]);
  return (
    <Card>
      {instructions.map(({ move, text, metres }, index) => (
        <Row key={index} icon={moveIcons[move]} title={text} detail={formatDistance(metres, locale)} />
      ))}
      <Row icon={MapPin} title={`Arrive at ${destinationName}`} />
    </Card>
  );
}

import { formatStartTime } from '@campus/core/features/athletics/wording';
import { getMyPoints } from '@campus/core/features/check-in/contract';
import { findCheckIn, formatPoints, isOpenForCheckIn } from '@campus/core/features/check-in/rules';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useCampus, useNow, usePersonal } from '../../data';
import { useGo } from '../../shell';
import { Badge, Card, Row } from '../../ui';
import { useNextGames } from '../athletics/queries';

const MAX_ROWS = 3;

/** Renders only while there is a game at which the student can still check in. */
export function OpenCheckInCard(): ReactNode {
  const { games } = useNextGames();
  const balance = usePersonal(getMyPoints, {}).data;
  const { format } = useCampus();
  const now = useNow();
  const go = useGo();
  const openGames = games.filter((game) => isOpenForCheckIn(game, now) && !findCheckIn(balance, game.id));
  if (openGames.length === 0) return null;
  return (
    <Card title="Check-in is open" icon={MapPinCheck} tone="success">
      {openGames.slice(0, MAX_ROWS).map((game) => (
        <Row
          key={game.id}
          title={game.title}
          detail={`${formatStartTime(game, format)} · ${game.locationName}`}
          onPress={() => go('Game', { id: game.id })}
        >
          {!!game.pointsAwarded && (
            <Badge tone="success" label={`Earn ${formatPoints(game.pointsAwarded)}`} />
          )}
        </Row>
      ))}
    </Card>
  );
}

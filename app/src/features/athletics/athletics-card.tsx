import { selectUpcomingGames } from '@campus/core/features/athletics/game-lists';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { LastUpdated, useGo } from '../../shell';
import { Card } from '../../ui';
import { GameRow } from './game-row';
import { useNextGames } from './queries';

const MAX_ROWS = 3;

/** Renders nothing out of season, or at a campus with no teams. */
export function AthleticsCard(): ReactNode {
  const { query, games } = useNextGames();
  const upcomingGames = selectUpcomingGames(games, useCampus().zone, useNow());
  const go = useGo();
  if (upcomingGames.length === 0) return null;
  return (
    <Card title="Athletics" icon={Trophy} onPress={() => go('Athletics')}>
      <LastUpdated query={query} />
      {upcomingGames.slice(0, MAX_ROWS).map((game) => (
        <GameRow key={game.id} game={game} showDay />
      ))}
    </Card>
  );
}

import { matchup } from '@campus/core/features/athletics/wording';
import type { ReactNode } from 'react';
import { Loaded, type Screens } from '../../shell';
import { ShareButton } from '../../shell/share-button';
import { Screen } from '../../ui';
import { CheckInPanel } from '../check-in/check-in-panel';
import { GameDetails } from './game-details';
import { useGame } from './queries';
import { Scoreboard } from './scoreboard';

export function GameScreen({ id }: Screens['Game']): ReactNode {
  const query = useGame(id);
  const game = query.data;
  const [title, ...subtitleParts] = game ? [game.sport, matchup(game), game.promotion].filter(Boolean) : [];
  return (
    <Screen
      refreshable
      title={title}
      subtitle={subtitleParts.join(' · ')}
      actions={game && <ShareButton title={game.title} path={`/athletics/${id}`} />}
    >
      <Loaded query={query}>
        {(loadedGame) => (
          <>
            <Scoreboard game={loadedGame} />
            <CheckInPanel game={loadedGame} />
            <GameDetails game={loadedGame} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

import type { Game } from '@campus/core/features/athletics/contract';
import { matchup, parseScore } from '@campus/core/features/athletics/wording';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Loaded, type Screens, useShare } from '../../shell';
import { Card, IconButton, Screen, Stack, Text } from '../../ui';
import { CheckInPanel } from '../check-in/check-in-panel';
import { GameBadges } from './game-badges';
import { GameDetails } from './game-details';
import { useGame } from './queries';

function ResultCard({ result }: { result: string }): ReactNode {
  const { outcome, figures } = parseScore(result);
  return (
    <Card padded>
      <Stack gap="none">
        <Text kind="detail" tone="muted">
          Final
        </Text>
        <Text kind={outcome ? 'figure' : 'headline'}>{[outcome, figures].filter(Boolean).join(' ')}</Text>
      </Stack>
    </Card>
  );
}

function GameContent({ game }: { game: Game }): ReactNode {
  return (
    <>
      {game.result && !game.cancelled ? <ResultCard result={game.result} /> : <GameBadges game={game} />}
      <CheckInPanel game={game} />
      <GameDetails game={game} />
    </>
  );
}

export function GameScreen({ id }: Screens['Game']): ReactNode {
  const query = useGame(id);
  const share = useShare();
  const game = query.data;
  return (
    <Screen
      refreshable
      title={game && matchup(game)}
      subtitle={game?.sport}
      actions={
        game && (
          <IconButton
            label="Share"
            icon={Share}
            onPress={() => share({ title: game.title, path: `/athletics/${id}` })}
          />
        )
      }
    >
      <Loaded query={query}>{(loadedGame) => <GameContent game={loadedGame} />}</Loaded>
    </Screen>
  );
}

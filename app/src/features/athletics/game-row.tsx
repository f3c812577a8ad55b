import { dateAt } from '@campus/core/campus-time';
import type { Game } from '@campus/core/features/athletics/contract';
import { formatStartTime } from '@campus/core/features/athletics/wording';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { useGo } from '../../shell';
import { Row } from '../../ui';
import { GameBadges } from './game-badges';

interface GameRowProps {
  game: Game;
  /** Set this where no heading above the row names the day. */
  showDay?: boolean;
}

export function GameRow({ game, showDay }: GameRowProps): ReactNode {
  const { zone, format } = useCampus();
  const now = useNow();
  const go = useGo();
  const day = showDay && format.day(dateAt(zone, Date.parse(game.startsAt)), now);
  const time = !game.result && formatStartTime(game, format);
  return (
    <Row
      title={game.title}
      detail={[day, time, game.locationName].filter(Boolean).join(' · ')}
      onPress={() => go('Game', { id: game.id })}
    >
      <GameBadges game={game} />
    </Row>
  );
}

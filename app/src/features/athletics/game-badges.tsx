import type { Game } from '@campus/core/features/athletics/contract';
import { getGamePhase } from '@campus/core/features/athletics/game-time';
import { parseScore } from '@campus/core/features/athletics/wording';
import { isOpenForCheckIn } from '@campus/core/features/check-in/rules';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { useSession } from '../../session';
import { Badge, Inline } from '../../ui';

const outcomeTones = { Won: 'success', Lost: 'danger', Tied: 'muted' } as const;

function ResultBadge({ result }: { result: string }): ReactNode {
  const { outcome, figures } = parseScore(result);
  if (!outcome) return <Badge tone="muted" label={figures} />;
  return <Badge tone={outcomeTones[outcome]} label={`${outcome} ${figures}`.trim()} />;
}

/** The game's status and promotion. Renders nothing for an ordinary upcoming game. */
export function GameBadges({ game }: { game: Game }): ReactNode {
  const now = useNow();
  const phase = getGamePhase(game, useCampus().zone, now);
  const canCheckIn = useSession().can('student') && isOpenForCheckIn(game, now);
  if (game.cancelled) return <Badge tone="danger" label="Cancelled" />;
  if (game.result) return <ResultBadge result={game.result} />;
  if (phase !== 'under-way' && !canCheckIn && !game.promotion) return null;
  return (
    <Inline gap="xs" wrap>
      {phase === 'under-way' && <Badge tone="warning" label="Under way" />}
      {canCheckIn && <Badge tone="success" label="Check-in open" />}
      {!!game.promotion && <Badge label={game.promotion} />}
    </Inline>
  );
}

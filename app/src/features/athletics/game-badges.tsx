import type { Game } from '@campus/core/features/athletics/contract';
import { getGamePhase } from '@campus/core/features/athletics/game-time';
import { parseScore } from '@campus/core/features/athletics/wording';
import { getMyPoints } from '@campus/core/features/check-in/contract';
import { findCheckIn, isOpenForCheckIn } from '@campus/core/features/check-in/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCampus, useNow, usePersonal } from '../../data';
import { useSession } from '../../session';
import { Badge, Inline, space } from '../../ui';

const outcomeTones = { Won: 'success', Lost: 'danger', Tied: 'muted' } as const;

function ResultBadge({ result }: { result: string }): ReactNode {
  const { outcome, figures } = parseScore(result);
  if (!outcome) return <Badge tone="muted" label={figures} />;
  return <Badge tone={outcomeTones[outcome]} label={`${outcome} ${figures}`.trim()} />;
}

function CheckInBadge({ gameId }: { gameId: string }): ReactNode {
  const checkIn = findCheckIn(usePersonal(getMyPoints, {}).data, gameId);
  return <Badge tone="success" label={checkIn ? 'Checked in' : 'Check-in open'} />;
}

/** The game's status and promotion. Renders nothing for an ordinary upcoming game. */
export function GameBadges({ game }: { game: Game }): ReactNode {
  const now = useNow();
  const isUnderWay = getGamePhase(game, useCampus().zone, now) === 'under-way';
  const canCheckIn = useSession().can('student') && isOpenForCheckIn(game, now);
  if (game.cancelled) return <Badge tone="danger" label="Cancelled" />;
  if (game.result) return <ResultBadge result={game.result} />;
  if (!isUnderWay && !canCheckIn && !game.promotion) return null;
  return (
    <Inline gap="xs" wrap style={styles.badges}>
      {isUnderWay && <Badge tone="warning" label="Under way" />}
      {canCheckIn && <CheckInBadge gameId={game.id} />}
      {!!game.promotion && <Badge label={game.promotion} />}
    </Inline>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: space.xs } });

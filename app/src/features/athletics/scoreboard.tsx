import { dateAt } from '@campus/core/campus-time';
import type { Game } from '@campus/core/features/athletics/contract';
import { getGamePhase } from '@campus/core/features/athletics/game-time';
import { formatStartTime, parseScore } from '@campus/core/features/athletics/wording';
import { datesText, spansDays } from '@campus/core/features/events/event-time';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { Avatar, Card, Inline, Stack, Text } from '../../ui';

function Team({ name }: { name: string }): ReactNode {
  return (
    <Inline gap="md">
      <Avatar name={name} size={40} />
      <Text kind="strong">{name}</Text>
    </Inline>
  );
}

function useStatus(game: Game): { caption: string; headline: string } {
  const { zone, format } = useCampus();
  const now = useNow();
  const day = spansDays(game, zone)
    ? datesText(game, zone, format)
    : format.day(dateAt(zone, Date.parse(game.startsAt)), now);
  if (game.cancelled) return { caption: day, headline: 'Cancelled' };
  if (game.result) {
    const { outcome = 'Result', figures } = parseScore(game.result);
    return figures ? { caption: outcome, headline: figures } : { caption: 'Result', headline: outcome };
  }
  const isUnderWay = getGamePhase(game, zone, now) === 'under-way';
  return { caption: isUnderWay ? 'Began at' : day, headline: formatStartTime(game, format) };
}

/** Both teams, beside the start time or the result. A meet has no teams to show. */
export function Scoreboard({ game }: { game: Game }): ReactNode {
  const { shortName } = useCampus().campus;
  const { caption, headline } = useStatus(game);
  return (
    <Card padded>
      <Inline gap="md" spread wrap>
        {game.site !== 'meet' && (
          <Stack gap="sm">
            <Team name={shortName} />
            <Team name={game.opponent} />
          </Stack>
        )}
        <Stack accessible gap="none">
          <Text kind="detail" tone="muted">
            {caption}
          </Text>
          <Text kind="headline" tone={game.cancelled ? 'danger' : 'text'} tabular>
            {headline}
          </Text>
        </Stack>
      </Inline>
    </Card>
  );
}

import { formatPoints } from '@campus/core/features/check-in/rules';
import type { SeasonStanding } from '@campus/core/features/rewards/contract';
import { getProgress } from '@campus/core/features/rewards/rules';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { Inline, ProgressBar, Stack, Text } from '../../ui';

/** Renders nothing once every prize is earned or the season has ended. */
export function PrizeProgress({ season }: { season: SeasonStanding }): ReactNode {
  const progress = getProgress(season, useCampus().zone, useNow());
  if (!progress) return null;
  const { prize, pointsToGo } = progress;
  return (
    <Stack gap="sm">
      <ProgressBar label={`Progress to ${prize.name}`} value={season.points / prize.points} />
      <Inline spread wrap>
        <Text kind="detail" bold>{`Next: ${prize.name}`}</Text>
        <Text kind="detail" tone="muted" tabular>{`${formatPoints(pointsToGo)} to go`}</Text>
      </Inline>
    </Stack>
  );
}

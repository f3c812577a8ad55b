import { getMyRewards } from '@campus/core/features/rewards/contract';
import { listEarnedPrizes } from '@campus/core/features/rewards/rules';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { usePersonal } from '../../data';
import { Badge } from '../../ui';
import { PrizeProgress } from './prize-progress';

/** The progress to each season's next prize, and the prizes that are ready to collect. */
export function RewardSummary(): ReactNode {
  const seasons = usePersonal(getMyRewards, {}).data?.items ?? [];
  const earnedPrizes = seasons.flatMap(listEarnedPrizes);
  const earnedLabel = earnedPrizes.length > 1 ? `${earnedPrizes.length} prizes` : earnedPrizes[0]?.name;
  return (
    <>
      {seasons.map((season) => (
        <PrizeProgress key={season.id} season={season} />
      ))}
      {!!earnedLabel && <Badge tone="success" icon={Gift} label={`${earnedLabel} ready to collect`} />}
    </>
  );
}

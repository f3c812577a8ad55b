import { dateAt } from '@campus/core/campus-time';
import { formatPoints } from '@campus/core/features/check-in/rules';
import {
  getMyRewards,
  type PrizeStanding,
  type SeasonStanding,
} from '@campus/core/features/rewards/contract';
import { getPrizeState, hasEnded, listEarnedPrizes } from '@campus/core/features/rewards/rules';
import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useCampus, useNow, usePersonal } from '../../data';
import { Loaded } from '../../shell';
import { Badge, Banner, Card, EmptyState, Row, Screen, Section, Stack, Text } from '../../ui';
import { PrizeProgress } from './prize-progress';

function PrizeRow({ prize, season }: { prize: PrizeStanding; season: SeasonStanding }): ReactNode {
  const { zone, format } = useCampus();
  const level = formatPoints(prize.points);
  if (prize.collectedAt) {
    const date = format.date(dateAt(zone, Date.parse(prize.collectedAt)), 'monthDay');
    return (
      <Row
        title={prize.name}
        detail={level}
        icon={Check}
        trailing={<Badge tone="muted" label={`Collected ${date}`} />}
      />
    );
  }
  if (getPrizeState(prize, season) === 'earned')
    return (
      <Row
        title={prize.name}
        detail={level}
        icon={Gift}
        trailing={<Badge tone="success" label="Ready to collect" />}
      />
    );
  return <Row title={prize.name} detail={level} icon={Lock} />;
}

function SeasonSection({ season }: { season: SeasonStanding }): ReactNode {
  const { zone, format } = useCampus();
  const endVerb = hasEnded(season, zone, useNow()) ? 'ended' : 'ends';
  return (
    <Section title={season.name}>
      <Card>
        <Stack padded>
          <Stack gap="none">
            <Text kind="headline" tabular>
              {formatPoints(season.points)}
            </Text>
            <Text
              kind="detail"
              tone="muted"
            >{`This season, which ${endVerb} ${format.date(season.lastDay, 'withYear')}`}</Text>
          </Stack>
          <PrizeProgress season={season} />
        </Stack>
        {season.prizes.map((prize) => (
          <PrizeRow key={prize.id} prize={prize} season={season} />
        ))}
      </Card>
      <Banner
        tone={listEarnedPrizes(season).length > 0 ? 'brand' : 'muted'}
        title="How to collect"
        message={`${season.howToCollect}\nCollecting a prize doesn't spend your points.`}
      />
    </Section>
  );
}

export function RewardsScreen(): ReactNode {
  return (
    <Screen refreshable>
      <Loaded query={usePersonal(getMyRewards, {})}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Gift}
              message="No prizes right now"
              detail="Prizes appear here when a season begins."
            />
          ) : (
            items.map((season) => <SeasonSection key={season.id} season={season} />)
          )
        }
      </Loaded>
    </Screen>
  );
}

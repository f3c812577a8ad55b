import { hasCode } from '@campus/core/api/errors';
import type { Game } from '@campus/core/features/athletics/contract';
import type { PastCheckIn } from '@campus/core/features/check-in/contract';
import {
  type CheckInOffer,
  COORDINATE_RETENTION_DAYS,
  formatPoints,
  getWindowRefusal,
} from '@campus/core/features/check-in/rules';
import { describeWindow } from '@campus/core/features/check-in/wording';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useCampus, useNow, useOnline } from '../../data';
import { useSignIn } from '../../session';
import { useGo } from '../../shell';
import { Banner, Button, ButtonRow, Text } from '../../ui';
import { RewardSummary } from '../rewards/reward-summary';
import { OutcomeBanner } from './outcome-banner';
import { type CheckInOutcome, useCheckIn } from './use-check-in';

function ErrorBanner({ error }: { error: Error }): ReactNode {
  const signIn = useSignIn();
  if (!hasCode(error, 'unauthenticated')) return <Banner tone="danger" message={error.message} />;
  return (
    <Banner
      tone="danger"
      message="Your session has ended."
      action={{ label: 'Sign in again', onPress: signIn }}
    />
  );
}

interface CheckInFormProps {
  game: Game;
  offer: CheckInOffer;
  /** The student's stored check-in at this game, if the cache has one. */
  checkIn: PastCheckIn | undefined;
}

export function CheckInForm({ game, offer, checkIn }: CheckInFormProps): ReactNode {
  const { zone, format } = useCampus();
  const now = useNow();
  const isOnline = useOnline();
  const go = useGo();
  const attempt = useCheckIn(game.id, offer, !!checkIn);

  const windowText = describeWindow(offer, zone, format, now);
  const isWindowOpen = !getWindowRefusal(offer, now);
  const disabledReason = isWindowOpen ? !isOnline && 'Connect to check in' : windowText;
  const outcome: CheckInOutcome | undefined =
    attempt.data ?? (checkIn && { status: 'confirmed', points: checkIn.points });
  const isCheckedIn = outcome?.status === 'confirmed' || outcome?.status === 'duplicate';

  return (
    <>
      {!isCheckedIn && (
        <Text>
          {`Earn ${formatPoints(offer.points)} at ${game.locationName}.`}
          {isWindowOpen && ` ${windowText}.`}
        </Text>
      )}
      {outcome && <OutcomeBanner outcome={outcome} venueName={game.locationName} />}
      {attempt.error && <ErrorBanner error={attempt.error} />}
      {isCheckedIn && <RewardSummary />}
      <ButtonRow>
        {/* This button stays after a check-in: it keeps the focus, and a second tap confirms the first. */}
        <Button
          label="Check in"
          kind={isCheckedIn ? 'secondary' : 'primary'}
          icon={isCheckedIn ? Check : undefined}
          busy={attempt.isPending}
          disabledBecause={disabledReason}
          onPress={() => attempt.mutate()}
        />
        {isCheckedIn && <Button label="See my points" onPress={() => go('Points')} />}
      </ButtonRow>
      {!isCheckedIn && !disabledReason && (
        <Text kind="caption" tone="muted" centered>
          {`Uses your location once. It is erased after ${COORDINATE_RETENTION_DAYS} days.`}
        </Text>
      )}
    </>
  );
}

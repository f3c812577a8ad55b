import type { Game } from '@campus/core/features/athletics/contract';
import { getMyPoints, postCheckIn } from '@campus/core/features/check-in/contract';
import { findCheckIn, getCheckInOffer, isOpenForCheckIn } from '@campus/core/features/check-in/rules';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useNow, usePersonal, useVerdict } from '../../data';
import { SignInPrompt } from '../../shell';
import { Card } from '../../ui';
import { CheckInForm } from './check-in-form';
import { OutcomeBanner } from './outcome-banner';

/** Students get the form and guests a sign-in prompt. Other signed-in users get nothing. */
export function CheckInPanel({ game }: { game: Game }): ReactNode {
  const verdict = useVerdict()(postCheckIn);
  const checkIn = findCheckIn(usePersonal(getMyPoints, {}).data, game.id);
  const now = useNow();
  const offer = getCheckInOffer(game);
  const isOpen = isOpenForCheckIn(game, now);

  if (checkIn && !isOpen)
    return (
      <OutcomeBanner
        outcome={{ status: 'confirmed', points: checkIn.points }}
        venueName={game.locationName}
      />
    );
  if (!offer || (game.result && !isOpen)) return null;
  if (verdict === 'locked' && now <= offer.closesAt) {
    return (
      <Card title="Student check-in" icon={MapPinCheck}>
        <SignInPrompt />
      </Card>
    );
  }
  if (verdict !== 'open') return null;
  return (
    <Card title="Student check-in" icon={MapPinCheck} padded>
      <CheckInForm game={game} offer={offer} checkIn={checkIn} />
    </Card>
  );
}

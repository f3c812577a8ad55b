import { formatPoints, refusalMessages } from '@campus/core/features/check-in/rules';
import { formatDistance } from '@campus/core/features/map/format-distance';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useCampus } from '../../data';
import { useOpenSettingsAction } from '../../shell';
import { Banner } from '../../ui';
import type { CheckInOutcome } from './use-check-in';

export function OutcomeBanner({
  outcome,
  venueName,
}: {
  outcome: CheckInOutcome;
  venueName: string;
}): ReactNode {
  const { locale } = useCampus().campus;
  const openSettings = useOpenSettingsAction('precise location');
  switch (outcome.status) {
    case 'confirmed':
      return (
        <Banner
          tone="success"
          title="Check-in confirmed"
          message={`You earned ${formatPoints(outcome.points)}.`}
        />
      );
    case 'duplicate':
      return (
        <Banner
          tone="success"
          title={refusalMessages.duplicate}
          message="This game already counts toward your points."
        />
      );
    case 'too-far':
      return (
        <Banner
          tone="danger"
          icon={MapPinOff}
          title="You are not at the venue"
          message={`${venueName} is about ${formatDistance(outcome.distanceM, locale)} away. Try again when you get there.`}
        />
      );
    case 'location-denied':
      return (
        <Banner
          tone="danger"
          icon={LocateOff}
          title="Location access is off"
          message="Check-in uses your location once, to confirm that you are at the venue."
          action={openSettings}
        />
      );
    case 'location-approximate':
      return (
        <Banner
          tone="danger"
          icon={LocateOff}
          title="Precise location is off"
          message="An approximate location can't show that you are at the venue. Turn on precise location, then try again."
          action={openSettings}
        />
      );
    case 'location-unavailable':
      return (
        <Banner
          tone="danger"
          icon={LocateOff}
          title="Can't find your location"
          message="Make sure that location services are on, then try again."
        />
      );
    case 'rejected':
      return <Banner tone="danger" message={outcome.message} />;
  }
}

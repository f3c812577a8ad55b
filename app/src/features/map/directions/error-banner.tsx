import type { ReactNode } from 'react';
import { useOpenSettingsAction } from '../../../shell';
import { Banner } from '../../../ui';
import type { DirectionsError } from './use-directions';

const messages: Record<DirectionsError, string> = {
  'off-map': 'This walk goes beyond the campus map. Your maps app can take you there.',
  'no-path': 'The campus map has no path between these places. Try your maps app.',
  'no-map': "The campus map couldn't load. Your maps app can take you there.",
  denied: 'Allow location to start from where you are, or choose a building to start from.',
  approximate: 'Allow precise location to start from where you are, or choose a building to start from.',
  unavailable: "Couldn't find you. Check that location is on, or choose a building to start from.",
};

export function ErrorBanner({
  error,
  avoidSteps,
}: {
  error: DirectionsError;
  avoidSteps: boolean;
}): ReactNode {
  const openSettings = useOpenSettingsAction('precise location');
  const needsPermission = error === 'denied' || error === 'approximate';
  const message =
    error === 'no-path' && avoidSteps ? 'The campus map has no way there without steps.' : messages[error];
  return <Banner tone="warning" message={message} action={needsPermission ? openSettings : undefined} />;
}

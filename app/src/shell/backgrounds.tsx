import { type ReactNode, useEffect } from 'react';
import { useDevice } from '../data';
import { useLaunchSignIn, useSession } from '../session';
import { CrashBoundary } from './crash-boundary';
import { useFeatures } from './host';
import { KeepOffline } from './keep-offline';
import { useOpenPath } from './use-navigation';
import { useResetOnSignOut } from './use-reset-on-sign-out';

/** Everything that runs for as long as the app is open, whichever screen is on show. */
export function Backgrounds(): ReactNode {
  const { notifications } = useDevice();
  const userId = useSession().profile?.id;
  const openPath = useOpenPath();
  useLaunchSignIn();
  useResetOnSignOut();
  useEffect(() => notifications.onTap(openPath), [notifications, openPath]);

  return [KeepOffline, ...useFeatures().flatMap(({ Background }) => Background ?? [])].map(
    (Background, index) => (
      <CrashBoundary key={`${userId}-${index}`} name="Background">
        <Background />
      </CrashBoundary>
    ),
  );
}

import Compass from 'lucide-react-native/icons/compass';
import Lock from 'lucide-react-native/icons/lock';
import { Fragment, type ReactNode } from 'react';
import { type Guard, useVerdict } from '../data';
import { useSession } from '../session';
import { EmptyState, Screen } from '../ui';
import { SignInPrompt } from './sign-in-prompt';
import { useGo } from './use-navigation';

const audiences: Record<string, string> = { student: 'students', staff: 'faculty and staff' };

export function NotHere(): ReactNode {
  const go = useGo();
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        message="This isn't available"
        action={{ label: 'Go to Home', onPress: () => go('Home') }}
      />
    </Screen>
  );
}

export function Guarded({ guard, children }: { guard: Guard; children: ReactNode }): ReactNode {
  const { profile } = useSession();
  switch (useVerdict()(guard)) {
    case 'open':
      return <Fragment key={guard.access && profile?.id}>{children}</Fragment>;
    case 'off':
      return <NotHere />;
    case 'locked':
      return (
        <Screen>
          <SignInPrompt />
        </Screen>
      );
    case 'denied':
      return (
        <Screen>
          <EmptyState
            icon={Lock}
            message={`This is for ${audiences[guard.access ?? ''] ?? 'students and staff'}`}
          />
        </Screen>
      );
  }
}

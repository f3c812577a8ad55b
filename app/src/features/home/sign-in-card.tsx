import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useSignIn } from '../../session';
import type { HomeCard } from '../../shell';
import { Card, EmptyState } from '../../ui';

const title = 'Your classes';

function SignInCard(): ReactNode {
  const signIn = useSignIn();
  return (
    <Card title={title} icon={CalendarClock}>
      <EmptyState icon={Lock} message="Sign in to see this" action={{ label: 'Sign in', onPress: signIn }} />
    </Card>
  );
}

/** Stands for all the personal cards on a guest's Home. */
export const signInCard: HomeCard = { id: 'sign-in', title, Card: SignInCard };

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { type HomeCard, SignInPrompt } from '../../shell';
import { Card } from '../../ui';

const title = 'Your classes';

function SignInCard(): ReactNode {
  return (
    <Card title={title} icon={CalendarClock}>
      <SignInPrompt />
    </Card>
  );
}

/** Stands for all the personal cards on a guest's Home. */
export const signInCard: HomeCard = { id: 'sign-in', title, Card: SignInCard };

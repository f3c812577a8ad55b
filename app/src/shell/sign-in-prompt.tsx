import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useSignIn } from '../session';
import { EmptyState } from '../ui';

export function SignInPrompt(): ReactNode {
  const signIn = useSignIn();
  return (
    <EmptyState
      icon={Lock}
      message="Sign in to see this"
      detail="Use your university account."
      action={{ label: 'Sign in', onPress: signIn }}
    />
  );
}

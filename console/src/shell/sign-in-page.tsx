import type { SignInOutcome } from '@campus/core/features/accounts/sign-in-flow';
import { Alert, Button } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useCampus } from '../data/use-campus';
import { session, useSession } from '../session/session';
import { Doorway } from './doorway';

const failures: Partial<Record<SignInOutcome, string>> = {
  failed: 'Sign-in failed. Try again.',
  unreachable: "Can't reach the server. Check your connection and try again.",
};

interface Props {
  lastOutcome: SignInOutcome | undefined;
  /** Other sign-in methods. */
  children: ReactNode;
}

export function SignInPage({ lastOutcome, children }: Props): ReactNode {
  const { offers } = useCampus().config;
  const expired = useSession().status === 'expired';
  const [outcome, setOutcome] = useState(lastOutcome);
  const failure = outcome && failures[outcome];
  const signIn = async (): Promise<void> =>
    setOutcome((await session.signIn(location.pathname + location.search)).outcome);

  return (
    <Doorway>
      {expired && (
        <Alert severity="info">
          Your sign-in has expired. Whatever you were typing is kept, and will be there when you return.
        </Alert>
      )}
      {failure && <Alert severity="error">{failure}</Alert>}
      {offers.signIn ? (
        <Button variant="contained" size="large" onClick={() => void signIn()}>
          Sign in with your university account
        </Button>
      ) : (
        <Alert severity="info">University sign-in has not been set up yet.</Alert>
      )}
      {children}
    </Doorway>
  );
}

import { hasCode } from '@campus/core/api/errors';
import { dateAt, type Instant } from '@campus/core/campus-time';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Query, useCampus, useNow, useOnline } from '../data';
import { useSignIn } from '../session';
import { Button, Icon, Inline, space, Text, useInCard } from '../ui';

function AgeOfCopy({ updatedAt, sessionEnded }: { updatedAt: Instant; sessionEnded: boolean }): ReactNode {
  const { zone, format } = useCampus();
  const signIn = useSignIn();
  const date = dateAt(zone, updatedAt);
  const day = date === dateAt(zone, useNow()) ? '' : `, ${format.date(date, 'monthDay')}`;
  return (
    <Inline spread wrap style={useInCard() && styles.inCard}>
      <Inline>
        <Icon icon={CloudOff} size={16} />
        <Text kind="detail" tone="muted">{`Last updated ${format.time(updatedAt)}${day}`}</Text>
      </Inline>
      {sessionEnded && <Button kind="secondary" small label="Sign in again" onPress={signIn} />}
    </Inline>
  );
}

/** Says how old a copy is, while it can't be renewed. */
export function LastUpdated({ query: { updatedAt, error } }: { query: Query<unknown> }): ReactNode {
  const online = useOnline();
  if (updatedAt === undefined || (online && !error)) return null;
  return <AgeOfCopy updatedAt={updatedAt} sessionEnded={hasCode(error, 'unauthenticated')} />;
}

const styles = StyleSheet.create({ inCard: { paddingHorizontal: space.lg, paddingBottom: space.md } });

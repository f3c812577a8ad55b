import { personaNames } from '@campus/core/audience';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useCampus } from '../../data';
import { usePersona, useSession, useSignIn } from '../../session';
import { Avatar, Button, Card, IconDisc, Inline, Stack, Text } from '../../ui';

export function ProfileCard(): ReactNode {
  const { campus, offers } = useCampus();
  const { status, profile } = useSession();
  const persona = personaNames[usePersona()];
  const signIn = useSignIn();
  const details = profile
    ? [[persona, profile.universityId].filter(Boolean).join(' · '), profile.email]
    : [campus.name];
  return (
    <Card padded>
      <Inline gap="lg">
        {profile ? <Avatar name={profile.displayName} size={56} /> : <IconDisc icon={UserRound} size={56} />}
        <Stack gap="none" grow>
          <Text kind="section">{profile?.displayName ?? persona}</Text>
          {details.filter(Boolean).map((detail) => (
            <Text key={detail} kind="detail" tone="muted" selectable>
              {detail}
            </Text>
          ))}
        </Stack>
      </Inline>
      {offers.signIn && status !== 'signed-in' && (
        <Button label={profile ? 'Sign in again' : 'Sign in'} onPress={signIn} />
      )}
    </Card>
  );
}

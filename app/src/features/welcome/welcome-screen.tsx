import type { ReactNode } from 'react';
import { useCampus } from '../../data';
import { CenteredPage, Picture, Stack, Text } from '../../ui';
import { PersonaPicker } from './persona-picker';

export function WelcomeScreen(): ReactNode {
  const { campus, offers } = useCampus();
  return (
    <CenteredPage>
      <Stack gap="lg" align="center">
        <Picture url="/icons/192.png" alt="" size={88} />
        <Stack gap="sm">
          <Text kind="title" heading={1} centered>
            {campus.name}
          </Text>
          <Text tone="muted" centered>
            Welcome. Which are you?
          </Text>
        </Stack>
      </Stack>
      <PersonaPicker />
      <Text kind="detail" tone="muted" centered>
        {offers.signIn && 'Students and staff sign in with their university account. '}
        You can change this later in More.
      </Text>
    </CenteredPage>
  );
}

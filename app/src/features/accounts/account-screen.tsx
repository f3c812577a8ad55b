import { personaNames } from '@campus/core/audience';
import type { ReactNode } from 'react';
import { useSession } from '../../session';
import { Avatar, Card, Row, Screen, Section, Text } from '../../ui';
import { DeleteAccountRow } from './delete-account-row';
import { DownloadDataRow } from './download-data-row';

export function AccountScreen(): ReactNode {
  const { profile } = useSession();
  if (!profile) return null;

  return (
    <Screen>
      <Card>
        <Row
          leading={<Avatar name={profile.displayName} size={48} />}
          title={profile.displayName}
          detail={profile.roles.map((role) => personaNames[role]).join(' · ')}
        />
        {!!profile.universityId && <Row title="University ID" detail={profile.universityId} />}
        {!!profile.email && <Row title="E-mail" detail={profile.email} />}
      </Card>
      <Text kind="detail" tone="muted">
        These come from your university account, and are updated each time you sign in.
      </Text>
      <Section title="Your data">
        <Card>
          <DownloadDataRow />
          <DeleteAccountRow />
        </Card>
      </Section>
    </Screen>
  );
}

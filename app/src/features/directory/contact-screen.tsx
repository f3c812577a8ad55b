import { buildCallLink, buildMailLink } from '@campus/core/features/directory/contact-links';
import { type DirectoryEntry, getDirectoryEntry } from '@campus/core/features/directory/contract';
import BookUser from 'lucide-react-native/icons/book-user';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useDevice, usePublic } from '../../data';
import { Loaded, type Screens, useGo, useShare } from '../../shell';
import { Card, EmptyState, IconButton, Row, Screen, toast } from '../../ui';
import { describeEntry } from './use-directory-search';

function ContactCard({ entry }: { entry: DirectoryEntry }): ReactNode {
  const { phone, email, buildingId, buildingName, room } = entry;
  const { links } = useDevice();
  const go = useGo();
  const phoneUrl = phone && buildCallLink(phone);
  const office = [buildingName, room].filter(Boolean).join(' ');

  async function openLink(url: string, failureMessage: string): Promise<void> {
    if (!(await links.openOutside(url))) toast.error(failureMessage);
  }

  return (
    <Card>
      {!!phone && (
        <Row
          title={phoneUrl ? 'Call' : 'Phone'}
          detail={phone}
          icon={Phone}
          external
          onPress={phoneUrl ? () => openLink(phoneUrl, "This device can't make calls.") : undefined}
        />
      )}
      {!!email && (
        <Row
          title="E-mail"
          detail={email}
          icon={Mail}
          external
          onPress={() => openLink(buildMailLink(email), 'This device has no mail app.')}
        />
      )}
      {!!office && (
        <Row
          title="Office"
          detail={office}
          icon={MapPin}
          onPress={buildingId ? () => go('Building', { id: buildingId }) : undefined}
        />
      )}
      {!phone && !email && !office && <EmptyState icon={BookUser} message="No contact details are listed." />}
    </Card>
  );
}

export function ContactScreen({ id }: Screens['Contact']): ReactNode {
  const query = usePublic(getDirectoryEntry, { id });
  const share = useShare();
  const entry = query.data;
  return (
    <Screen
      title={entry?.name}
      subtitle={entry && describeEntry(entry)}
      actions={
        entry && (
          <IconButton
            label="Share"
            icon={Share}
            onPress={() => share({ title: entry.name, path: `/directory/${encodeURIComponent(id)}` })}
          />
        )
      }
    >
      <Loaded query={query}>{(data) => <ContactCard entry={data} />}</Loaded>
    </Screen>
  );
}

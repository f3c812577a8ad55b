import { buildCallLink, buildMailLink } from '@campus/core/features/directory/contact-links';
import { type DirectoryEntry, getDirectoryEntry } from '@campus/core/features/directory/contract';
import BookUser from 'lucide-react-native/icons/book-user';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { usePublic } from '../../data';
import { Loaded, type Screens, useGo, useOpenOutside } from '../../shell';
import { ShareButton } from '../../shell/share-button';
import { Card, EmptyState, Row, Screen } from '../../ui';
import { describeEntry } from './use-directory-search';

function ContactCard({ entry }: { entry: DirectoryEntry }): ReactNode {
  const { phone, email, buildingId, buildingName, room } = entry;
  const openOutside = useOpenOutside();
  const go = useGo();
  const phoneUrl = phone && buildCallLink(phone);
  const office = [buildingName, room].filter(Boolean).join(' ');

  return (
    <Card>
      {!!phone && (
        <Row
          title={phoneUrl ? 'Call' : 'Phone'}
          detail={phone}
          icon={Phone}
          external
          onPress={phoneUrl ? () => openOutside(phoneUrl, "This device can't make calls.") : undefined}
        />
      )}
      {!!email && (
        <Row
          title="E-mail"
          detail={email}
          icon={Mail}
          external
          onPress={() => openOutside(buildMailLink(email), 'This device has no mail app.')}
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
  const entry = query.data;
  return (
    <Screen
      title={entry?.name}
      subtitle={entry && describeEntry(entry)}
      actions={entry && <ShareButton title={entry.name} path={`/directory/${encodeURIComponent(id)}`} />}
    >
      <Loaded query={query}>{(data) => <ContactCard entry={data} />}</Loaded>
    </Screen>
  );
}

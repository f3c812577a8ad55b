import { getMyWaitlists, type Waitlist } from '@campus/core/features/waitlists/contract';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { usePersonal, useZoneNote } from '../../data';
import { Loaded } from '../../shell';
import { Card, EmptyState, Screen, Section, Text } from '../../ui';
import { WaitlistRow } from './waitlist-row';

function WaitlistSection({ title, items }: { title: string; items: Waitlist[] }): ReactNode {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {items.map((item) => (
          <WaitlistRow key={item.id} waitlist={item} />
        ))}
      </Card>
    </Section>
  );
}

export function WaitlistsScreen(): ReactNode {
  const query = usePersonal(getMyWaitlists, {});
  return (
    <Screen refreshable subtitle={useZoneNote()}>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={ListOrdered}
              message="You're not on any waitlist"
              detail="When you join one with the registrar, your place in line shows here."
            />
          ) : (
            <>
              <WaitlistSection
                title="Seats offered"
                items={items.filter(({ status }) => status === 'offered')}
              />
              <WaitlistSection
                title="Waiting"
                items={items.filter(({ status }) => status === 'waitlisted')}
              />
              <Text kind="detail" tone="muted">
                You get an alert when you move up, are offered a seat or are enrolled. To take a seat,
                register as you do for any class.
              </Text>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

import {
  createCalendarLink,
  getCalendarLink,
  revokeCalendarLink,
} from '@campus/core/features/calendar-subscription/contract';
import { buildSubscribeLinks } from '@campus/core/features/calendar-subscription/rules';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useCampus, usePersonal, useSend } from '../../data';
import { Loaded, useOpenOutside, useShare } from '../../shell';
import { Banner, Button, Card, Confirm, EmptyState, Row, Screen, Section, Text, toast } from '../../ui';

const sendOptions = { refreshes: [getCalendarLink] };

function Subscription({ url }: { url: string }): ReactNode {
  const title = `${useCampus().campus.shortName} classes`;
  const openOutside = useOpenOutside();
  const share = useShare();
  const revokeRequest = useSend(revokeCalendarLink, sendOptions);
  const [isConfirming, setIsConfirming] = useState(false);

  async function revokeLink(): Promise<void> {
    if (await revokeRequest.send({})) toast.success('The link no longer works');
    setIsConfirming(false);
  }

  return (
    <>
      <Card>
        {buildSubscribeLinks(url, title).map((link) => (
          <Row
            key={link.appName}
            title={`Add to ${link.appName}`}
            external
            onPress={() => openOutside(link.url, 'No app here can open that. Copy the link instead.')}
          />
        ))}
      </Card>
      <Banner
        tone="muted"
        message="A calendar can take up to a day to pick up a change. This app always has the latest."
      />
      <Section title="Your private link">
        <Card padded>
          <Text kind="detail" selectable>
            {url}
          </Text>
          <Text kind="detail" tone="muted">
            Anyone with it can see when and where your classes meet. It holds no grades or balances.
          </Text>
          <Button
            kind="secondary"
            icon={Share}
            label="Copy or share the link"
            onPress={() => share({ title, url })}
          />
          <Button kind="danger" label="Turn off the link" onPress={() => setIsConfirming(true)} />
        </Card>
      </Section>
      <Confirm
        open={isConfirming}
        title="Turn off the link?"
        message="Calendars that use it will stop updating. You can make a new link at any time."
        confirmLabel="Turn off"
        busy={revokeRequest.busy}
        onConfirm={revokeLink}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function SubscriptionScreen(): ReactNode {
  const query = usePersonal(getCalendarLink, {});
  const createRequest = useSend(createCalendarLink, sendOptions);
  return (
    <Screen>
      <Loaded query={query}>
        {({ url }) =>
          url ? (
            <Subscription url={url} />
          ) : (
            <EmptyState
              icon={CalendarSync}
              message="See your classes in Google, Apple or Outlook"
              detail="A private link keeps your calendar up to date with holidays, moves and cancellations. You can turn it off at any time."
              action={{ label: 'Make my link', onPress: () => createRequest.send({}) }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

import { type CampusEvent, getEvent, listEvents } from '@campus/core/features/events/contract';
import { datesText, hoursText, isOver } from '@campus/core/features/events/event-time';
import { linkedText } from '@campus/core/rich-text';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useCampus, useDevice, useNow, usePublic, useZoneNote } from '../../data';
import { applyListFallback } from '../../data/list-fallback';
import { Loaded, type Screens } from '../../shell';
import { RichTextView } from '../../shell/rich-text-view';
import { ShareButton } from '../../shell/share-button';
import { Banner, Card, Row, Screen, Section } from '../../ui';
import { EventActions } from './event-actions';

function EventDetails({ event }: { event: CampusEvent }): ReactNode {
  const { cancelled, locationName, description, url } = event;
  const { zone, format } = useCampus();
  const { links } = useDevice();
  const zoneNote = useZoneNote();
  const hasEnded = isOver(event, zone, useNow());
  return (
    <>
      {cancelled && <Banner tone="warning" message="This event is cancelled." />}
      {!cancelled && hasEnded && <Banner tone="muted" message="This event has ended." />}
      <Card>
        <Row
          icon={Clock}
          title={datesText(event, zone, format)}
          detail={[hoursText(event, format), !event.allDay && zoneNote].filter(Boolean).join('\n')}
        />
        {!!locationName && <Row icon={MapPin} title={locationName} />}
        {!!url && <Row icon={Globe} title="Event website" external onPress={() => links.openPage(url)} />}
      </Card>
      <EventActions event={event} />
      {!!description && (
        <Section title="About">
          <RichTextView blocks={linkedText(description)} />
        </Section>
      )}
    </>
  );
}

export function EventScreen({ id }: Screens['Event']): ReactNode {
  const query = applyListFallback(usePublic(getEvent, { id }), usePublic(listEvents, {}), id);
  const event = query.data;
  return (
    <Screen
      title={event?.title}
      subtitle={event?.category}
      actions={event && <ShareButton title={event.title} path={`/events/${id}`} />}
    >
      <Loaded query={query}>{(loaded) => <EventDetails event={loaded} />}</Loaded>
    </Screen>
  );
}

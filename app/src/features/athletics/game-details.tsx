import type { Game } from '@campus/core/features/athletics/contract';
import { getGamePhase } from '@campus/core/features/athletics/game-time';
import { formatStartTime } from '@campus/core/features/athletics/wording';
import { datesText } from '@campus/core/features/events/event-time';
import { linkedText } from '@campus/core/rich-text';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { useCampus, useDevice, useNow, useZoneNote } from '../../data';
import { RichTextView } from '../../shell/rich-text-view';
import { Button, Card, Row, Section } from '../../ui';
import { EventActions } from '../events/event-actions';

/** The campus map has markers only for buildings, so any other venue opens in the maps app. */
function ExternalMapButton({ game }: { game: Game }): ReactNode {
  const { buildingId, venueLat: lat, venueLng: lng, locationName: name } = game;
  const { links } = useDevice();
  if (buildingId || lat === null || lng === null) return null;
  return (
    <Button
      kind="secondary"
      label="Show on map"
      icon={MapPin}
      onPress={() => links.openMaps({ lat, lng, name })}
    />
  );
}

function GameLinks({ game, isScheduled }: { game: Game; isScheduled: boolean }): ReactNode {
  const { links } = useDevice();
  const rows = [
    { title: 'Tickets', icon: Ticket, url: isScheduled && game.ticketsUrl },
    { title: 'Watch', icon: Tv, url: isScheduled && game.watchUrl },
    { title: 'Game website', icon: Globe, url: game.url },
  ].flatMap(({ url, ...row }) =>
    url ? <Row key={row.title} {...row} external onPress={() => links.openPage(url)} /> : [],
  );
  return rows.length > 0 && <Card>{rows}</Card>;
}

export function GameDetails({ game }: { game: Game }): ReactNode {
  const { zone, format } = useCampus();
  const zoneNote = useZoneNote();
  const isScheduled = getGamePhase(game, zone, useNow()) !== 'played' && !game.cancelled;
  const startTime = formatStartTime(game, format);
  const timeLines = game.allDay ? [isScheduled && startTime] : [startTime, zoneNote];
  return (
    <>
      <Card>
        <Row
          icon={Clock}
          title={datesText(game, zone, format)}
          detail={timeLines.filter(Boolean).join('\n')}
        />
        {!!game.locationName && <Row icon={MapPin} title={game.locationName} />}
      </Card>
      {isScheduled && <EventActions event={game} />}
      {isScheduled && <ExternalMapButton game={game} />}
      <GameLinks game={game} isScheduled={isScheduled} />
      {!!game.description && (
        <Section title="About">
          <RichTextView blocks={linkedText(game.description)} />
        </Section>
      )}
    </>
  );
}

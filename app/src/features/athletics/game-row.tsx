import { dateAt, type IsoDate } from '@campus/core/campus-time';
import type { Game } from '@campus/core/features/athletics/contract';
import { formatStartTime } from '@campus/core/features/athletics/wording';
import { datesText, spansDays } from '@campus/core/features/events/event-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCampus, useNow } from '../../data';
import { useGo } from '../../shell';
import { Row, Text } from '../../ui';
import { DateTile } from '../events/date-tile';
import { GameBadges } from './game-badges';

/** The row's text has only the weekday, so screen readers need the tile's date. */
function GameDateTile({ date }: { date: IsoDate }): ReactNode {
  return (
    <View role="img" aria-label={useCampus().format.date(date, 'monthDay')}>
      <DateTile date={date} />
    </View>
  );
}

interface GameRowProps {
  game: Game;
  /** Set this where no heading above the row names the day. */
  showDay?: boolean;
}

export function GameRow({ game, showDay }: GameRowProps): ReactNode {
  const { zone, format } = useCampus();
  const now = useNow();
  const go = useGo();
  const date = dateAt(zone, Date.parse(game.startsAt));
  const time = formatStartTime(game, format);
  const startText = showDay ? `${format.day(date, now, 'shortWeekday')} · ${time}` : time;
  return (
    <Row
      leading={showDay && <GameDateTile date={date} />}
      title={game.title}
      onPress={() => go('Game', { id: game.id })}
    >
      {!game.result && (
        <Text kind="detail" tone={game.cancelled ? 'muted' : 'brand'} bold tabular>
          {spansDays(game, zone) ? datesText(game, zone, format) : startText}
        </Text>
      )}
      {!!game.locationName && (
        <Text kind="detail" tone="muted" lines={2}>
          {game.locationName}
        </Text>
      )}
      <GameBadges game={game} />
    </Row>
  );
}

import { hasCode } from '@campus/core/api/errors';
import { isoInstant } from '@campus/core/campus-time';
import { type Game, getGame } from '@campus/core/features/athletics/contract';
import { formatPoints, getCheckInOffer } from '@campus/core/features/check-in/rules';
import { Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../data/use-api';
import { type Campus, useCampus } from '../../data/use-campus';
import { Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';

function describeCheckIn(game: Game, { when }: Campus): string {
  const offer = getCheckInOffer(game);
  if (offer) {
    const window = `Opens: ${when(isoInstant(offer.opensAt))}\nCloses: ${when(isoInstant(offer.closesAt))}`;
    return `${formatPoints(offer.points)} within ${offer.radiusM} m of ${game.locationName}.\n${window}`;
  }
  if (game.cancelled) return 'No check-in: the game is cancelled.';
  if (game.allDay) return 'No check-in until the game has a start time.';
  return 'No check-in: the game has no venue. Choose one to offer it.';
}

/** What the app offers for the saved game, after the server has matched its venue. */
export function CheckInStatus({ record: { id } }: { record: { id: string } }): ReactNode {
  const query = useApiQuery(getGame, { id });
  const campus = useCampus();
  return (
    <Panel title="What students get">
      <Typography variant="body2" component="div" sx={{ whiteSpace: 'pre-line' }}>
        {hasCode(query.error, 'not_found') ? (
          'No check-in while the game is unpublished.'
        ) : (
          <QueryView query={query}>{(game) => describeCheckIn(game, campus)}</QueryView>
        )}
      </Typography>
    </Panel>
  );
}

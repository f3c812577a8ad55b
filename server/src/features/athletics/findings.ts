import { isoInstant } from '@campus/core/campus-time';
import type { Finding } from '@campus/core/content/finding';
import { metresBetween, type Position } from '@campus/core/geo';
import { sql } from 'kysely';
import { type ContentRecord, liveRecords } from '../../content/content-table';
import type { Context } from '../../context';
import { endsAt, startsAt } from '../events/tables';
import { type Venue, venueMatcher } from './match-venue';

const FURTHEST_VENUE_KM = 200;

function gamesWithNoVenue(games: readonly ContentRecord<'games'>[]): Finding[] {
  const byPlace = new Map<string, { first: ContentRecord<'games'>; count: number }>();
  for (const game of games) {
    const { first, count } = byPlace.get(game.locationName || game.id) ?? { first: game, count: 0 };
    byPlace.set(game.locationName || game.id, { first, count: count + 1 });
  }
  return [...byPlace].map(([place, { first, count }]) => ({
    key: `no venue ${place}`,
    group: 'Home games with no venue',
    area: 'athletics',
    urgent: false,
    title: first.locationName || 'No place given',
    detail: `No check-in at ${first.title}${count > 1 ? ` and ${count - 1} more` : ''}. Choose a venue, or mark the game as at a neutral site.`,
    link: `/games/${first.id}`,
    alias: first.locationName ? { type: 'venues', text: first.locationName } : undefined,
  }));
}

function misplacedVenues(venues: readonly Venue[], center: Position): Finding[] {
  return venues
    .filter((venue) => metresBetween(venue, center) > FURTHEST_VENUE_KM * 1000)
    .map(({ id, name }) => ({
      key: `far venue ${id}`,
      group: 'Venues far from campus',
      area: 'athletics',
      urgent: false,
      title: name,
      detail: `It is over ${FURTHEST_VENUE_KM} km away. Its latitude and longitude may be swapped, or lack a minus sign.`,
      link: `/venues/${id}`,
    }));
}

export async function athleticsFindings({ db, clock, campus }: Context): Promise<Finding[]> {
  const now = clock.now();
  const venues = await liveRecords(db, 'venues', now);
  const matchVenue = venueMatcher(venues);
  const games = await liveRecords(db, 'games', now, {
    where: sql`${endsAt} >= ${isoInstant(now)}`,
    orderBy: startsAt,
  });
  return [
    ...gamesWithNoVenue(games.filter((game) => game.site === 'home' && !game.cancelled && !matchVenue(game))),
    ...misplacedVenues(venues, campus.profile.center),
  ];
}

import { isoInstant } from '@campus/core/campus-time';
import type { Finding } from '@campus/core/content/finding';
import { metresBetween, type Position } from '@campus/core/geo';
import { sql } from 'kysely';
import { type ContentRecord, liveRecords } from '../../content/content-table';
import type { Context } from '../../context';
import { groupBy } from '../../group-by';
import { endsAt, startsAt } from '../events/tables';
import { type Venue, venueMatcher } from './match-venue';

const FURTHEST_VENUE_KM = 200;

function describeMissingVenues(games: readonly ContentRecord<'games'>[]): Finding[] {
  const byLocation = groupBy(games, ({ id, locationName }) => locationName || id);
  return [...byLocation].map(([location, [first, ...others]]) => ({
    key: `no venue ${location}`,
    group: 'Home games with no venue',
    area: 'athletics',
    urgent: false,
    title: first.locationName || 'No place given',
    detail: `No check-in at ${first.title}${others.length > 0 ? ` and ${others.length} more` : ''}. Choose a venue, or mark the game as at a neutral site.`,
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
    ...describeMissingVenues(
      games.filter((game) => game.site === 'home' && !game.cancelled && !matchVenue(game)),
    ),
    ...misplacedVenues(venues, campus.profile.center),
  ];
}

import { isoInstant } from '@campus/core/campus-time';
import type { Finding } from '@campus/core/content/finding';
import { sql } from 'kysely';
import { isLive } from '../../content/content-table';
import type { Context } from '../../context';
import { loadPlaceMatcher } from '../buildings/match-place';
import { comingValues } from './coming-values';
import { endsAt } from './tables';

const PLACES_LISTED = 50;
const NOT_A_BUILDING =
  /\b(online|virtual|remote|zoom|teams|webex|webinar|livestream|tb[ad]|off.campus)\b|https?:\/\//i;

export async function unmatchedPlaces({ db, clock }: Context): Promise<Finding[]> {
  const now = clock.now();
  const matchPlace = await loadPlaceMatcher(db, now);
  const places = await comingValues(db, 'locationName', now, sql`fields ->> 'buildingId' is null`);
  return places
    .filter(({ value }) => !NOT_A_BUILDING.test(value) && !matchPlace(value))
    .slice(0, PLACES_LISTED)
    .map(({ value, count }) => ({
      key: `event place ${value}`,
      group: 'Event places that match no building',
      area: 'events',
      urgent: false,
      title: value,
      detail: `${count === 1 ? '1 coming event has' : `${count} coming events have`} no pin on the map.`,
      link: '/events',
      alias: { type: 'buildings', text: value },
    }));
}

/** Reports a calendar whose events have all ended. A campus with no events at all gets no finding. */
export async function findEndedCalendar({ db, clock }: Context): Promise<Finding[]> {
  const now = clock.now();
  const { rows } = await sql<{ ended: boolean | null }>`
    select max(${endsAt}) < ${isoInstant(now)} as ended from events where ${isLive('events', now)}
  `.execute(db);
  if (!rows[0]?.ended) return [];
  return [
    {
      key: 'no upcoming events',
      group: 'Calendars that have run out',
      area: 'events',
      urgent: false,
      title: 'Campus events',
      detail: 'Every event has ended, so the app lists none. Add a feed, or upload a newer calendar.',
      link: '/feeds',
    },
  ];
}

import { DAY, type Instant, isoInstant } from '@campus/core/campus-time';
import type { Game } from '@campus/core/features/athletics/contract';
import { getCheckInWindow } from '@campus/core/features/athletics/game-time';
import { sql } from 'kysely';
import { hasAudience } from '../../content/audience';
import { type ContentRecord, liveRecords } from '../../content/content-table';
import { readFlags } from '../../content/flags';
import type { Db } from '../../db/database';
import { loadPlaceMatcher } from '../buildings/match-place';
import { endsAt, startsAt } from '../events/tables';
import { type Venue, venueMatcher } from './match-venue';

const MAX_UPCOMING_GAMES = 600;
const MAX_PLAYED_GAMES = 150;

/** What a game is made from. */
export const gameTables = ['games', 'venues', 'buildings', 'flags'] as const;

type StoredGame = ContentRecord<'games'>;
type CheckInFields = Pick<Game, keyof Game & (`venue${string}` | `checkIn${string}` | 'pointsAwarded')>;

const noCheckIn: CheckInFields = {
  venueLat: null,
  venueLng: null,
  venueRadiusM: null,
  checkInOpensAt: null,
  checkInClosesAt: null,
  pointsAwarded: null,
};

function checkInFields(game: StoredGame, venue: Venue | undefined): CheckInFields {
  if (!venue || game.allDay || game.cancelled) return noCheckIn;
  return {
    ...getCheckInWindow(game),
    venueLat: venue.lat,
    venueLng: venue.lng,
    venueRadiusM: venue.radiusM,
    pointsAwarded: game.pointsAwarded ?? venue.points,
  };
}

/** Venues and buildings are matched when games are read, so files load in any order and an alias applies at once. */
export async function withVenues<T extends StoredGame>(
  db: Db,
  games: readonly T[],
  now: Instant,
): Promise<(T & Game)[]> {
  const matchVenue = venueMatcher(await liveRecords(db, 'venues', now));
  const matchPlace = await loadPlaceMatcher(db, now);
  return games.map((game) => {
    const venue = matchVenue(game);
    const names = venue ? [venue.name, ...venue.aliases] : game.site === 'home' ? [game.locationName] : [];
    return {
      ...game,
      ...checkInFields(game, venue),
      calendar: 'athletics',
      locationName: venue?.name ?? game.locationName,
      buildingId: names.map(matchPlace).find(Boolean)?.buildingId ?? null,
    };
  });
}

/** The latest games played and the next ones to come, by start time. */
export async function loadGames(db: Db, now: Instant): Promise<Game[]> {
  const yesterday = isoInstant(now - DAY);
  const audience = hasAudience(await readFlags(db, now));
  const played = await liveRecords(db, 'games', now, {
    where: sql`${endsAt} < ${yesterday} and ${audience}`,
    orderBy: sql`${endsAt} desc`,
    limit: MAX_PLAYED_GAMES,
  });
  const toCome = await liveRecords(db, 'games', now, {
    where: sql`${endsAt} >= ${yesterday} and ${audience}`,
    orderBy: startsAt,
    limit: MAX_UPCOMING_GAMES,
  });
  return withVenues(
    db,
    [...played, ...toCome].sort((a, b) => a.startsAt.localeCompare(b.startsAt)),
    now,
  );
}

export async function loadGame(db: Db, id: string, now: Instant): Promise<Game | undefined> {
  const where = sql`id = ${id} and ${hasAudience(await readFlags(db, now))}`;
  const [game] = await withVenues(db, await liveRecords(db, 'games', now, { where }), now);
  return game;
}

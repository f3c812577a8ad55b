import { HOUR, isoInstant, MINUTE } from '@campus/core/campus-time';
import { gameContent, type GameFields, venueContent } from '@campus/core/features/athletics/content';
import { postCheckIn } from '@campus/core/features/check-in/contract';
import type { TestCampus } from '../support/campus';

export const AT_VENUE = { lat: 42.73, lng: -75.31, accuracy: 10 };
export const TWO_KM_AWAY = { ...AT_VENUE, lat: AT_VENUE.lat + 0.018 };

export function seedVenue(campus: TestCampus) {
  const { lat, lng } = AT_VENUE;
  return campus.publish(venueContent, {
    name: 'Kessler Arena',
    aliases: ['The Nest'],
    lat,
    lng,
    radiusM: 150,
    points: 20,
  });
}

/** A two-hour home game at the venue of `seedVenue`. By default it starts in 30 minutes, so check-in is open. */
export function seedGame(campus: TestCampus, overrides: Partial<GameFields> = {}) {
  const startsAt = overrides.startsAt ?? isoInstant(campus.clock.now() + 30 * MINUTE);
  const endsAt = isoInstant(Date.parse(startsAt) + 2 * HOUR);
  const defaults = { sport: 'Volleyball', site: 'home', opponent: 'Harlow', locationName: 'Kessler Arena' };
  return campus.publish(
    gameContent,
    gameContent.fields.parse({ ...defaults, startsAt, endsAt, ...overrides }),
  );
}

/** Checks 4 and 5. */
export async function seedOpenGame(campus: TestCampus) {
  await seedVenue(campus);
  const gameId = await seedGame(campus);
  return {
    gameId,
    title: 'Volleyball vs Harlow',
    path: `/athletics/${gameId}`,
    points: 20,
    atVenue: AT_VENUE,
    twoKmAway: TWO_KM_AWAY,
  };
}

/** Check 6: the sample student has checked in at the open game. */
export async function seedCheckIn(campus: TestCampus) {
  const game = await seedOpenGame(campus);
  const student = await campus.signIn('student');
  await student(postCheckIn, { eventId: game.gameId, ...AT_VENUE });
  return { ...game, userId: student.viewer.userId };
}

export async function countCheckIns(campus: TestCampus) {
  return (await campus.db.selectFrom('checkIns').select('id').execute()).length;
}

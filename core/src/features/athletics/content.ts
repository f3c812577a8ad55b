import * as z from 'zod/mini';
import { id, instant, latitude, longitude, requiredText, text, webUrl } from '../../api/schemas';
import { contentType } from '../../content/content-type';
import { endsAfterStart, eventFields, eventTextLimits } from '../events/fields';
import { sites } from './contract';
import { getCheckInWindow } from './game-time';
import { gameTitle } from './wording';

export const RESULT_LENGTH = 80;
export const usualVenue = { radiusM: 150, points: 10 };

export function wholeNumber(least: number, most: number): z.ZodMiniType<number> {
  const range = `Use ${least} to ${most}`;
  return z.int('Enter a whole number').check(z.gte(least, range), z.lte(most, range));
}

const orNull = <T>(schema: z.ZodMiniType<T>): z.ZodMiniType<T | null> => z.prefault(z.nullable(schema), null);
const points = wholeNumber(0, 10_000);

const venueFields = z
  .object({
    name: requiredText(160),
    aliases: z._default(
      z.array(requiredText(eventTextLimits.locationName)).check(z.maxLength(100, 'List at most 100')),
      [],
    ),
    lat: latitude,
    lng: longitude,
    radiusM: wholeNumber(20, 2000),
    points,
  })
  .check(
    z.refine(({ lat, lng }) => !!(lat || lng), {
      path: ['lat'],
      error: "Give the venue's real position, not 0, 0",
    }),
  );
export type VenueFields = z.infer<typeof venueFields>;

export const venueContent = contentType({
  name: 'venues',
  access: 'editor:athletics',
  fields: venueFields,
  searchFields: ['name', 'aliases'],
});

const gameFields = z
  .extend(eventFields, {
    /** Made from the sport, the site and the opponent. */
    title: z._default(z.string(), ''),
    sport: z._default(text(eventTextLimits.category), ''),
    site: z.enum(sites, 'Choose one'),
    opponent: requiredText(eventTextLimits.title),
    promotion: z._default(text(eventTextLimits.title), ''),
    result: orNull(requiredText(RESULT_LENGTH)),
    ticketsUrl: orNull(webUrl),
    watchUrl: orNull(webUrl),
    // An editor's choices. Left empty, they follow from the place's name, the venue and the times.
    venueId: orNull(id),
    checkInOpensAt: orNull(instant),
    checkInClosesAt: orNull(instant),
    pointsAwarded: orNull(points),
  })
  .check(
    endsAfterStart,
    z.refine(
      (game) => {
        const { checkInOpensAt, checkInClosesAt } = getCheckInWindow(game);
        return checkInOpensAt < checkInClosesAt || game.endsAt < game.startsAt;
      },
      { path: ['checkInClosesAt'], error: 'Check-in must close after it opens' },
    ),
    z.overwrite((game) => ({ ...game, title: gameTitle(game), category: game.sport })),
  );
export type GameFields = z.infer<typeof gameFields>;

export const gameContent = contentType({
  name: 'games',
  access: 'editor:athletics',
  fields: gameFields,
  searchFields: ['title', 'locationName', 'promotion'],
});

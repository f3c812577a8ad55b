import * as z from 'zod/mini';
import { clockTime, isoDate, latitude, longitude, requiredText, text } from '../../api/schemas';
import { contentType } from '../../content/content-type';
import { pictureUrl, requireAltText } from '../../content/picture-url';
import { buildingKinds } from './contract';
import { formatClosures, formatWeeklyHours } from './format-hours';

const optionalText = (maxLength: number): z.ZodMiniType<string> => z._default(text(maxLength), '');

function list<T>(item: z.ZodMiniType<T>, most: number): z.ZodMiniType<T[]> {
  return z._default(z.array(item).check(z.maxLength(most, `List at most ${most}`)), []);
}

const openingPeriod = z.object({
  weekday: z.int().check(z.gte(1), z.lte(7)),
  opens: clockTime,
  closes: clockTime,
});

const closure = z
  .object({ from: isoDate, to: isoDate, reason: optionalText(80) })
  .check(z.refine(({ from, to }) => from <= to, { path: ['to'], error: 'This is before the first day' }));

const fields = z
  .object({
    name: requiredText(160),
    code: optionalText(20),
    lat: latitude,
    lng: longitude,
    aliases: list(requiredText(160), 100),
    kinds: list(z.enum(buildingKinds), buildingKinds.length),
    address: optionalText(200),
    hours: optionalText(500),
    weeklyHours: list(openingPeriod, 35),
    closures: list(closure, 100),
    departments: list(requiredText(160), 100),
    accessibility: optionalText(2000),
    photoUrl: z.optional(pictureUrl),
    photoAlt: z.optional(text(300)),
  })
  .check(
    z.refine(({ lat, lng }) => lat !== 0 || lng !== 0, {
      path: ['lat'],
      error: '0, 0 is in the ocean. Give the real position',
    }),
    requireAltText('photoUrl', 'photoAlt'),
  );
export type BuildingFields = z.infer<typeof fields>;

export const buildingContent = contentType({
  name: 'buildings',
  access: 'editor:places',
  fields,
  searchFields: ['name', 'code', 'aliases', 'departments'],
  formatters: { weeklyHours: formatWeeklyHours, closures: formatClosures },
});

import * as z from 'zod/mini';
import { personas } from '../access';

type Text = z.ZodMiniType<string, string>;

/** The input or output of an endpoint that has none. */
export const nothing = z.object({});

/** The output of an endpoint that `produces` something other than JSON. */
export const document = z.custom<string | Uint8Array>();

/* @__NO_SIDE_EFFECTS__ */
export function text(maxLength: number): Text {
  return z
    .string('Enter some text')
    .check(z.trim(), z.maxLength(maxLength, `Use at most ${maxLength} characters`));
}

/* @__NO_SIDE_EFFECTS__ */
export function requiredText(maxLength: number): Text {
  return text(maxLength).check(z.minLength(1, 'Required'));
}

export const id = requiredText(200);

/** PostgreSQL has no year 0, and `toISOString` writes a year past 9999 in a format that it rejects. */
const hasStorableYear = (value: string): boolean => /^(?!0000)\d{4}-/.test(value);

export const isoDate = z.iso
  .date({ abort: true, error: 'Enter a date' })
  .check(z.refine(hasStorableYear, 'Check the year'));
export const clockTime = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time as HH:MM'));

/** Always written in UTC with milliseconds, so that instants sort as text. */
export const instant = z.iso.datetime({ offset: true, abort: true, error: 'Enter a date and time' }).check(
  z.overwrite((value) => new Date(value).toISOString()),
  z.refine(hasStorableYear, 'Check the year'),
);

export const latitude = z
  .number('Enter a latitude')
  .check(z.gte(-90, 'Use -90 to 90'), z.lte(90, 'Use -90 to 90'));
export const longitude = z
  .number('Enter a longitude')
  .check(z.gte(-180, 'Use -180 to 180'), z.lte(180, 'Use -180 to 180'));
export const position = z.object({ lat: latitude, lng: longitude });

/** A link that is safe to open: never `javascript:` or an app's own scheme. */
export const webUrl = text(2000).check(
  z.regex(/^https?:\/\/[^\s/]\S*$/i, 'Enter an address that starts with https://'),
);

/** A list in a reply. An item that this version can't read is left out, so that it can't blank the rest. */
/* @__NO_SIDE_EFFECTS__ */
export function tolerantList<T>(item: z.ZodMiniType<T>): z.ZodMiniType<T[]> {
  return z.pipe(
    z.array(z.catch(z.optional(item), undefined)),
    z.transform((items) => items.filter((entry): entry is T => entry !== undefined)),
  );
}

/** An enum in a reply. A value added by a later server reads as `fallback`. */
/* @__NO_SIDE_EFFECTS__ */
export function openEnum<const T extends string>(
  values: readonly T[],
  fallback: NoInfer<T>,
): z.ZodMiniType<T> {
  return z.catch(z.literal(values), fallback);
}

/** Whom an item is meant for; empty means everyone. It is a filter, not privacy. */
export const audiences = tolerantList(z.enum(personas));

import * as z from 'zod/mini';

/** A place in a list that is ordered by time: an item's instant and its id. */
export const cursor = z
  .string()
  .check(z.regex(/^[\dT:.-]{23}Z_[\w-]{1,200}$/, "Use the last reply's `next`"));

export interface Page<Item> {
  items: Item[];
  /** Sent as `after`, it fetches the following page. Null on the last one. */
  next: string | null;
}

export const cursorAt = (time: string, id: string): string => `${time}_${id}`;

export function placeOfCursor(written: string): { time: string; id: string } {
  const split = written.indexOf('_');
  return { time: written.slice(0, split), id: written.slice(split + 1) };
}

import { type Persona, personas } from '@campus/core/access';
import { selectHomeItems } from '@campus/core/audience';
import type { Flags } from '@campus/core/flags';
import { type RawBuilder, sql } from 'kysely';

/** What is meant for alumni alone is not served while their persona is off. */
export function hasAudience({ alumniPersona }: Flags): RawBuilder<boolean> {
  return alumniPersona ? sql`true` : sql`fields -> 'audiences' is distinct from '["alumni"]'`;
}

/** The fewest items from which every persona can still take its first `count`. */
export function firstForEachPersona<Item extends { audiences: Persona[] }>(
  items: Item[],
  count: number,
): Item[] {
  const chosen = new Set(personas.flatMap((persona) => selectHomeItems(items, persona, count)));
  return items.filter((item) => chosen.has(item));
}

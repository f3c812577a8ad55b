import type { Persona } from './access';

export const personaNames: Record<Persona, string> = {
  student: 'Student',
  staff: 'Faculty/Staff',
  guest: 'Guest',
  alumni: 'Alumni',
};

export const audienceNames: Record<Persona, string> = {
  student: 'Students',
  staff: 'Faculty and staff',
  guest: 'Guests',
  alumni: 'Alumni',
};

/** An empty `audiences` list means every persona. */
export function isForPersona({ audiences }: { audiences: readonly Persona[] }, persona: Persona): boolean {
  return audiences.length === 0 || audiences.includes(persona);
}

/**
 * The first `count` items that `persona` sees on Home. Alumni always get the first item addressed to them,
 * which everyday campus content would otherwise displace.
 */
export function selectHomeItems<Item extends { audiences: readonly Persona[] }>(
  items: readonly Item[],
  persona: Persona,
  count: number,
): Item[] {
  const visible = items.filter((item) => isForPersona(item, persona));
  const alumniItem = persona === 'alumni' && visible.find(({ audiences }) => audiences.length > 0);
  const selected = visible.slice(0, count);
  return alumniItem && !selected.includes(alumniItem) ? [...selected.slice(0, -1), alumniItem] : selected;
}

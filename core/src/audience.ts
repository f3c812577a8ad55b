import type { Persona } from './access';

/**
 * The first `count` items that `persona` sees on Home. Alumni always get the first item addressed to them,
 * which everyday campus content would otherwise displace.
 */
export function selectHomeItems<Item extends { audiences: readonly Persona[] }>(
  items: readonly Item[],
  persona: Persona,
  count: number,
): Item[] {
  const visible = items.filter(({ audiences }) => audiences.length === 0 || audiences.includes(persona));
  const alumniItem = persona === 'alumni' && visible.find(({ audiences }) => audiences.length > 0);
  const selected = visible.slice(0, count);
  return alumniItem && !selected.includes(alumniItem) ? [...selected.slice(0, -1), alumniItem] : selected;
}

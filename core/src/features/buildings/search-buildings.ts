import { searchText } from '../../search-text';
import type { Building } from './contract';

export interface BuildingMatch {
  building: Building;
  /** The nickname or department that matched, where the building's own name and code did not. */
  because?: string;
}

interface Term {
  /** With a space in front, so that the start of any word can be looked for. */
  text: string;
  because?: string;
}

/** Lower is better. */
function closeness({ text }: Term, query: string, words: string[]): number {
  if (text === ` ${query}`) return 0;
  if (text.startsWith(` ${query}`)) return 1;
  if (words.every((word) => text.includes(` ${word}`))) return 2;
  return query.length > 1 && text.includes(query) ? 5 : Infinity;
}

function termsOf({ code, name, aliases, departments }: Building): Term[] {
  const term = (text: string, because?: string): Term => ({ text: ` ${searchText(text)}`, because });
  return [term(code), term(name), term(`${name} ${code}`), ...[...aliases, ...departments].map((text) => term(text, text))];
}

/** Searches by code, name, nickname or department, best match first. An exact code always leads. */
export function buildingSearch(buildings: readonly Building[]): (typed: string) => BuildingMatch[] {
  let index: { building: Building; terms: Term[] }[] | undefined;

  function search(query: string): BuildingMatch[] {
    const words = query.split(' ');
    index ??= buildings.map((building) => ({ building, terms: termsOf(building) }));
    const ranked = index.flatMap(({ building, terms }) => {
      let best: BuildingMatch & { rank: number } = { building, rank: Infinity };
      for (const [position, term] of terms.entries()) {
        const distance = closeness(term, query, words);
        const rank = distance === 0 ? Math.sign(position) / 2 : distance + (term.because ? 1.5 : 0);
        if (rank < best.rank) best = { building, rank, because: term.because };
      }
      return best.rank < Infinity ? best : [];
    });
    return ranked.sort((a, b) => a.rank - b.rank).map(({ building, because }) => ({ building, because }));
  }

  return (typed) => {
    const query = searchText(typed);
    if (!query) return buildings.map((building) => ({ building }));
    const found = search(query);
    // People paste "SCI 220" from their timetable.
    const withoutRoom = query.replace(/( [a-z]?)?\d+[a-z]?$/, '');
    return found.length === 0 && withoutRoom ? search(withoutRoom) : found;
  };
}

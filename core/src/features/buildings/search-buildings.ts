import { searchText } from '../../search-text';
import type { Building } from './contract';

export interface BuildingMatch {
  building: Building;
  /** The alias or department that matched, if it matched better than the name and the code. */
  matchedText?: string;
}

type Field = 'code' | 'name' | 'other';
type MatchType = 'exact' | 'prefix' | 'words' | 'substring';

interface Term {
  field: Field;
  text: string;
  /** Starts with a space, so that `includes(' ' + word)` matches the start of any word. */
  normalized: string;
}

type SearchIndex = { building: Building; terms: Term[] }[];

/** A lower rank sorts first. */
const ranks: Record<Field, Record<MatchType, number>> = {
  code: { exact: 0, prefix: 3, words: 4, substring: 7 },
  name: { exact: 1, prefix: 3, words: 4, substring: 7 },
  other: { exact: 2, prefix: 5, words: 6, substring: 8 },
};

const ROOM_SUFFIX = /( [a-z]?)?\d+[a-z]?$/;

const indexCache = new WeakMap<readonly Building[], SearchIndex>();

const createTerm = (field: Field, text: string): Term => ({
  field,
  text,
  normalized: ` ${searchText(text)}`,
});

function listTerms({ code, name, aliases, departments }: Building): Term[] {
  return [
    createTerm('code', code),
    createTerm('name', name),
    createTerm('name', `${name} ${code}`),
    ...[...aliases, ...departments].map((text) => createTerm('other', text)),
  ];
}

function getIndex(buildings: readonly Building[]): SearchIndex {
  const index =
    indexCache.get(buildings) ?? buildings.map((building) => ({ building, terms: listTerms(building) }));
  indexCache.set(buildings, index);
  return index;
}

function searchIndex(index: SearchIndex, query: string): BuildingMatch[] {
  const prefix = ` ${query}`;
  const wordPrefixes = query.split(' ').map((word) => ` ${word}`);

  function rankTerm({ field, normalized }: Term): number {
    if (normalized === prefix) return ranks[field].exact;
    if (normalized.startsWith(prefix)) return ranks[field].prefix;
    if (wordPrefixes.every((word) => normalized.includes(word))) return ranks[field].words;
    return query.length > 1 && normalized.includes(query) ? ranks[field].substring : Infinity;
  }

  const results: { match: BuildingMatch; rank: number }[] = [];
  for (const { building, terms } of index) {
    const termRanks = terms.map(rankTerm);
    const rank = Math.min(...termRanks);
    if (rank === Infinity) continue;
    const term = terms[termRanks.indexOf(rank)];
    results.push({ rank, match: { building, matchedText: term?.field === 'other' ? term.text : undefined } });
  }
  return results.sort((a, b) => a.rank - b.rank).map(({ match }) => match);
}

/** Searches by code, name, alias or department, best match first. A blank `input` matches every building. */
export function searchBuildings(buildings: readonly Building[], input: string): BuildingMatch[] {
  if (!input.trim()) return buildings.map((building) => ({ building }));
  const query = searchText(input);
  if (!query) return [];
  const index = getIndex(buildings);
  const matches = searchIndex(index, query);
  // A location copied from a timetable ends in a room number: "SCI 220".
  const queryWithoutRoom = query.replace(ROOM_SUFFIX, '');
  const hasRoom = queryWithoutRoom !== '' && queryWithoutRoom !== query;
  return matches.length === 0 && hasRoom ? searchIndex(index, queryWithoutRoom) : matches;
}

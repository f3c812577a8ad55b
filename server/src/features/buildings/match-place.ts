import type { Instant } from '@campus/core/campus-time';
import type { Building } from '@campus/core/features/buildings/contract';
import { searchText } from '@campus/core/search-text';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isLive } from '../../content/content-table';
import type { Context } from '../../context';
import type { Db } from '../../db/database';

export interface Place {
  buildingId: string;
  buildingName: string;
  /** Empty where the text names only the building. */
  room: string;
}

/** Finds the building in text such as "CKB 220", "Union" or "Room 4, Hale Hall". It never guesses. */
export type MatchPlace = (text: string) => Place | undefined;

type Named = Pick<Building, 'id' | 'code' | 'name' | 'aliases'>;
/** A name that two buildings share leads to null. */
type NameIndex = Map<string, Named | null>;

const MOST_WORDS = 30;
const TEXTS_REMEMBERED = 20_000;
const WORD = /[\p{L}\p{M}'’]+|\p{N}+/gu;
const EDGE_PUNCTUATION = /^[\s,;:|/()#.–—-]+|[\s,;:|/()#.–—-]+$/g;
const ROOM = /\d|room\b|\b(rm|auditorium|atrium|lobby|lounge|lab|studio|suite|floor|basement|hall)\b/i;
const STREET = /\b(st|street|ave|avenue|rd|road|blvd|dr|drive|square)\b|\b[A-Z]{2} \d{5}\b/i;

function indexNames(buildings: readonly Named[]): NameIndex {
  const byNames = (namesOf: (building: Named) => string[]): NameIndex => {
    const index: NameIndex = new Map();
    for (const building of buildings)
      for (const key of new Set(namesOf(building).map(searchText)))
        index.set(key, index.has(key) || !key ? null : building);
    return index;
  };
  // Later entries win: a code beats a name, and a name beats an alias.
  return new Map([
    ...byNames(({ aliases }) => aliases),
    ...byNames(({ name }) => [name]),
    ...byNames(({ code }) => [code]),
  ]);
}

function roomBeside(before: string, after: string): string {
  const parts = [after, before]
    .flatMap((side) => side.split(','))
    .map((part) => part.replace(EDGE_PUNCTUATION, ''));
  const room = parts.find((part) => ROOM.test(part) && !STREET.test(part)) ?? '';
  return room.replace(/^(room|rm)\b\.?\s*/i, '');
}

function findPlace(index: NameIndex, text: string): Place | undefined {
  const words = [...text.matchAll(WORD)].slice(0, MOST_WORDS);
  for (let length = words.length; length > 0; length--) {
    for (const [position, first] of words.entries()) {
      const last = words[position + length - 1];
      if (!last) break;
      const end = last.index + last[0].length;
      const [before, name, after] = [
        text.slice(0, first.index),
        text.slice(first.index, end),
        text.slice(end),
      ];
      const building = index.get(searchText(name));
      if (!building) continue;
      const leadingCode = position === 0 && name === building.code && !STREET.test(after);
      const room = roomBeside(before, after) || (leadingCode ? after.replace(EDGE_PUNCTUATION, '') : '');
      // One word among others proves little: "Union Square" is not the Union.
      const neighbours = `${before.split(',').at(-1)} ${after.split(',')[0]}`;
      const standsAlone = words.length === 1 || leadingCode || (room !== '' && !STREET.test(neighbours));
      if (length > 1 || standsAlone) return { buildingId: building.id, buildingName: building.name, room };
    }
  }
  return undefined;
}

export function placeMatcher(buildings: readonly Named[]): MatchPlace {
  const index = indexNames(buildings);
  const found = new LRUCache<string, { place: Place | undefined }>({
    max: TEXTS_REMEMBERED,
    memoMethod: (text) => ({ place: findPlace(index, text) }),
  });
  return (text) => found.memo(text).place;
}

export interface PlaceIndex {
  matchPlace: MatchPlace;
  codesById: ReadonlyMap<string, string>;
}

const cachedIndexes = new WeakMap<Db, { json: string; index: PlaceIndex }>();

/** Returns the same object, with its memoized matches, until a live building's code, name or aliases change. */
export async function loadPlaceIndex(db: Db, now: Instant): Promise<PlaceIndex> {
  const { rows } = await sql<{ json: string | null }>`
    select json_agg(json_build_object(
      'id', id, 'code', fields -> 'code', 'name', fields -> 'name', 'aliases', fields -> 'aliases'
    ) order by id)::text as json
    from buildings where ${isLive('buildings', now)}
  `.execute(db);
  const json = rows[0]?.json ?? '[]';
  const cached = cachedIndexes.get(db);
  if (cached?.json === json) return cached.index;

  const buildings = JSON.parse(json) as Named[];
  const index = {
    matchPlace: placeMatcher(buildings),
    codesById: new Map(buildings.map(({ id, code }) => [id, code])),
  };
  cachedIndexes.set(db, { json, index });
  return index;
}

export async function loadPlaceMatcher(db: Db, now: Instant): Promise<MatchPlace> {
  return (await loadPlaceIndex(db, now)).matchPlace;
}

/** Places are matched when they are read, so files load in any order and a new alias applies at once. */
export function holdPlaceMatcher({ db, hold }: Context): () => Promise<MatchPlace> {
  return hold({ tables: ['buildings'], load: (now) => loadPlaceMatcher(db, now) });
}

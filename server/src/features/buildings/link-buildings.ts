import type { BuildingFields } from '@campus/core/features/buildings/content';
import { metresBetween } from '@campus/core/geo';
import { searchText } from '@campus/core/search-text';
import { contentId } from '../../content/content-table';
import { groupBy } from '../../group-by';
import type { SourceRecord } from '../../imports/content-import';
import type { Importing } from '../../imports/import-kind';

/** The `source` of every OpenStreetMap extract starts with this. */
export const OSM_SOURCE_PREFIX = 'OpenStreetMap ';
/** A table may give an entrance where an extract gives the centre of a stadium. */
const MAX_MATCH_DISTANCE_M = 200;

interface StoredBuilding {
  id: string;
  fields: BuildingFields;
}

const isOsmSource = (source: string): boolean => source.startsWith(OSM_SOURCE_PREFIX);

/** Pairs each record with the nearest unpaired candidate that has its name or code. */
function matchBuildings(
  records: SourceRecord<BuildingFields>[],
  candidates: StoredBuilding[],
): { key: string; buildingId: string }[] {
  const byName = groupBy(candidates, ({ fields }) => searchText(fields.name));
  const byCode = groupBy(candidates, ({ fields }) => searchText(fields.code));
  byCode.delete('');
  const pairedIds = new Set<string>();

  return records.flatMap(({ key, fields }) => {
    const [nearest] = [byName.get(searchText(fields.name)), byCode.get(searchText(fields.code))]
      .flatMap((group) => group ?? [])
      .map((candidate) => ({ id: candidate.id, distance: metresBetween(fields, candidate.fields) }))
      .filter(({ id, distance }) => distance <= MAX_MATCH_DISTANCE_M && !pairedIds.has(id))
      .sort((a, b) => a.distance - b.distance);
    if (!nearest) return [];
    pairedIds.add(nearest.id);
    return { key, buildingId: nearest.id };
  });
}

/**
 * An extract and a table have different keys for one building. This links each new key in `records` to the
 * building that the other format stored, and returns the mapping from keys to ids.
 */
export async function linkBuildings(
  { db, source, keptKeys }: Importing,
  records: SourceRecord<BuildingFields>[],
): Promise<(key: string) => string> {
  const links = await db.selectFrom('buildingLinks').selectAll().execute();
  const linkedIds = new Map(links.map(({ key, buildingId }) => [key, buildingId]));
  const getId = (key: string): string => linkedIds.get(key) ?? contentId(key);

  const stored = await db.selectFrom('buildings').select(['id', 'sources', 'fields']).execute();
  const storedIds = new Set(stored.map(({ id }) => id));
  const listedIds = new Set([...records.map(({ key }) => key), ...keptKeys].map(getId));
  const newLinks = matchBuildings(
    records.filter(({ key }) => !storedIds.has(getId(key))),
    stored.filter(({ id, sources }) => !listedIds.has(id) && [source, ...sources].some(isOsmSource)),
  );

  for (const link of newLinks) {
    // A key that the file repeats keeps its first link.
    if (linkedIds.has(link.key)) continue;
    linkedIds.set(link.key, link.buildingId);
    await db.insertInto('buildingLinks').values(link).execute();
  }
  return getId;
}

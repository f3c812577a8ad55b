import { buildingContent, type BuildingFields } from '@campus/core/features/buildings/content';
import { metresBetween, type Position } from '@campus/core/geo';
import { contentImport, type SourceRecord } from '../../imports/content-import';
import type { ImportChanges, Importing, ImportKind } from '../../imports/import-kind';
import { ImportRefused, type Reading } from '../../imports/reading';
import { isOsmFile } from '../map/read-osm';
import { linkBuildings, OSM_SOURCE_PREFIX } from './link-buildings';
import { buildingColumns, readBuildingTable } from './read-building-table';

const MAX_BUILDINGS = 20_000;
const NEAR_CAMPUS_M = 50_000;

/** Where both orders are real places, only the campus's own position can tell. */
function looksSwapped({ lat, lng }: Position, center: Position | undefined): boolean {
  if (Math.abs(lng) > 90 || Math.abs(lat) > 180) return false;
  const isNear = (position: Position): boolean => !!center && metresBetween(center, position) < NEAR_CAMPUS_M;
  return Math.abs(lat) > 90 || (isNear({ lat: lng, lng: lat }) && !isNear({ lat, lng }));
}

async function readBuildings(reading: Reading, center?: Position): Promise<SourceRecord<BuildingFields>[]> {
  const { file, report } = reading;
  const records: SourceRecord<BuildingFields>[] = [];
  const readRecords = isOsmFile(file)
    ? (await import('./read-osm-buildings')).readOsmBuildings
    : readBuildingTable;
  for await (const record of readRecords(reading)) {
    if (records.push(record) > MAX_BUILDINGS)
      throw new ImportRefused(
        `${file.name} is over the limit of ${MAX_BUILDINGS.toLocaleString('en')} buildings.`,
      );
  }

  const swapped = new Set(records.filter(({ fields }) => looksSwapped(fields, center)));
  if (swapped.size > records.length / 2) {
    throw new ImportRefused(
      `In ${file.name}, latitude and longitude look swapped. Swap the two headers, match them the other way round ` +
        "on the console's upload page, or add --column lat=Header --column lng=Header.",
    );
  }
  for (const { key, line } of swapped)
    report({ key, line, column: 'lat', cause: 'Latitude and longitude look swapped.' });
  return records.filter((record) => !swapped.has(record));
}

const definition = {
  name: 'buildings',
  area: 'places',
  formats: 'CSV, Excel (.xlsx) or OpenStreetMap (.osm)',
  columns: buildingColumns,
  type: buildingContent,
} as const;

/** An extract is a source of its own, so neither format removes the other's buildings. A table's values win. */
async function storeBuildings(original: Importing): Promise<ImportChanges> {
  const isOsm = isOsmFile(original.reading.file);
  const importing = isOsm ? { ...original, source: OSM_SOURCE_PREFIX + original.source } : original;
  const records = await readBuildings(importing.reading, importing.campus.profile.center);
  const getId = await linkBuildings(importing, records);
  return contentImport({ ...definition, read: () => records, getId, isFallback: isOsm }).store(importing);
}

export const buildingImport: ImportKind = {
  ...contentImport({
    ...definition,
    async *read(reading) {
      yield* await readBuildings(reading);
    },
  }),
  store: storeBuildings,
};

import type { BuildingFields } from '@campus/core/features/buildings/content';
import {
  type BuildingKind,
  buildingKinds,
  type Closure,
  type OpeningPeriod,
} from '@campus/core/features/buildings/contract';
import { parseHours } from '@campus/core/features/buildings/parse-hours';
import type { SourceRecord } from '../../imports/content-import';
import type { Reading } from '../../imports/reading';
import { decimal, list, paragraphs, text } from '../../imports/table/cells';
import { BadCell, type CellReader, optional, required } from '../../imports/table/columns';
import { date } from '../../imports/table/date-cells';
import { readTable } from '../../imports/table/read-table';

const kindWords: Record<BuildingKind, RegExp> = {
  dining: /dining|food|caf[eé]|restaurant/i,
  library: /librar/i,
  study: /study/i,
  parking: /parking|garage|car park/i,
  health: /health|clinic|medical/i,
  athletics: /athletic|\bsport|recreation/i,
  housing: /housing|residen|dorm/i,
};

/** Uses that the map has no filter for, such as "Academic", give no kind. */
const kinds: CellReader<BuildingKind[]> = (cell) =>
  buildingKinds
    .filter((kind) => kindWords[kind].test(cell))
    .sort((a, b) => cell.search(kindWords[a]) - cell.search(kindWords[b]));

const weeklyHours: CellReader<OpeningPeriod[]> = (cell) => {
  const periods = parseHours(cell);
  if (!periods)
    throw new BadCell(`"${cell}" can't be read as hours. Write them as Mon-Fri 08:00-22:00; Sat 10am-2pm.`);
  return periods;
};

/** "Dec 24, 2030", "24 December 2030", or any date without spaces. */
const DATE_PATTERN = String.raw`(?:[a-z]{3,}\.? \d{1,2}|\d{1,2} [a-z]{3,}\.?),? \d{4}|[^\s:]+`;
const CLOSURE = new RegExp(`^(${DATE_PATTERN})(?: (?:to|[-–]) (${DATE_PATTERN}))?:? ?(.*)$`, 'i');

const closures: CellReader<Closure[]> = (cell, order) =>
  list(cell).map((item) => {
    const [, from = item, to = from, reason = ''] = CLOSURE.exec(item) ?? [];
    return { from: date(from, order), to: date(to, order), reason };
  });

export const buildingColumns = {
  code: optional(['Code', 'Building code', 'Bldg code', 'Abbreviation', 'Abbr', 'Short name'], text, 'LIB'),
  name: required(['Name', 'Building name', 'Bldg name', 'Building', 'Title'], text, 'Main Library'),
  lat: required(['Latitude', 'Lat', 'Y'], decimal, '40.1047'),
  lng: required(['Longitude', 'Lng', 'Lon', 'Long', 'X'], decimal, '-88.2290'),
  aliases: optional(
    ['Aliases', 'Alias', 'Nicknames', 'Nickname', 'Other names'],
    list,
    'Library; The Stacks',
  ),
  kinds: optional(
    ['Kinds', 'Kind', 'Category', 'Type', 'Use', 'Usage', 'Bldg usage'],
    kinds,
    'library; study',
  ),
  address: optional(['Address', 'Street address', 'Primary address'], text, '1 College Road'),
  weeklyHours: optional(['Weekly hours'], weeklyHours, 'Mon-Fri 08:00-02:00; Sat 10:00-18:00'),
  closures: optional(['Closures', 'Closed dates'], closures, '2030-12-24 to 2030-12-31 Winter break'),
  hours: optional(['Hours', 'Opening hours', 'Hours note'], paragraphs, 'Card access after 22:00'),
  departments: optional(['Departments', 'Department', 'Occupants'], list, 'Archives; Writing Center'),
  accessibility: optional(
    ['Accessibility', 'Accessibility notes'],
    paragraphs,
    'Level entrance on the east side',
  ),
  photoUrl: optional(['Photo URL', 'Photo address', 'Photo', 'Image URL', 'Image'], text),
  photoAlt: optional(['Photo description', 'Photo alt', 'Alt text'], text),
};

/** What identifies a building from one file to the next. */
export function buildingKey({ code, name }: { code?: string | null; name: string }): string {
  return code ? code.toUpperCase() : `name ${name.toLowerCase()}`;
}

export async function* readBuildingTable(reading: Reading): AsyncIterable<SourceRecord<BuildingFields>> {
  const rows = readTable(reading, {
    columns: buildingColumns,
    keyOf: ({ code, name }) =>
      code || (code === null && name) ? buildingKey({ code, name: name ?? '' }) : undefined,
  });
  for await (const { line, row } of rows) {
    const fields: BuildingFields = {
      ...row,
      code: row.code ?? '',
      aliases: row.aliases ?? [],
      kinds: row.kinds ?? [],
      address: row.address ?? '',
      hours: row.hours ?? '',
      weeklyHours: row.weeklyHours ?? parseHours(row.hours ?? '') ?? [],
      closures: row.closures ?? [],
      departments: row.departments ?? [],
      accessibility: row.accessibility ?? '',
      photoUrl: row.photoUrl ?? undefined,
      photoAlt: row.photoAlt ?? undefined,
    };
    yield { key: buildingKey(row), line, fields };
  }
}

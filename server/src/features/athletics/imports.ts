import { gameContent, usualVenue, venueContent } from '@campus/core/features/athletics/content';
import { searchText } from '@campus/core/search-text';
import { sql } from 'kysely';
import { contentImport } from '../../imports/content-import';
import { decimal, list, text, wholeNumber } from '../../imports/table/cells';
import { optional, required } from '../../imports/table/columns';
import { readTable } from '../../imports/table/read-table';
import { yetToStart } from '../events/import-events';
import { readGames } from './read-games';

export const gamesImport = contentImport({
  name: 'athletics',
  area: 'athletics',
  formats: 'iCalendar (.ics)',
  sourcePerFile: true,
  type: gameContent,
  read: readGames,
  removable: (importing) =>
    sql`${yetToStart(importing)} and not exists (select from check_ins where game_id = games.id)`,
});

const columns = {
  name: required(['name', 'venue', 'venue name', 'facility'], text, 'Field House'),
  aliases: optional(['aliases', 'alias', 'other names', 'also known as'], list, 'Main Court; The Barn'),
  lat: required(['lat', 'latitude'], decimal, '40.1021'),
  lng: required(['lng', 'longitude', 'lon', 'long'], decimal, '-88.2362'),
  radiusM: optional(['radius (m)', 'radius', 'radius metres', 'radius meters'], wholeNumber, '150'),
  points: optional(['points', 'default points', 'points awarded'], wholeNumber, '10'),
};

export const venueKey = ({ name = '' }: { name?: string }): string => searchText(name);

export const venuesImport = contentImport({
  name: 'venues',
  area: 'athletics',
  formats: 'CSV or Excel (.xlsx)',
  type: venueContent,
  columns,
  async *read(reading) {
    for await (const { line, row } of readTable(reading, {
      columns,
      keyOf: (row) => venueKey(row) || null,
    })) {
      const radiusM = row.radiusM ?? usualVenue.radiusM;
      const points = row.points ?? usualVenue.points;
      yield { key: venueKey(row), line, fields: { ...row, aliases: row.aliases ?? [], radiusM, points } };
    }
  },
});

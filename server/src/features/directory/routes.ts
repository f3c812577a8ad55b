import {
  type DirectoryEntry,
  getDirectoryEntry,
  searchDirectory,
} from '@campus/core/features/directory/contract';
import { liveRecord } from '../../content/content-table';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import { type Route, route } from '../../http/route';
import { holdPlaceMatcher, type MatchPlace } from '../buildings/match-place';
import { directorySearch, type Found } from './search';

function entryOf({ id, fields }: Found, matchPlace: MatchPlace): DirectoryEntry {
  const { kind, name, title, department, phone, email, building, room } = fields;
  const place = building ? matchPlace(building) : undefined;
  return {
    id,
    kind,
    name,
    title,
    department,
    phone,
    email,
    buildingId: place?.buildingId ?? null,
    buildingName: place?.buildingName ?? building,
    room: room ?? (place?.room || null),
  };
}

export function directoryRoutes(context: Context): Route[] {
  const search = directorySearch(context);
  const matcher = holdPlaceMatcher(context);
  return [
    route(searchDirectory, async ({ input }) => {
      const matchPlace = await matcher();
      return { items: (await search(input.q)).map((found) => entryOf(found, matchPlace)) };
    }),
    route(getDirectoryEntry, async ({ input: { id } }) => {
      const fields = await liveRecord(context.db, 'directory', context.clock.now(), id);
      if (!fields) throw notFound();
      return entryOf({ id, fields }, await matcher());
    }),
  ];
}

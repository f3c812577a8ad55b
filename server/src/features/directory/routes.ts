import {
  type DirectoryEntry,
  getDirectoryEntry,
  searchDirectory,
} from '@campus/core/features/directory/contract';
import { searchText } from '@campus/core/search-text';
import { LRUCache } from 'lru-cache';
import { liveRecord } from '../../content/content-table';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import { createSerializedRoute, route, type Route } from '../../http/route';
import { holdPlaceMatcher, type MatchPlace } from '../buildings/match-place';
import { createDirectorySearch, type DirectoryRecord } from './search';

const REPLY_CACHE_BYTES = 8 * 1024 * 1024;

function buildEntry({ id, fields }: DirectoryRecord, matchPlace: MatchPlace): DirectoryEntry {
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

function createSearchRoute(context: Context, getPlaceMatcher: () => Promise<MatchPlace>): Route {
  const search = createDirectorySearch(context);
  // Everyone types the same first few letters, and those queries have the longest replies.
  const getReplyCache = context.hold({
    tables: ['directory', 'buildings'],
    load: () =>
      Promise.resolve(
        new LRUCache<string, Buffer>({
          max: 5000,
          maxSize: REPLY_CACHE_BYTES,
          sizeCalculation: (body) => body.length,
        }),
      ),
  });

  async function getReplyBody(query: string): Promise<Buffer> {
    const cache = await getReplyCache();
    const cached = cache.get(query);
    if (cached) return cached;
    const matchPlace = await getPlaceMatcher();
    const items = (await search(query)).map((record) => buildEntry(record, matchPlace));
    const body = Buffer.from(JSON.stringify({ items }));
    cache.set(query, body);
    return body;
  }

  return createSerializedRoute(searchDirectory, ({ input }) => getReplyBody(searchText(input.q)));
}

export function directoryRoutes(context: Context): Route[] {
  const getPlaceMatcher = holdPlaceMatcher(context);
  return [
    createSearchRoute(context, getPlaceMatcher),
    route(getDirectoryEntry, async ({ input: { id } }) => {
      const fields = await liveRecord(context.db, 'directory', context.clock.now(), id);
      if (!fields) throw notFound();
      return buildEntry({ id, fields }, await getPlaceMatcher());
    }),
  ];
}

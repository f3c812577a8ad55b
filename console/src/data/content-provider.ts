import type { ContentType } from '@campus/core/content/content-type';
import type { Entry } from '@campus/core/content/entry';
import { editingEndpoints, type Selection } from '@campus/core/features/editing/contract';
import type { DataProvider, GetListParams, GetManyParams, SortPayload } from 'react-admin';
import { api } from './api';

/** Each of a list's own filters holds a condition, under the filter's name. */
export function selectionOf(filterValues: unknown, sort: SortPayload | undefined): Selection {
  const { q: search, status, origin, ...conditions } = (filterValues ?? {}) as Selection & { q?: string };
  return {
    search,
    status,
    origin,
    where: Object.values(conditions).join('&'),
    sort: sort?.field,
    order: sort?.order,
  };
}

// react-admin's reference inputs read fields from the top level of a record.
const flattenEntry = (entry: Entry): Entry => ({ ...entry.fields, ...entry });

/** Feeds react-admin's lists and references. Changes carry versions and actions that it lacks, so they use `api`. */
export function contentProvider(types: ContentType[]): DataProvider {
  function getEndpoints(name: string): ReturnType<typeof editingEndpoints> {
    const type = types.find((candidate) => candidate.name === name);
    if (!type) throw new Error(`There is no content type named ${name}.`);
    return editingEndpoints(type);
  }
  async function getList(name: string, { filter, sort, pagination }: GetListParams): Promise<object> {
    const { items, total } = await api(getEndpoints(name).list, {
      ...selectionOf(filter, sort),
      ...pagination,
    });
    return { data: items.map(flattenEntry), total };
  }
  async function getMany(name: string, { ids }: GetManyParams<Entry>): Promise<object> {
    return {
      data: await Promise.all(ids.map((id) => api(getEndpoints(name).get, { id }).then(flattenEntry))),
    };
  }
  return { getList, getMany } as DataProvider;
}

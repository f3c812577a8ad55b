import type { ContentType } from '@campus/core/content/content-type';
import { editingEndpoints, type Selection } from '@campus/core/features/editing/contract';
import type { DataProvider, GetListParams, SortPayload } from 'react-admin';
import { api } from './api';

/** Each of a list's own filters holds a condition, under the filter's name. */
export function selectionOf(filterValues: unknown, sort: SortPayload | undefined): Selection {
  const { search, status, origin, ...conditions } = filterValues as Selection;
  return {
    search,
    status,
    origin,
    where: Object.values(conditions).join('&'),
    sort: sort?.field,
    order: sort?.order,
  };
}

/** Feeds react-admin's lists. Changes carry versions and actions that its interface lacks, so they use `api`. */
export function contentProvider(types: ContentType[]): DataProvider {
  const lists = new Map(types.map((type) => [type.name, editingEndpoints(type).list]));
  async function getList(name: string, { filter, sort, pagination }: GetListParams): Promise<object> {
    const list = lists.get(name);
    if (!list) throw new Error(`There is no content type named ${name}.`);
    const { items, total } = await api(list, {
      ...selectionOf(filter, sort),
      page: 1,
      perPage: 25,
      ...pagination,
    });
    return { data: items, total };
  }
  return { getList } as DataProvider;
}

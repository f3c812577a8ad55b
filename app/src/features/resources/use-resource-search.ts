import { getResources } from '@campus/core/features/resources/contract';
import { createTextSearch } from '@campus/core/text-search';
import { useMemo } from 'react';
import { usePublic } from '../../data';
import { useForPersona } from '../../session';
import type { SearchHit } from '../../shell';

export function useResourceSearch(query: string): SearchHit[] | undefined {
  const { data, error } = usePublic(getResources, {});
  const links = useForPersona(data?.items);
  const searchLinks = useMemo(
    () => createTextSearch(links, ({ title, group, description }) => [title, group, description]),
    [links],
  );
  if (!data) return error ? [] : undefined;
  return searchLinks(query).map(({ id, title, description, group, url }) => ({
    id,
    title,
    detail: description ?? group,
    url,
  }));
}

import { type DirectoryEntry, isSearchable, searchDirectory } from '@campus/core/features/directory/contract';
import { type Query, useOnline, usePublic } from '../../data';
import type { SearchHit } from '../../shell';

export function describeEntry({ kind, name, title, department }: DirectoryEntry): string {
  const description = [title, department !== name && department].filter(Boolean).join(' · ');
  return description || (kind === 'department' ? 'Department' : '');
}

/** Idle until `query` has two searchable characters. */
export const useDirectorySearch = (query: string): Query<{ items: DirectoryEntry[] }> =>
  usePublic(searchDirectory, { q: query }, { enabled: isSearchable(query), transient: true });

export function useDirectoryHits(query: string): SearchHit[] | undefined {
  const online = useOnline();
  const { data, error } = useDirectorySearch(online ? query : '');
  if (!online || error || !isSearchable(query)) return [];
  return data?.items.map((entry) => ({
    id: entry.id,
    title: entry.name,
    detail: describeEntry(entry),
    path: `/directory/${encodeURIComponent(entry.id)}`,
  }));
}

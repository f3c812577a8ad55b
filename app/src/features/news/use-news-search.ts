import { listNews, searchNews } from '@campus/core/features/news/contract';
import { formatDateline } from '@campus/core/features/news/dateline';
import { useCampus, useNow, usePublic } from '../../data';
import { useTitleSearch } from '../../data/use-title-search';
import { useForPersona } from '../../session';
import type { SearchHit } from '../../shell';

export function useNewsSearch(query: string): SearchHit[] | undefined {
  const { zone, format } = useCampus();
  const now = useNow();
  const matches = useTitleSearch(usePublic(listNews, {}), searchNews, query);
  const hits = useForPersona(matches).map((headline) => ({
    id: headline.id,
    title: headline.title,
    detail: formatDateline(headline, zone, format, now),
    path: `/news/${headline.id}`,
  }));
  return matches && hits;
}

import {
  type Headline,
  listNews,
  type NewsTag,
  newsTagNames,
  newsTags,
} from '@campus/core/features/news/contract';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { type ReactNode, useMemo } from 'react';
import { usePages } from '../../data/use-pages';
import { useForPersona } from '../../session';
import { Loaded, type Screens, useSetParams } from '../../shell';
import { LoadMore } from '../../shell/load-more';
import { Chips, EmptyState, ListScreen, type Option } from '../../ui';
import { HeadlineRow } from './headline-row';
import { LeadStory } from './lead-story';

const tagOptions: Option<NewsTag | undefined>[] = [
  { value: undefined, label: 'All' },
  ...newsTags.map((tag) => ({ value: tag, label: newsTagNames[tag] })),
];

const renderHeadline = (headline: Headline): ReactNode => <HeadlineRow headline={headline} />;

export function NewsScreen(params: Screens['News']): ReactNode {
  const tag = newsTags.find((candidate) => candidate === params.tag);
  const setParams = useSetParams<'News'>();
  const allPages = usePages(listNews, {});
  const taggedPages = usePages(listNews, { tag }, { enabled: tag !== undefined });
  // Until the tag's own list has loaded, and offline, the synced list is filtered on the device.
  const pages = taggedPages.items ? taggedPages : allPages;
  const articles = useForPersona(pages.items);
  const { lead, others } = useMemo(() => {
    const matching = articles.filter((article) => !tag || article.tag === tag);
    return { lead: matching[0], others: matching.slice(1) };
  }, [articles, tag]);

  return (
    <ListScreen
      refreshable
      items={others}
      keyOf={({ id }) => id}
      renderItem={renderHeadline}
      onEndReached={pages.loadMore}
      header={
        <>
          <Chips
            label="Topic"
            options={tagOptions}
            value={tag}
            onChange={(value) => setParams({ tag: value })}
          />
          <Loaded query={pages.firstPage}>
            {() =>
              lead ? (
                <LeadStory headline={lead} />
              ) : (
                <EmptyState icon={Newspaper} message="No news yet" detail="Check back soon." />
              )
            }
          </Loaded>
        </>
      }
      after={<LoadMore pagination={pages} label="Show older news" />}
    />
  );
}

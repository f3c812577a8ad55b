import { getArticleLayout } from '@campus/core/features/news/article-layout';
import { type Article, getArticle, listNews } from '@campus/core/features/news/contract';
import { formatDateline } from '@campus/core/features/news/dateline';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useCampus, useDevice, useNow, usePublic } from '../../data';
import { applyListFallback } from '../../data/list-fallback';
import { Loaded, type Screens } from '../../shell';
import { RichTextView } from '../../shell/rich-text-view';
import { ShareButton } from '../../shell/share-button';
import { Button, Picture, Screen, Stack, Text } from '../../ui';

function ArticleContent({ article }: { article: Article }): ReactNode {
  const { imageUrl, imageAlt, url } = article;
  const { summary, body } = getArticleLayout(article);
  const { links } = useDevice();
  return (
    <Stack gap="lg">
      {!!imageUrl && <Picture url={imageUrl} alt={imageAlt} />}
      {!!summary && <Text bold>{summary}</Text>}
      <RichTextView blocks={body} />
      {!!url && (
        <Button
          kind="secondary"
          label="Read on the website"
          icon={ArrowUpRight}
          onPress={() => links.openPage(url)}
        />
      )}
    </Stack>
  );
}

export function ArticleScreen({ id }: Screens['Article']): ReactNode {
  const query = applyListFallback(usePublic(getArticle, { id }), usePublic(listNews, {}), id);
  const { zone, format } = useCampus();
  const now = useNow();
  const article = query.data;
  return (
    <Screen
      title={article?.title}
      subtitle={
        article && [article.author, formatDateline(article, zone, format, now)].filter(Boolean).join(' · ')
      }
      actions={article && <ShareButton title={article.title} path={`/news/${id}`} />}
    >
      <Loaded query={query}>{(loaded) => <ArticleContent article={loaded} />}</Loaded>
    </Screen>
  );
}

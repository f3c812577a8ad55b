import { newsContent } from '@campus/core/features/news/content';
import { newsTagNames } from '@campus/core/features/news/contract';
import NewsIcon from '@mui/icons-material/ArticleOutlined';
import { contentResource } from '../../content/content-resource';
import { choiceFilter } from '../../content/filters';
import type { Feature } from '../../shell/feature';
import { ArticleForm } from './article-form';

export const news: Feature = {
  pages: [
    contentResource({
      type: newsContent,
      title: 'News',
      singular: 'article',
      icon: NewsIcon,
      description: 'Write articles here, or add your news site under Feeds and they arrive by themselves.',
      row: ({ title, publishedAt, author, tag, imageUrl }, { when }) => ({
        title,
        details: [when(publishedAt), newsTagNames[tag], author],
        picture: imageUrl,
      }),
      sort: { field: 'publishedAt', order: 'DESC' },
      filters: [choiceFilter('Topic', 'tag', newsTagNames)],
      defaults: (now) => ({ publishedAt: new Date(now).toISOString(), tag: 'general' as const }),
      uploadKind: 'news',
      Form: ArticleForm,
    }),
  ],
};

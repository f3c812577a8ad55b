import { newsContent } from '@campus/core/features/news/content';
import NewsIcon from '@mui/icons-material/ArticleOutlined';
import { contentResource } from '../../content/content-resource';
import { choiceFilter } from '../../content/filters';
import type { Feature } from '../../shell/feature';
import { ArticleForm, tagLabels } from './article-form';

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
        details: [when(publishedAt), tagLabels[tag], author],
        picture: imageUrl,
      }),
      sort: { field: 'publishedAt', order: 'DESC' },
      filters: [choiceFilter('Topic', 'tag', tagLabels)],
      defaults: (now) => ({ publishedAt: new Date(now).toISOString(), tag: 'general' as const }),
      uploadKind: 'news',
      Form: ArticleForm,
    }),
  ],
};

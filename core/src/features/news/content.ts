import * as z from 'zod/mini';
import { audiences, instant, requiredText, text, webUrl } from '../../api/schemas';
import { contentType } from '../../content/content-type';
import { pictureUrl, requireAltText } from '../../content/picture-url';
import { richTextBlock } from '../../rich-text';
import { newsTags } from './contract';

export const articleLimits = { title: 300, summary: 500, author: 200, imageAlt: 500, body: 300_000 };

const articleFields = z
  .object({
    title: requiredText(articleLimits.title),
    summary: z._default(text(articleLimits.summary), ''),
    body: z._default(
      z
        .array(richTextBlock)
        .check(z.refine((body) => JSON.stringify(body).length <= articleLimits.body, 'The text is too long')),
      [],
    ),
    author: z._default(text(articleLimits.author), ''),
    imageUrl: z._default(z.nullable(pictureUrl), null),
    imageAlt: z._default(text(articleLimits.imageAlt), ''),
    url: z._default(z.nullable(webUrl), null),
    publishedAt: instant,
    tag: z._default(z.enum(newsTags), 'general'),
    audiences: z._default(audiences, []),
  })
  .check(requireAltText('imageUrl', 'imageAlt'));
export type ArticleFields = z.infer<typeof articleFields>;

export const newsContent = contentType({
  name: 'news',
  access: 'editor:news',
  fields: articleFields,
  searchFields: ['title', 'summary', 'author'],
});

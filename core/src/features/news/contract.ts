import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { cursor } from '../../api/paging';
import { audiences, id, instant, nothing, openEnum, tolerantList } from '../../api/schemas';
import { richText } from '../../rich-text';
import { titleQuery } from '../../api/title-search';

export const newsTags = ['general', 'athletics'] as const;
export type NewsTag = (typeof newsTags)[number];
export const newsTagNames: Record<NewsTag, string> = { general: 'Campus', athletics: 'Athletics' };

const headline = z.object({
  id,
  title: z.string(),
  summary: z.string(),
  imageUrl: z.nullable(z.string()),
  imageAlt: z.string(),
  publishedAt: instant,
  tag: openEnum(newsTags, 'general'),
  audiences,
});
export type Headline = z.infer<typeof headline>;

const article = z.extend(headline, {
  body: richText,
  author: z.string(),
  /** The article's page on the publisher's own site. */
  url: z.nullable(z.string()),
});
export type Article = z.infer<typeof article>;

export const listNews = endpoint({
  method: 'GET',
  path: '/news',
  summary: 'Articles with their text, newest first, a page at a time',
  access: 'public',
  input: z.object({ tag: z.optional(z.enum(newsTags)), after: z.optional(cursor) }),
  output: z.object({ items: tolerantList(article), next: z.nullable(z.string()) }),
});

export const listHeadlines = endpoint({
  method: 'GET',
  path: '/news/headlines',
  summary: 'The newest few articles for each audience, without their text',
  access: 'public',
  input: nothing,
  output: z.object({ items: tolerantList(headline) }),
});

export const searchNews = endpoint({
  method: 'GET',
  path: '/news/search',
  summary: 'The newest articles whose titles match, without their text',
  access: 'public',
  input: titleQuery,
  output: z.object({ items: tolerantList(headline) }),
});

export const getArticle = endpoint({
  method: 'GET',
  path: '/news/:id',
  summary: 'One article, however old',
  access: 'public',
  input: z.object({ id }),
  output: article,
});

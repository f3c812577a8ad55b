import { plainText } from '../../rich-text';
import type { Article } from './contract';

const COMPARED_PREFIX_LENGTH = 60;

/** Publishers serve one image in several sizes, named by a query or by a suffix such as "-1024x683". */
const stripImageSize = (url: string): string =>
  url.replace(/(-\d+x\d+)?(\.(jpe?g|png|webp|gif))(\?.*)?$/i, '$2');

/** Drops what the article screen would show twice: the lead image in `body`, and a `summary` cut from `body`. */
export function getArticleLayout({
  summary,
  body,
  imageUrl,
}: Pick<Article, 'summary' | 'body' | 'imageUrl'>): Pick<Article, 'summary' | 'body'> {
  const isExcerpt = plainText(body).replace(/\s+/g, ' ').includes(summary.slice(0, COMPARED_PREFIX_LENGTH));
  const leadImage = imageUrl && stripImageSize(imageUrl);
  return {
    summary: isExcerpt ? '' : summary,
    body: body.filter((block) => block.kind !== 'picture' || stripImageSize(block.url) !== leadImage),
  };
}

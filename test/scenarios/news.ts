import type { TestCampus } from '../support/campus';
import { buildRss, buildRssItem } from '../support/feed-documents';

/** Imports four articles and returns the oldest, which Home's three headlines don't include. */
export async function seedArticles(campus: TestCampus) {
  const article = { title: 'The quad reopens', text: 'Picnics are welcome again.' };
  const newerItems = ['Library adds seats', 'New buses arrive', 'Comet found'].map((title) =>
    buildRssItem(title),
  );
  const oldestItem = buildRssItem(article.title, { description: article.text, pubDate: '1 Mar 2027' });
  await campus.import('news', 'news.xml', buildRss(...newerItems, oldestItem));
  return article;
}

import type { Persona } from '@campus/core/access';
import { eventContent } from '@campus/core/features/events/content';
import { newsContent } from '@campus/core/features/news/content';
import { resourceContent } from '@campus/core/features/resources/content';
import type { TestCampus } from '../support/campus';

export function publishArticle(campus: TestCampus, title: string, audiences: Persona[] = []) {
  const fields = newsContent.fields.parse({ title, audiences, publishedAt: '2027-03-07T15:00:00Z' });
  return campus.publish(newsContent, fields);
}

export function publishEvent(campus: TestCampus, title: string, audiences: Persona[] = []) {
  const times = { startsAt: '2027-03-10T22:00:00Z', endsAt: '2027-03-10T23:00:00Z' };
  return campus.publish(eventContent, eventContent.fields.parse({ title, audiences, ...times }));
}

export function publishResource(campus: TestCampus, title: string, audiences: Persona[] = []) {
  const url = `${campus.url}/healthz`;
  return campus.publish(resourceContent, { title, audiences, url, group: 'Services', description: null });
}

export async function seedGuestHome(campus: TestCampus) {
  const titles = { articleTitle: 'Library extends its hours', eventTitle: 'Spring career fair' };
  await publishArticle(campus, titles.articleTitle);
  await publishEvent(campus, titles.eventTitle);
  return titles;
}

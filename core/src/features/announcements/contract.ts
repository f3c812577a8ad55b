import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { audiences, instant, nothing, openEnum, tolerantList } from '../../api/schemas';

export const topics = ['news', 'athletics', 'classes'] as const;
export type Topic = (typeof topics)[number];

export const topicNames: Record<Topic, string> = {
  news: 'Campus news',
  athletics: 'Athletics',
  classes: 'Classes',
};

/** How long an announcement is listed. A personal one is then erased. */
export const ANNOUNCEMENT_DAYS = 30;

const announcement = z.object({
  id: z.string(),
  topic: openEnum(topics, 'news'),
  title: z.string(),
  body: z.string(),
  /** The screen that it leads to, as its address under /app. */
  path: z.nullable(z.string()),
  audiences,
  publishedAt: instant,
});
export type Announcement = z.infer<typeof announcement>;

const announcementList = z.object({ items: tolerantList(announcement) });

export const getAnnouncements = endpoint({
  method: 'GET',
  path: '/announcements',
  summary: 'Recent announcements to the whole campus, newest first',
  access: 'public',
  input: nothing,
  output: announcementList,
});

export const getMyAnnouncements = endpoint({
  method: 'GET',
  path: '/me/announcements',
  summary: 'Recent announcements to the signed-in person alone, newest first',
  access: 'signed-in',
  input: nothing,
  output: announcementList,
});

import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { cursor } from '../../api/paging';
import { id, isoDate, nothing, text, tolerantList } from '../../api/schemas';
import { titleQuery } from '../../api/title-search';
import { eventFields, eventTextLimits } from './fields';

const campusEvent = z.extend(eventFields, {
  id,
  calendar: z.literal('campus'),
  buildingId: z.nullable(z.string()),
});
export type CampusEvent = z.infer<typeof campusEvent>;

const eventSummary = z.omit(campusEvent, { description: true, url: true });
export type EventSummary = z.infer<typeof eventSummary>;

const day = isoDate.check(z.regex(/^(19|2\d)/, 'Use a date between 1900 and 2999'));

export const listEvents = endpoint({
  method: 'GET',
  path: '/events',
  summary: 'Campus events on the given days, from today by default, soonest first, a page at a time',
  access: 'public',
  input: z.object({
    from: z.optional(day),
    to: z.optional(day),
    category: z.optional(text(eventTextLimits.category)),
    after: z.optional(cursor),
  }),
  output: z.object({
    items: tolerantList(campusEvent),
    next: z.nullable(z.string()),
    /** Those of all coming events, the commonest first. */
    categories: z.array(z.string()),
  }),
});

export const listNextEvents = endpoint({
  method: 'GET',
  path: '/events/next',
  summary: 'The next few events for each audience, without their descriptions',
  access: 'public',
  input: nothing,
  output: z.object({ items: tolerantList(eventSummary) }),
});

export const searchEvents = endpoint({
  method: 'GET',
  path: '/events/search',
  summary: 'The soonest upcoming events whose titles match, without their descriptions',
  access: 'public',
  input: titleQuery,
  output: z.object({ items: tolerantList(eventSummary) }),
});

export const getEvent = endpoint({
  method: 'GET',
  path: '/events/:id',
  summary: 'One event, past or coming',
  access: 'public',
  input: z.object({ id }),
  output: campusEvent,
});

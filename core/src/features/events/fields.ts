import * as z from 'zod/mini';
import { audiences, instant, requiredText, text, webUrl } from '../../api/schemas';

export const eventTextLimits = { title: 300, locationName: 300, category: 80, description: 8000 };

/** What campus events and games have in common. */
export const eventFields = z.object({
  title: requiredText(eventTextLimits.title),
  /** An all-day event runs from one campus midnight to another. */
  startsAt: instant,
  /** The same as the start where no end is known. */
  endsAt: instant,
  allDay: z._default(z.boolean(), false),
  cancelled: z._default(z.boolean(), false),
  locationName: z._default(text(eventTextLimits.locationName), ''),
  category: z._default(text(eventTextLimits.category), ''),
  description: z._default(text(eventTextLimits.description), ''),
  url: z._default(z.nullable(webUrl), null),
  audiences: z._default(audiences, []),
});
export type EventFields = z.infer<typeof eventFields>;
export type EventTimes = Pick<EventFields, 'startsAt' | 'endsAt' | 'allDay'>;

export const endsAfterStart = z.refine<EventTimes>(({ startsAt, endsAt }) => endsAt >= startsAt, {
  path: ['endsAt'],
  error: "The end can't be before the start",
});

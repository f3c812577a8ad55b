import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { document, id, nothing } from '../../api/schemas';

const myLink = {
  path: '/me/calendar-link',
  access: 'member',
  input: nothing,
  output: z.object({ url: z.nullable(z.string()) }),
} as const;

export const getCalendarLink = endpoint({
  ...myLink,
  method: 'GET',
  summary: 'My private calendar link, if I have one',
});

export const createCalendarLink = endpoint({
  ...myLink,
  method: 'POST',
  summary: 'Make a private calendar link, unless I have one',
});

export const revokeCalendarLink = endpoint({
  ...myLink,
  method: 'DELETE',
  summary: 'Make my calendar link stop working',
});

export const getClassCalendar = endpoint({
  method: 'GET',
  path: '/calendar/:token/classes.ics',
  summary: "One person's classes, for whoever holds their link",
  access: 'public',
  input: z.object({ token: id }),
  output: document,
  produces: 'text/calendar; charset=utf-8',
});

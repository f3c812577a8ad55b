import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { id, instant, nothing, openEnum, text, tolerantList } from '../../api/schemas';

export const leadChoices = [5, 10, 15] as const;
export type LeadMinutes = (typeof leadChoices)[number];

export const MAX_CHANGES_PER_REQUEST = 100;

const statuses = ['scheduled', 'sent', 'cancelled'] as const;

/** Trip ids change between exports, so a reminder names its departure by route, stop and time. */
const reminderChange = z.object({
  /** Made up by the device, so that a reminder can be set offline and sent twice. */
  id,
  routeId: id,
  stopId: id,
  /** The names are kept, since a later timetable may no longer have them. */
  routeName: text(200),
  stopName: text(500),
  departsAt: instant,
  leadMinutes: z.literal(leadChoices, 'Choose 5, 10 or 15 minutes'),
  status: z.enum(statuses),
});
export type ReminderChange = z.infer<typeof reminderChange>;

const reminder = z.extend(reminderChange, { notifyAt: instant, status: openEnum(statuses, 'cancelled') });
export type Reminder = z.infer<typeof reminder>;

export const reminderList = tolerantList(reminder);

export const getReminders = endpoint({
  method: 'GET',
  path: '/me/reminders',
  summary: 'My reminders for buses still to leave, with the cancelled ones so that every device drops them',
  access: 'signed-in',
  input: nothing,
  output: z.object({ items: reminderList }),
});

export const saveReminders = endpoint({
  method: 'POST',
  path: '/me/reminders',
  summary: 'Add or cancel reminders. A cancellation is final, and beyond twenty the soonest stay',
  access: 'signed-in',
  input: z.object({ items: z.array(reminderChange).check(z.maxLength(MAX_CHANGES_PER_REQUEST)) }),
  output: z.object({
    items: reminderList,
    refused: tolerantList(z.object({ id, reason: z.enum(['past', 'too-far-ahead', 'limit']) })),
  }),
});
export type Refusal = z.infer<typeof saveReminders.output>['refused'][number];

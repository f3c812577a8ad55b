import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { instant, nothing, openEnum, tolerantList } from '../../api/schemas';

const waitlist = z.object({
  id: z.string(),
  code: z.string(),
  title: z.string(),
  instructor: z.string(),
  termName: z.string(),
  status: openEnum(['waitlisted', 'offered'], 'waitlisted'),
  position: z.nullable(z.int()),
  offerExpiresAt: z.nullable(instant),
});
export type Waitlist = z.infer<typeof waitlist>;

export const getMyWaitlists = endpoint({
  method: 'GET',
  path: '/me/waitlists',
  summary: 'The classes that I am waiting for a seat in',
  access: 'student',
  flag: 'waitlistAlerts',
  input: nothing,
  output: z.object({ items: tolerantList(waitlist) }),
});

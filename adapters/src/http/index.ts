import type { AdapterHost } from '@campus/core/adapter';
import { billingAccount, type BillingSource } from '@campus/core/features/billing/contract';
import { course, type CourseSource } from '@campus/core/features/courses/contract';
import * as z from 'zod/mini';
import { lookup } from './lookup';

const universityId = z.string();

const billingReply = z.discriminatedUnion('hasAccount', [
  z.object({ universityId, hasAccount: z.literal(false) }),
  z.object({ universityId, hasAccount: z.literal(true), currency: z.string(), account: billingAccount }),
]);

const coursesReply = z.object({
  universityId,
  courses: z.array(z.extend(course, { gradeReleased: z.optional(z.boolean()) })),
});

export function createBillingSource(host: AdapterHost): BillingSource {
  const ask = lookup(host, 'BILLING', billingReply);
  return {
    async accountOf(person, signal) {
      const reply = await ask(person, signal);
      if (!reply.hasAccount) return null;
      if (reply.currency !== host.currency)
        throw new Error(`BILLING_URL answered in another currency than ${host.currency}.`);
      return reply.account;
    },
  };
}

export function createCourseSource(host: AdapterHost): CourseSource {
  const ask = lookup(host, 'COURSES', coursesReply);
  return {
    async coursesOf(person, signal) {
      const { courses } = await ask(person, signal);
      return courses.map(({ grade, gradeReleased, ...rest }) => (gradeReleased ? { ...rest, grade } : rest));
    },
  };
}

import * as z from 'zod/mini';
import { isoDate, requiredText, text } from '../../api/schemas';
import { daysBetween } from '../../campus-time';
import { contentType } from '../../content/content-type';
import { calendarKinds } from './contract';

/** Of a class or a calendar entry. A longer run is a mistyped year. */
const MAX_DURATION_DAYS = 550;

/** What is wrong with a first and a last day, if anything. */
export function faultOfDates(startDate: string, endDate: string): string | null {
  const days = daysBetween(startDate, endDate);
  if (days < 0) return 'The last day is before the first';
  return days > MAX_DURATION_DAYS ? `The last day is over ${MAX_DURATION_DAYS} days after the first` : null;
}

const academicDateFields = z
  .object({
    kind: z.enum(calendarKinds, 'Choose a kind'),
    name: requiredText(100),
    startDate: isoDate,
    /** Blank for a single day. */
    endDate: z.nullable(isoDate),
    /** A term's code in the registrar's files. */
    term: z.nullable(text(60)),
    followsWeekday: z.nullable(z.int().check(z.gte(1), z.lte(7))),
  })
  .check(
    z.superRefine(({ kind, startDate, endDate, term, followsWeekday }, context) => {
      const faults = {
        endDate: endDate ? faultOfDates(startDate, endDate) : kind === 'term' && 'A term needs its last day',
        term: kind === 'term' && !term && "Enter the term's code, as the registrar's files have it",
        followsWeekday: kind === 'swap' && !followsWeekday && 'Name the weekday whose timetable it follows',
      };
      for (const [field, message] of Object.entries(faults))
        if (message) context.addIssue({ code: 'custom', path: [field], message });
    }),
  );
export type AcademicDateFields = z.infer<typeof academicDateFields>;

export const academicCalendarContent = contentType({
  name: 'academicCalendar',
  access: 'editor:registrar',
  fields: academicDateFields,
  searchFields: ['name', 'term'],
});

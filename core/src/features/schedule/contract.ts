import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { clockTime, isoDate, nothing, openEnum, tolerantList } from '../../api/schemas';

/** Where no building matches, `room` is the registrar's whole text. */
const classPlace = z.object({
  buildingId: z.nullable(z.string()),
  buildingCode: z.nullable(z.string()),
  buildingName: z.nullable(z.string()),
  room: z.string(),
});
export type ClassPlace = z.infer<typeof classPlace>;

const hoursAndPlace = { startTime: clockTime, endTime: clockTime, ...classPlace.shape };

/** When and where a class meets on one date. */
const classSlot = z.object({ date: isoDate, ...hoursAndPlace });
export type ClassSlot = z.infer<typeof classSlot>;

const classMeeting = z.object({
  id: z.string(),
  courseId: z.string(),
  weekday: z.int(),
  startDate: isoDate,
  endDate: isoDate,
  ...hoursAndPlace,
});

/** A lecturer's change to the meeting that the timetable has at this date and time. */
const classChange = z.object({
  date: isoDate,
  startTime: clockTime,
  note: z.string(),
  /** Null where the meeting is cancelled. */
  movedTo: z.nullable(classSlot),
});
export type ClassChange = z.infer<typeof classChange>;

const enrollmentRoles = ['student', 'instructor'] as const;
export type EnrollmentRole = (typeof enrollmentRoles)[number];

const scheduledCourse = z.object({
  id: z.string(),
  term: z.string(),
  section: z.string(),
  code: z.string(),
  title: z.string(),
  instructor: z.string(),
  role: openEnum(enrollmentRoles, 'student'),
  online: z.boolean(),
  startDate: isoDate,
  endDate: isoDate,
  /** Empty for a class with no set times. */
  meetings: tolerantList(classMeeting),
  changes: tolerantList(classChange),
});
export type ScheduledCourse = z.infer<typeof scheduledCourse>;

/** A `closure`, such as a snow day, cancels classes and is announced. A `swap` follows another weekday's timetable. */
export const calendarKinds = ['term', 'no-classes', 'swap', 'closure'] as const;
export type CalendarKind = (typeof calendarKinds)[number];

const academicDate = z.object({
  id: z.string(),
  kind: z.enum(calendarKinds),
  name: z.string(),
  startDate: isoDate,
  endDate: isoDate,
  followsWeekday: z.nullable(z.int()),
});
export type AcademicDate = z.infer<typeof academicDate>;

const schedule = z.object({ courses: tolerantList(scheduledCourse), calendar: tolerantList(academicDate) });
export type Schedule = z.infer<typeof schedule>;

export const getMySchedule = endpoint({
  method: 'GET',
  path: '/me/schedule',
  summary: 'The classes that I take or teach, with the academic calendar',
  access: 'member',
  input: nothing,
  output: schedule,
});

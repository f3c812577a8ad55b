import { campusFormat } from '@campus/core/campus-format';
import { instantOf } from '@campus/core/campus-time';
import type {
  AcademicDate,
  ClassChange,
  ClassSlot,
  Schedule,
  ScheduledCourse,
} from '@campus/core/features/schedule/contract';
import { zoneNamed } from '@campus/server/zones';

export const MONDAY = '2027-03-08';
export const TUESDAY = '2027-03-09';
export const NEXT_MONDAY = '2027-03-15';

export const zone = zoneNamed('America/New_York', Date.parse(MONDAY));
export const format = campusFormat(zone, 'en-GB', 'USD');

const termDates = { startDate: '2027-01-19', endDate: '2027-05-04' };

export const toInstant = (time: string, date = MONDAY) => instantOf(zone, date, time);

const buildPlace = (building: string) => ({
  buildingId: building,
  buildingCode: building,
  buildingName: `${building} Hall`,
  room: '101',
});

interface CourseOptions extends Partial<ScheduledCourse> {
  weekday?: number;
  building?: string;
}

/** Builds a course that meets once a week, by default on Monday in ENG 101. */
export function buildCourse(
  code: string,
  startTime: string,
  endTime: string,
  options: CourseOptions = {},
): ScheduledCourse {
  const { weekday = 1, building = 'ENG', ...overrides } = options;
  return {
    id: code,
    term: '202710',
    section: code,
    code,
    title: `${code} title`,
    instructor: '',
    role: 'student',
    online: false,
    ...termDates,
    meetings: [
      { id: `${code}:0`, courseId: code, weekday, startTime, endTime, ...termDates, ...buildPlace(building) },
    ],
    changes: [],
    ...overrides,
  };
}

export const buildSchedule = (courses: ScheduledCourse[], calendar: AcademicDate[] = []): Schedule => ({
  courses,
  calendar,
});

export function buildCalendarEntry(
  kind: AcademicDate['kind'],
  name: string,
  date: string,
  followsWeekday: number | null = null,
): AcademicDate {
  return { id: name, kind, name, startDate: date, endDate: date, followsWeekday };
}

export const mondaySlot: ClassSlot = {
  date: MONDAY,
  startTime: '09:00',
  endTime: '10:00',
  ...buildPlace('ENG'),
};

/** Cancels the meeting in `mondaySlot`. */
export const cancellation: ClassChange = { date: MONDAY, startTime: '09:00', note: '', movedTo: null };

/** Moves the meeting in `mondaySlot`. */
export const buildMove = (target: Partial<ClassSlot>): ClassChange => ({
  ...cancellation,
  movedTo: { ...mondaySlot, ...target },
});

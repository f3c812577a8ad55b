import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { clockTime, id, isoDate, nothing, text } from '../../api/schemas';

export const NOTE_LENGTH = 200;
export const LOCATION_LENGTH = 120;

/** One meeting, by the date and time that the timetable gives it. */
const meetingKey = z.object({ courseId: id, date: isoDate, startTime: clockTime });
export type MeetingKey = z.infer<typeof meetingKey>;

/** The meeting keeps its length. */
const move = z.object({ date: isoDate, startTime: clockTime, location: text(LOCATION_LENGTH) });
export type Move = z.infer<typeof move>;

const path = '/me/classes/:courseId/changes/:date/:startTime';

export const changeClass = endpoint({
  method: 'PUT',
  path,
  summary: 'Move one meeting of a class that I teach, or cancel it with a null `moveTo`',
  access: 'member',
  input: z.object({ ...meetingKey.shape, note: text(NOTE_LENGTH), moveTo: z.nullable(move) }),
  output: nothing,
});

export const undoClassChange = endpoint({
  method: 'DELETE',
  path,
  summary: 'Put a meeting of a class that I teach back as the timetable has it',
  access: 'member',
  input: meetingKey,
  output: nothing,
});

import * as z from 'zod/mini';
import { CSV_MEDIA_TYPE, endpoint } from '../../api/endpoint';
import { document, id, instant, isoDate, nothing, requiredText } from '../../api/schemas';
import { pointsBalance } from './contract';

const access = 'editor:athletics';

export const student = z.object({ userId: z.uuid() });
const days = z.object({ from: isoDate, to: isoDate });

const attendance = z.object({
  id: z.string(),
  title: z.string(),
  sport: z.string(),
  startsAt: instant,
  locationName: z.string(),
  checkIns: z.number(),
  /** What a credit would give. Null where the game no longer offers check-in. */
  pointsAwarded: z.nullable(z.number()),
});
export type Attendance = z.infer<typeof attendance>;

export const getAttendance = endpoint({
  method: 'GET',
  path: '/desk/attendance',
  summary: 'Games whose check-in has opened, newest first, with how many came',
  access,
  input: days,
  output: z.object({ items: z.array(attendance) }),
});

export const exportAttendance = endpoint({
  ...getAttendance,
  path: '/desk/attendance.csv',
  summary: 'Attendance by game, as a spreadsheet',
  output: document,
  produces: CSV_MEDIA_TYPE,
});

export const exportAttendees = endpoint({
  method: 'GET',
  path: '/desk/games/:gameId/attendees.csv',
  summary: 'Who checked in at a game, as a spreadsheet. It holds no positions',
  access,
  input: z.object({ gameId: id }),
  output: document,
  produces: CSV_MEDIA_TYPE,
});

const deskStudent = z.extend(pointsBalance, {
  displayName: z.string(),
  universityId: z.nullable(z.string()),
});
export type DeskStudent = z.infer<typeof deskStudent>;

/** It takes no part of a name, so that the desk can't be used to list students. */
export const findStudent = endpoint({
  method: 'GET',
  path: '/desk/students',
  summary: 'The student accounts with exactly that university id or e-mail address',
  access,
  input: z.object({ idOrEmail: requiredText(254) }),
  output: z.object({ items: z.array(deskStudent) }),
});

export const correction = z.extend(student, { gameId: id, reason: requiredText(200) });
export type Correction = z.infer<typeof correction>;

export const creditCheckIn = endpoint({
  method: 'POST',
  path: '/desk/credits',
  summary: 'Checks in a student whose phone failed, and records who did it and why',
  access,
  input: correction,
  output: nothing,
});

export const reverseCheckIn = endpoint({
  ...creditCheckIn,
  path: '/desk/reversals',
  summary: 'Takes back a check-in and its points, and records who did it and why',
});

export const CORRECTIONS_PER_PAGE = 25;

export const listCorrections = endpoint({
  method: 'GET',
  path: '/desk/corrections',
  summary: 'The record of credits and reversals, newest first',
  access,
  input: z.object({ page: z.pipe(z.coerce.number<number>(), z.int().check(z.gte(0), z.lte(100_000))) }),
  output: z.object({
    total: z.number(),
    items: z.array(
      z.object({
        id: z.number(),
        kind: z.enum(['credit', 'reversal']),
        student: z.string(),
        game: z.string(),
        points: z.number(),
        reason: z.string(),
        madeBy: z.string(),
        madeAt: instant,
      }),
    ),
  }),
});

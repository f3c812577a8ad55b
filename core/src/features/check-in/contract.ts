import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { id, instant, latitude, longitude, nothing, openEnum, tolerantList } from '../../api/schemas';

const checkIn = z.object({
  /** Null when rejected, since nothing is stored. */
  id: z.nullable(z.string()),
  userId: z.string(),
  athleticEventId: z.string(),
  checkedInAt: instant,
  lat: z.number(),
  lng: z.number(),
  points: z.number(),
  status: openEnum(['confirmed', 'rejected'], 'rejected'),
  /** A stable code for a rejection, such as `too_far`. */
  reason: z.nullable(z.string()),
  message: z.string(),
});
export type CheckIn = z.infer<typeof checkIn>;

export const postCheckIn = endpoint({
  method: 'POST',
  path: '/checkins',
  summary: 'Checks a student in at a game. A rejection stores nothing and allows another try',
  access: 'student',
  input: z.object({ eventId: id, lat: latitude, lng: longitude, accuracy: z.number() }),
  output: checkIn,
});

const pastCheckIn = z.object({
  id: z.string(),
  athleticEventId: z.string(),
  title: z.string(),
  checkedInAt: instant,
  points: z.number(),
});
export type PastCheckIn = z.infer<typeof pastCheckIn>;

export const pointsBalance = z.object({
  userId: z.string(),
  total: z.number(),
  /** The time of the latest check-in. */
  updatedAt: z.nullable(instant),
  checkIns: tolerantList(pastCheckIn),
});
export type PointsBalance = z.infer<typeof pointsBalance>;

export const getMyPoints = endpoint({
  method: 'GET',
  path: '/me/points',
  summary: "A student's confirmed check-ins, newest first, and the sum of their points",
  access: 'student',
  input: nothing,
  output: pointsBalance,
});

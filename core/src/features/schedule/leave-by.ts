import { type Instant, MINUTE } from '../../campus-time';
import { type ClassDay, type ClassSession, isActiveSession } from './class-days';

/** Time from the building's entrance to the room. */
const ARRIVAL_BUFFER_MINUTES = 2;

/** Returns the walking time between two buildings, or undefined if it is unknown. */
export type GetWalkMinutes = (fromBuildingId: string, toBuildingId: string) => number | undefined;

export interface WalkPlan {
  walkMinutes: number;
  leaveAt: Instant;
  /** The gap after the previous session if it is shorter than `walkMinutes`, otherwise null. */
  shortGapMinutes: number | null;
}

/** Returns the last active session of the day that ends at or before the start of `session`. */
export function findPreviousSession({ sessions }: ClassDay, session: ClassSession): ClassSession | undefined {
  return sessions
    .filter((other) => isActiveSession(other) && other.endsAt <= session.startsAt)
    .sort((a, b) => a.endsAt - b.endsAt)
    .at(-1);
}

/** `leaveAt` is never earlier than the end of `previous`. */
export function planWalk(session: ClassSession, walkMinutes: number, previous?: ClassSession): WalkPlan {
  const latestDeparture = session.startsAt - (walkMinutes + ARRIVAL_BUFFER_MINUTES) * MINUTE;
  if (!previous) return { walkMinutes, leaveAt: latestDeparture, shortGapMinutes: null };
  const gapMinutes = (session.startsAt - previous.endsAt) / MINUTE;
  return {
    walkMinutes,
    leaveAt: Math.max(previous.endsAt, latestDeparture),
    shortGapMinutes: walkMinutes > gapMinutes ? gapMinutes : null,
  };
}

/** Returns undefined if there is no previous session, it is in the same building, or the walk is unknown. */
export function planWalkFromPreviousSession(
  day: ClassDay,
  session: ClassSession,
  getWalkMinutes: GetWalkMinutes,
): WalkPlan | undefined {
  const previous = findPreviousSession(day, session);
  if (!previous?.buildingId || !session.buildingId || previous.buildingId === session.buildingId)
    return undefined;
  const walkMinutes = getWalkMinutes(previous.buildingId, session.buildingId);
  return walkMinutes === undefined ? undefined : planWalk(session, walkMinutes, previous);
}

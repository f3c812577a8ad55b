import { type Instant, MINUTE } from '../../campus-time';
import { type ClassDay, type ClassSession, takesPlace } from './class-days';

/** From the building's door to a seat. */
const MINUTES_TO_SETTLE = 2;
/** A reminder's lead where the walk is unknown, as for a day's first class. */
export const USUAL_LEAD_MINUTES = 15;

/** The class that one walks from: the day's last to be over when this one starts. */
export function classBefore({ sessions }: ClassDay, session: ClassSession): ClassSession | undefined {
  return sessions
    .filter((other) => takesPlace(other) && other.endsAt <= session.startsAt)
    .sort((a, b) => a.endsAt - b.endsAt)
    .at(-1);
}

export interface Journey {
  walkMinutes: number;
  leaveAt: Instant;
  /** The minutes between the two classes, where they are too few for the walk. */
  shortGap: number | null;
}

/** No one is told to walk out of a class: the time to leave is never before the earlier one ends. */
export function journeyTo(session: ClassSession, walkMinutes: number, before?: ClassSession): Journey {
  const free = before?.endsAt ?? -Infinity;
  const gap = (session.startsAt - free) / MINUTE;
  return {
    walkMinutes,
    leaveAt: Math.max(free, session.startsAt - (walkMinutes + MINUTES_TO_SETTLE) * MINUTE),
    shortGap: walkMinutes > gap ? gap : null,
  };
}

export function remindAt(session: ClassSession, journey: Journey | undefined): Instant {
  return journey?.leaveAt ?? session.startsAt - USUAL_LEAD_MINUTES * MINUTE;
}

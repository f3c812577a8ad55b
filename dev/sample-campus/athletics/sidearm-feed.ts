import { HOUR, type Instant, type IsoDate } from '@campus/core/campus-time';
import ical, { type ICalEventData } from 'ical-generator';

export interface SampleGame {
  uid: string;
  /** A date alone, where the time has not been announced. */
  start: Instant | IsoDate;
  matchup: string;
  location: string;
  result?: string;
}

const SITE = 'https://athletics.wrenfield.example';

function toCalendarEvent({ uid, start, matchup, location, result }: SampleGame): ICalEventData {
  const resultPrefix = result ? `[${/^[WLT]/.exec(result)?.[0] ?? 'N'}] ` : '';
  const summary = `${resultPrefix}Wrenfield University ${matchup}`;
  const lines = [
    summary,
    result,
    'Radio: WREN 89.3 FM',
    `Streaming Video: ${SITE}/watch`,
    `Tickets: ${SITE}/tickets`,
  ];
  return {
    id: uid,
    summary,
    location,
    description: lines.filter(Boolean).join('\n'),
    url: `${SITE}/schedule`,
    start: new Date(start),
    ...(typeof start === 'string' ? { allDay: true } : { end: new Date(start + 2 * HOUR) }),
  };
}

/** An iCalendar file in the format of Sidearm Sports. */
export function writeSidearmFeed(games: SampleGame[]): string {
  return ical({ name: 'Wrenfield University Athletics', events: games.map(toCalendarEvent) }).toString();
}

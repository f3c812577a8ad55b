import { setImmediate } from 'node:timers/promises';
import { addDays, instantOf, isoInstant } from '@campus/core/campus-time';
import { eventContent } from '@campus/core/features/events/content';
import { type RawBuilder, sql } from 'kysely';
import { contentImport } from '../../imports/content-import';
import type { Importing } from '../../imports/import-kind';

/** Calendars drop an event once it has begun, and a reading of some days says nothing about the others. */
export function yetToStart({ reading: { now, from, to }, campus: { zone } }: Importing): RawBuilder<unknown> {
  const earliest = isoInstant(Math.max(now, from ? instantOf(zone, from) : now));
  const beforeLastDayEnds = to
    ? sql`fields ->> 'startsAt' < ${isoInstant(instantOf(zone, addDays(to, 1)))}`
    : sql`true`;
  return sql`fields ->> 'startsAt' >= ${earliest} and ${beforeLastDayEnds}`;
}

export const eventsImport = contentImport({
  name: 'events',
  area: 'events',
  formats: 'iCalendar (.ics)',
  sourcePerFile: true,
  type: eventContent,
  async *read(reading) {
    const { readCalendar } = await import('./icalendar/read-calendar');
    const { events } = await readCalendar(reading);
    for (const event of events) {
      yield { ...event, fields: { ...event.fields, buildingId: null } };
      // Lets the server answer requests while a large feed is validated.
      await setImmediate();
    }
  },
  removable: yetToStart,
});

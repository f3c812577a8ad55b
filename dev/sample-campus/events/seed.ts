import { addDays, dateAt, instantOf, type IsoDate, isoInstant, mondayOf } from '@campus/core/campus-time';
import { eventContent } from '@campus/core/features/events/content';
import type { Context } from '@campus/server/context';
import ical, { type ICalEventData } from 'ical-generator';
import { addRecord } from '../../add-record';
import { importSample } from '../import-sample';
import { alumniEvents, type EventDetails, singleEvents, weeklyEvents } from './program';

const SERIES_WEEK_COUNT = 10;

/** The times are floating, so the importer reads them in the campus's zone. */
function buildEvent(date: IsoDate, details: EventDetails): ICalEventData {
  const [startTime, endTime, summary, location, category, description] = details;
  return {
    id: `${summary}@events.wrenfield.example`,
    floating: true,
    start: new Date(`${date}T${startTime}Z`),
    end: new Date(`${date}T${endTime}Z`),
    summary,
    location,
    description,
    categories: [{ name: category }],
  };
}

function buildCalendar(today: IsoDate): string {
  const events: ICalEventData[] = [
    ...singleEvents.map(([dayOffset, ...details]) => buildEvent(addDays(today, dayOffset), details)),
    ...weeklyEvents.map(([weekday, ...details]) => ({
      ...buildEvent(addDays(mondayOf(today), weekday - 1), details),
      repeating: `RRULE:FREQ=WEEKLY;COUNT=${SERIES_WEEK_COUNT}`,
    })),
    {
      id: 'exhibition@events.wrenfield.example',
      allDay: true,
      start: new Date(addDays(today, 3)),
      end: new Date(addDays(today, 31)),
      summary: 'Exhibition: Maps of places that never were',
      location: 'Wrenfield Museum',
      description: 'Four centuries of phantom islands and paper towns, from the university’s collection.',
      categories: [{ name: 'Arts' }],
      url: 'https://museum.wrenfield.example/maps',
    },
  ];
  return ical({ name: 'Wrenfield events', events }).toString();
}

export async function seedEvents(context: Context): Promise<void> {
  const { zone } = context.campus;
  const today = dateAt(zone, context.clock.now());
  await importSample(context, 'events', 'events.ics', buildCalendar(today));

  // iCalendar has no audience field, so alumni events are added as records.
  for (const [dayOffset, startTime, endTime, title, locationName, category, description] of alumniEvents) {
    const date = addDays(today, dayOffset);
    await addRecord(context, eventContent, title, {
      title,
      locationName,
      category,
      description,
      startsAt: isoInstant(instantOf(zone, date, startTime)),
      endsAt: isoInstant(instantOf(zone, date, endTime)),
      allDay: false,
      cancelled: false,
      url: null,
      buildingId: null,
      audiences: ['alumni'],
    });
  }
}

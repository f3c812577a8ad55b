import type { Page } from '@campus/core/api/paging';
import { addDays, dateAt, HOUR, type Instant, instantOf, isoInstant } from '@campus/core/campus-time';
import { buildAgenda } from '@campus/core/features/events/agenda';
import {
  type CampusEvent,
  getEvent,
  listEvents,
  listNextEvents,
  searchEvents,
} from '@campus/core/features/events/contract';
import { MAX_TITLE_MATCHES } from '@campus/core/api/title-search';
import { type RawBuilder, sql } from 'kysely';
import { firstForEachPersona, hasAudience } from '../../content/audience';
import { type ContentRecord, liveRecords } from '../../content/content-table';
import { livePage } from '../../content/live-page';
import { matchTitle } from '../../content/title-search';
import type { Context } from '../../context';
import { notFound } from '../../http/errors';
import { heldRoute } from '../../http/held-route';
import type { Route } from '../../http/route';
import { holdPlaceMatcher } from '../buildings/match-place';
import { comingValues } from './coming-values';
import { endsAt, startsAt } from './tables';

const PAGE_SIZE = 300;
const NEXT_EVENTS = 8;
const MOST_CATEGORIES = 30;
const tables = ['events', 'buildings', 'flags'] as const;

function notOverBy(instant: Instant): RawBuilder<unknown> {
  const time = isoInstant(instant);
  return sql`${endsAt} >= ${time} and (${endsAt} > ${time} or ${startsAt} = ${time})`;
}

export function eventRoutes(context: Context): Route[] {
  const { db, flags, hold } = context;
  const { zone } = context.campus;
  const placeMatcher = holdPlaceMatcher(context);
  const categories = hold({
    tables: ['events', 'flags'],
    period: HOUR,
    async load(now) {
      const found = await comingValues(db, 'category', now, hasAudience(await flags()));
      return found.slice(0, MOST_CATEGORIES).map(({ value }) => value);
    },
  });

  async function placed(records: ContentRecord<'events'>[]): Promise<CampusEvent[]> {
    const matchPlace = await placeMatcher();
    return records.map((event) => ({
      ...event,
      calendar: 'campus',
      buildingId: event.buildingId ?? matchPlace(event.locationName)?.buildingId ?? null,
    }));
  }

  async function page(
    conditions: RawBuilder<unknown>[],
    now: Instant,
    after?: string,
  ): Promise<Page<CampusEvent>> {
    const where = [hasAudience(await flags()), ...conditions];
    const { items, next } = await livePage(db, 'events', now, {
      where,
      timeField: 'startsAt',
      after,
      size: PAGE_SIZE,
    });
    return { items: await placed(items), next };
  }

  return [
    heldRoute(context, listEvents, tables, async ({ from, to, category, after }, now) => {
      const conditions = [notOverBy(instantOf(zone, from ?? dateAt(zone, now)))];
      if (to) conditions.push(sql`${startsAt} < ${isoInstant(instantOf(zone, addDays(to, 1)))}`);
      if (category) conditions.push(sql`fields ->> 'category' = ${category}`);
      return { ...(await page(conditions, now, after)), categories: await categories() };
    }),
    heldRoute(context, listNextEvents, tables, async (_input, now) => {
      // An exhibition that opened weeks ago would otherwise lead the list until it closes.
      const startingFromToday = sql`${startsAt} >= ${isoInstant(instantOf(zone, dateAt(zone, now)))}`;
      const { items } = await page([startingFromToday, notOverBy(now - HOUR)], now);
      const coming = buildAgenda(items, undefined, zone, now).flatMap(({ event }) =>
        event.cancelled ? [] : event,
      );
      return { items: firstForEachPersona(coming, NEXT_EVENTS) };
    }),
    heldRoute(context, searchEvents, tables, async ({ q }, now) => {
      const where = sql`${matchTitle(q)} and ${notOverBy(now - HOUR)} and ${hasAudience(await flags())}`;
      const records = await liveRecords(db, 'events', now, {
        where,
        orderBy: startsAt,
        limit: MAX_TITLE_MATCHES,
      });
      return { items: await placed(records) };
    }),
    heldRoute(context, getEvent, tables, async ({ id }, now) => {
      const where = sql`id = ${id} and ${hasAudience(await flags())}`;
      const [event] = await placed(await liveRecords(db, 'events', now, { where }));
      if (!event) throw notFound();
      return event;
    }),
  ];
}

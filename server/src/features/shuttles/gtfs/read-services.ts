import { oneOf, yesOrNo } from '../../../imports/table/cells';
import { required } from '../../../imports/table/columns';
import { date } from '../../../imports/table/date-cells';
import type { Service } from '../service-calendar';
import { label } from './feed-cells';
import { type Feed, readFeedTable } from './feed-table';

export interface Services {
  byId: Map<string, Service>;
  /** The ids of those with a bad row, whose dates are therefore unknown. */
  spoiled: Set<string | undefined>;
}

export async function readServices(feed: Feed): Promise<Services> {
  const { byId, spoiled }: Services = { byId: new Map(), spoiled: new Set() };
  const id = required(['service_id'], label);

  function serviceWithId(serviceId: string): Service {
    const service = byId.get(serviceId) ?? { weekly: [], added: [], removed: [] };
    byId.set(serviceId, service);
    return service;
  }

  await readFeedTable(feed, 'calendar.txt', {
    columns: {
      id,
      monday: required(['monday'], yesOrNo),
      tuesday: required(['tuesday'], yesOrNo),
      wednesday: required(['wednesday'], yesOrNo),
      thursday: required(['thursday'], yesOrNo),
      friday: required(['friday'], yesOrNo),
      saturday: required(['saturday'], yesOrNo),
      sunday: required(['sunday'], yesOrNo),
      from: required(['start_date'], date),
      to: required(['end_date'], date),
    },
    onBadRow: (row) => spoiled.add(row.id),
    each(row) {
      const week = [
        row.monday,
        row.tuesday,
        row.wednesday,
        row.thursday,
        row.friday,
        row.saturday,
        row.sunday,
      ];
      const weekdays = week.flatMap((runs, index) => (runs ? index + 1 : []));
      serviceWithId(row.id).weekly.push({ weekdays, from: row.from, to: row.to });
    },
  });
  await readFeedTable(feed, 'calendar_dates.txt', {
    columns: {
      id,
      date: required(['date'], date),
      exception: required(['exception_type'], oneOf({ '1': [], '2': [] })),
    },
    onBadRow: (row) => spoiled.add(row.id),
    each: (row) => serviceWithId(row.id)[row.exception === '1' ? 'added' : 'removed'].push(row.date),
  });
  return { byId, spoiled };
}

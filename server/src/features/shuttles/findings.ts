import { dateAt } from '@campus/core/campus-time';
import type { Finding } from '@campus/core/content/finding';
import type { Store } from '../../context';
import { spanOf } from './service-calendar';
import { getTimetableStatus } from './timetable-status';

const common = { group: 'Shuttle timetable', area: 'shuttles', link: '/timetable' } as const;

async function checkServicePeriod({ db, campus, clock }: Store): Promise<Finding[]> {
  const period = spanOf(await db.selectFrom('shuttleRoutes').select(['firstDate', 'lastDate']).execute());
  if (!period) {
    const detail = "Upload a GTFS zip, or put its files in the campus folder's gtfs directory.";
    return [
      {
        ...common,
        key: 'timetable-missing',
        urgent: false,
        title: 'There is no shuttle timetable yet',
        detail,
      },
    ];
  }
  const status = getTimetableStatus(period, dateAt(campus.zone, clock.now()));
  if (status === 'current') return [];
  if (status === 'upcoming') {
    const title = `The shuttle timetable doesn't start until ${campus.format.date(period.firstDate, 'withYear')}`;
    const detail = 'Until then the app shows no buses. If any run, upload a GTFS zip that covers today too.';
    return [{ ...common, key: `timetable-starts ${period.firstDate}`, urgent: false, title, detail }];
  }
  const day = campus.format.date(period.lastDate, 'withYear');
  return [
    {
      ...common,
      key: `timetable-ends ${period.lastDate}`,
      urgent: true,
      title: `The shuttle timetable ${status === 'expired' ? 'ran' : 'runs'} out on ${day}`,
      detail: 'After that day the app shows no buses. Upload the next GTFS zip.',
    },
  ];
}

async function checkGtfsDirectory({ db }: Store): Promise<Finding[]> {
  const folder = await db.selectFrom('shuttleFolder').selectAll().executeTakeFirst();
  const inForce = await db.selectFrom('shuttleImport').select('importedAt').executeTakeFirst();
  if (!folder?.trouble || (inForce && inForce.importedAt > folder.readAt)) return [];
  const title = 'The timetable in the campus folder has faults';
  return [
    { ...common, key: `timetable-folder ${folder.digest}`, urgent: true, title, detail: folder.trouble },
  ];
}

export async function timetableFindings(store: Store): Promise<Finding[]> {
  return [...(await checkServicePeriod(store)), ...(await checkGtfsDirectory(store))];
}

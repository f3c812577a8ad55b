import type { Context } from '@campus/server/context';
import { seedAid } from './aid/seed';
import { seedAnnouncements } from './announcements/seed';
import { seedAthletics } from './athletics/seed';
import { seedBilling } from './billing/seed';
import { seedBuildings } from './buildings/seed';
import { seedCourses } from './courses/seed';
import { seedDirectory } from './directory/seed';
import { seedEvents } from './events/seed';
import { seedGrants } from './grants/seed';
import { seedNews } from './news/seed';
import { seedResources } from './resources/seed';
import { seedSchedule } from './schedule/seed';
import { seedShuttles } from './shuttles/seed';

const seeds = [
  seedGrants,
  seedBuildings,
  seedShuttles,
  seedSchedule,
  seedNews,
  seedEvents,
  seedAthletics,
  seedCourses,
  seedBilling,
  seedDirectory,
  seedResources,
  seedAnnouncements,
  seedAid,
];

/** Brings the sample campus up to the present. It runs at every start, and keeps what editors have changed. */
export async function seedSampleCampus(context: Context): Promise<void> {
  for (const seed of seeds) await seed(context);
}

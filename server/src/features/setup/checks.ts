import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Person } from '@campus/core/adapter';
import { dateAt, timeAt } from '@campus/core/campus-time';
import { loadCampus } from '../../campus-directory';
import type { WithStore } from '../../cli/open-store';
import { systemClock as clock } from '../../services/clock';
import { identityFromSettings } from '../../services/identity';
import { billingFromSettings, coursesFromSettings } from '../../services/load-adapters';
import { mailerFromSettings } from '../../services/mailer';
import { UPSTREAM_TIMEOUT_MS } from '../../services/upstream';
import { type Environment, readEnvironment, serverSettings, SetupError } from '../../settings';
import { readBaseMap } from '../map/map-file';
import { checkClasses } from './check-classes';
import { checkTimetable } from './check-timetable';

export interface CheckInput {
  environment: Environment;
  withStore: WithStore;
  /** A university id to look up in the adapters. */
  studentId?: string;
}

interface Check {
  subject: string;
  /** Returns a summary, returns undefined if the component is not configured, and throws if it is broken. */
  run: (input: CheckInput) => Promise<string | undefined> | string | undefined;
  setupHint?: string;
  /** Appended to any error but a SetupError, which includes its own fix. */
  fixHint?: string;
}

const ADAPTER_FIX_HINT = "Compare the adapter's URL and token with docs/adapters.md.";
const ADAPTER_RESPONDS = 'The adapter responds. Pass --student ID to test a real lookup.';

function getLookupPerson(studentId: string | undefined): Person {
  return studentId
    ? { universityId: studentId, roles: ['student'] }
    : { universityId: 'nobody', roles: ['staff'] };
}

async function checkCampusDirectory({ environment }: CheckInput): Promise<string> {
  const campus = await loadCampus(environment);
  const iconPath = join(campus.directory, 'icon.png');
  if (!existsSync(iconPath))
    throw new SetupError(`${iconPath} is missing. Add a PNG of 1024 by 1024 pixels.`);
  return `${campus.profile.name}, ${campus.zone.name}, ${campus.profile.currency}.`;
}

/** Node bundles its zone rules, and the server has no newer copy to compare them with. */
async function describeCampusTime({ environment }: CheckInput): Promise<string> {
  const { zone } = await loadCampus(environment);
  const now = clock.now();
  return `It is ${dateAt(zone, now)} ${timeAt(zone, now)} on campus, by Node's zone rules ${process.versions.tz}. If it isn't, upgrade Node.`;
}

async function checkSignOn({ environment }: CheckInput): Promise<string | undefined> {
  const identity = await identityFromSettings(readEnvironment(serverSettings, environment), environment);
  return identity?.check();
}

async function checkCourses({ environment, studentId }: CheckInput): Promise<string | undefined> {
  const source = await coursesFromSettings(environment, { campus: await loadCampus(environment), clock });
  if (!source) return undefined;
  const courses = await source.coursesOf(getLookupPerson(studentId), clock.timeout(UPSTREAM_TIMEOUT_MS));
  return studentId ? `${studentId} has ${courses.length} courses.` : ADAPTER_RESPONDS;
}

async function checkBilling({ environment, studentId }: CheckInput): Promise<string | undefined> {
  const source = await billingFromSettings(environment, { campus: await loadCampus(environment), clock });
  if (!source) return undefined;
  const account = await source.accountOf(getLookupPerson(studentId), clock.timeout(UPSTREAM_TIMEOUT_MS));
  return studentId ? `${studentId} has ${account ? 'an' : 'no'} account.` : ADAPTER_RESPONDS;
}

export const checks: readonly Check[] = [
  {
    subject: 'Settings',
    run: ({ environment }) => `PUBLIC_URL is ${readEnvironment(serverSettings, environment).PUBLIC_URL}.`,
  },
  { subject: 'Campus', run: checkCampusDirectory },
  { subject: 'Clock', run: describeCampusTime },
  {
    subject: 'Database',
    run: ({ withStore }) => withStore(() => Promise.resolve('Connected and migrated.')),
    fixHint: 'DATABASE_URL must name a database that its role owns, on PostgreSQL 15 or later.',
  },
  {
    subject: 'Sign-on',
    run: checkSignOn,
    setupHint: 'Only guests are served. See docs/sign-on.md.',
    fixHint: 'See docs/sign-on.md.',
  },
  {
    subject: 'Courses',
    run: checkCourses,
    setupHint: 'Set COURSE_SOURCE. See docs/adapters.md.',
    fixHint: ADAPTER_FIX_HINT,
  },
  {
    subject: 'Billing',
    run: checkBilling,
    setupHint: 'Set BILLING_SOURCE. See docs/adapters.md.',
    fixHint: ADAPTER_FIX_HINT,
  },
  {
    subject: 'Mail',
    run: ({ environment }) => mailerFromSettings(environment)?.check(),
    setupHint: 'Editors get no mail about failing feeds. See docs/sign-on.md.',
  },
  {
    subject: 'Map',
    run: async ({ environment }) =>
      (await readBaseMap((await loadCampus(environment)).directory)) && 'map.json is valid.',
    setupHint: 'Generate one with: npm run campus -- map FILE.osm',
  },
  {
    subject: 'Timetable',
    run: ({ withStore }) => withStore(checkTimetable),
    setupHint:
      'Put GTFS files in CAMPUS_DIR/gtfs and start the server, or run: npm run campus -- import shuttles FILE',
  },
  {
    subject: 'Classes',
    run: ({ withStore, studentId }) => withStore((store) => checkClasses(store, studentId)),
    setupHint: 'No one has a schedule. See docs/data/registrar.md.',
  },
];

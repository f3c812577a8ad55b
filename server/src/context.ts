import type { BillingSource } from '@campus/core/features/billing/contract';
import type { CourseSource } from '@campus/core/features/courses/contract';
import type { Flags } from '@campus/core/flags';
import type { FastifyBaseLogger } from 'fastify';
import type { Campus } from './campus-directory';
import type { Changes } from './db/changes';
import type { Database } from './db/database';
import type { Hold } from './db/hold';
import type { Feature } from './feature';
import type { Clock } from './services/clock';
import type { IdentityProvider } from './services/identity';
import type { Mailer } from './services/mailer';
import type { Settings } from './settings';

/** A campus and its data: all that an import or a command needs. */
export interface Store extends Database {
  campus: Campus;
  clock: Clock;
}

/** What an entry point hands to the server. A service that the campus has not connected is null. */
export interface Services extends Store {
  settings: Settings;
  identity: IdentityProvider | null;
  courses: CourseSource | null;
  billing: BillingSource | null;
  mailer: Mailer | null;
}

/** What the server hands to each feature's routes and jobs. */
export interface Context extends Services {
  features: readonly Feature[];
  changes: Changes;
  hold: Hold;
  flags: () => Promise<Flags>;
  log: FastifyBaseLogger;
}

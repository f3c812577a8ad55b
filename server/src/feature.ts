import type { Finding } from '@campus/core/content/finding';
import type { Command } from 'commander';
import type { Migration } from 'kysely';
import type { WithStore } from './cli/open-store';
import type { StoredContent } from './content/stored-content';
import type { Context } from './context';
import type { Db } from './db/database';
import type { Viewer } from './http/gate';
import type { Route } from './http/route';
import type { ImportKind } from './imports/import-kind';
import type { Job } from './jobs/jobs';

/** All that one feature adds to the server. */
export interface Feature {
  /** They run in the order of their names, across all features. */
  migrations?: Record<string, Migration>;
  routes?: (context: Context) => Route[];
  /** Records that editors keep in the console. */
  content?: StoredContent[];
  importKinds?: ImportKind[];
  jobs?: Job[];
  /** Adds to `npm run campus`. */
  commands?: (program: Command, withStore: WithStore) => void;
  /** What an editor ought to mend, for the console's front page. */
  findings?: (context: Context) => Promise<Finding[]>;
  /** What the feature stores about one person, by heading, for their download. */
  personalData?: (context: Context, viewer: Viewer) => Promise<Record<string, unknown>>;
  /** Deletes personal rows that have no cascading foreign key to `users`. Runs in the deletion's transaction. */
  erasePersonalData?: (transaction: Db, user: Pick<Viewer, 'universityId'>) => Promise<unknown>;
}

export function listContent(features: readonly Feature[]): StoredContent[] {
  return features.flatMap(({ content = [] }) => content);
}

export function listImportKinds(features: readonly Feature[]): ImportKind[] {
  return features.flatMap(({ importKinds = [] }) => importKinds);
}

export function getImportKind(features: readonly Feature[], name: string): ImportKind {
  const kind = listImportKinds(features).find((candidate) => candidate.name === name);
  if (!kind) throw new Error(`No import kind is named "${name}".`);
  return kind;
}

import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Instant } from '@campus/core/campus-time';
import { sql } from 'kysely';
import type { Store } from '../../context';
import type { ImportChanges, Importing } from '../../imports/import-kind';
import { describeProblem, type ImportFile, ImportRefused } from '../../imports/reading';
import { RemovalNeedsConfirming, runImport } from '../../imports/run-import';
import { filesInFolder } from './gtfs/feed-files';
import { shuttlesImport } from './import-kind';

const SOURCE = 'campus folder';

interface FolderFeed {
  file: ImportFile;
  digest: string;
  changedAt: Instant;
}

// Unzipping and copying keep a file's old modification time, but not its change time.
const changeTime = async (path: string): Promise<Instant> => (await stat(path)).ctimeMs;

async function describeFeed(file: ImportFile, paths: string[]): Promise<FolderFeed> {
  const digest = createHash('sha256');
  for (const path of paths) for await (const bytes of createReadStream(path)) digest.update(bytes as Buffer);
  return {
    file,
    digest: digest.digest('hex'),
    changedAt: Math.max(...(await Promise.all(paths.map(changeTime)))),
  };
}

/** The folder's loose files or a zip in it, whichever was put there last. */
async function newestFeed(folder: string): Promise<FolderFeed | undefined> {
  if (!existsSync(folder)) return undefined;
  const loose = [...(await filesInFolder(folder)).values()];
  const zips = (await readdir(folder)).filter((name) => /^[^.].*\.zip$/i.test(name));
  const feeds = await Promise.all([
    ...(loose.length > 0 ? [describeFeed({ name: 'gtfs', path: folder }, loose)] : []),
    ...zips.map((name) => describeFeed({ name, path: join(folder, name) }, [join(folder, name)])),
  ]);
  return feeds.sort((a, b) => b.changedAt - a.changedAt)[0];
}

/** A newer timetable came from another source. */
class SupersededError extends Error {}

/** Runs under the import lock, so that it also sees an upload that was in progress when the job started. */
async function storeUnlessSuperseded(importing: Importing, changedAt: Instant): Promise<ImportChanges> {
  const current = await importing.db.selectFrom('shuttleImport').selectAll().executeTakeFirst();
  if (current && current.source !== SOURCE && current.importedAt.getTime() >= changedAt)
    throw new SupersededError();
  return shuttlesImport.store(importing);
}

/** Says what was wrong with the feed, if anything was. */
async function importFeed(store: Store, { file, changedAt }: FolderFeed): Promise<string | null> {
  let trouble: string | null = null;
  try {
    await runImport(store, {
      kind: { ...shuttlesImport, store: (importing) => storeUnlessSuperseded(importing, changedAt) },
      file,
      source: SOURCE,
      actor: 'The campus folder',
      report(problem) {
        if (!problem.advisory) trouble ??= describeProblem(file.name, problem);
      },
    });
    return trouble;
  } catch (error) {
    if (error instanceof SupersededError) return null;
    if (!(error instanceof ImportRefused)) throw error;
    return error instanceof RemovalNeedsConfirming ? `${error.message} If it is, upload it.` : error.message;
  }
}

/** Loads the campus's `gtfs` folder if its contents have changed, unless an upload has come since. */
export async function syncFolder(store: Store): Promise<void> {
  const { db, campus, clock } = store;
  const feed = await newestFeed(join(campus.directory, 'gtfs'));
  const seen = await db.selectFrom('shuttleFolder').select('digest').executeTakeFirst();
  if (!feed || feed.digest === seen?.digest) return;

  const row = {
    digest: feed.digest,
    trouble: await importFeed(store, feed),
    readAt: new Date(clock.now()),
  };
  await db
    .insertInto('shuttleFolder')
    .values(row)
    .onConflict((conflict) => conflict.expression(sql`(true)`).doUpdateSet(row))
    .execute();
}

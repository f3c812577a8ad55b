import { createWriteStream } from 'node:fs';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import yauzl from 'yauzl';
import { MEGABYTE } from '../../../imports/file-text';
import { type ImportFile, ImportRefused } from '../../../imports/reading';

const UNZIPPED_LIMIT_MEGABYTES = 500;
const MOST_ZIP_ENTRIES = 1000;

/** The files that are read, with the most rows that each may have. */
export const rowLimits = {
  'agency.txt': 1000,
  'routes.txt': 5000,
  'stops.txt': 100_000,
  'calendar.txt': 20_000,
  'calendar_dates.txt': 500_000,
  'trips.txt': 500_000,
  'frequencies.txt': 100_000,
  'stop_times.txt': 5_000_000,
  'shapes.txt': 5_000_000,
};
export type FeedFileName = keyof typeof rowLimits;

/** Where each of a feed's files is on disk. */
export type FeedFiles = Map<FeedFileName, string>;

function feedFileName(path: string): FeedFileName | undefined {
  const name = basename(path).toLowerCase();
  return Object.hasOwn(rowLimits, name) ? (name as FeedFileName) : undefined;
}

/** An empty file counts as absent. */
export async function filesInFolder(folder: string): Promise<FeedFiles> {
  const files: FeedFiles = new Map();
  for (const entry of (await readdir(folder)).sort()) {
    const name = feedFileName(entry);
    if (name && (await stat(join(folder, entry))).size > 0) files.set(name, join(folder, entry));
  }
  return files;
}

async function unzipFeed(file: ImportFile, folder: string): Promise<void> {
  const zip = await yauzl.openPromise(file.path);
  if (zip.entryCount > MOST_ZIP_ENTRIES) {
    zip.close();
    throw new ImportRefused(`${file.name} is over the limit of ${MOST_ZIP_ENTRIES} files.`);
  }
  const seen = new Set<string>();
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    const name = feedFileName(entry.fileName);
    if (!name) continue;
    if (seen.has(name))
      throw new ImportRefused(`${file.name} holds more than one ${name}. Zip one timetable only.`);
    seen.add(name);
    // yauzl fails an entry that outgrows the size it declares.
    size += entry.uncompressedSize;
    if (size > UNZIPPED_LIMIT_MEGABYTES * MEGABYTE)
      throw new ImportRefused(
        `${file.name} is over the limit of ${UNZIPPED_LIMIT_MEGABYTES} MB once unzipped.`,
      );
    await pipeline(await zip.openReadStreamPromise(entry), createWriteStream(join(folder, name)));
  }
}

/** Works on the files of a folder, or of a zip wherever in it they are. */
export async function withFeedFiles<T>(file: ImportFile, work: (files: FeedFiles) => Promise<T>): Promise<T> {
  if ((await stat(file.path)).isDirectory()) return work(await filesInFolder(file.path));
  const folder = await mkdtemp(join(tmpdir(), 'campus-gtfs-'));
  try {
    await unzipFeed(file, folder).catch((error: NodeJS.ErrnoException) => {
      if (error instanceof ImportRefused || error.syscall) throw error;
      throw new ImportRefused(
        `${file.name} is not a zip file, or is damaged. Give the whole GTFS zip, or its folder.`,
      );
    });
    return await work(await filesInFolder(folder));
  } finally {
    await rm(folder, { recursive: true });
  }
}

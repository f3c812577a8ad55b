import type { Instant, IsoDate } from '@campus/core/campus-time';

/** A file or folder on disk. Uploads and feeds are written to a temporary file first. */
export interface ImportFile {
  /** What its owner calls it, for messages. */
  name: string;
  path: string;
}

/** A row or an entry that was left out. The rest of the file is still read. */
export interface Problem {
  line?: number;
  column?: string;
  cause: string;
  /** The key of the record that it failed to update, where that much could be read. */
  key?: string;
  /** Nothing was left out: the importer only ought to know. */
  advisory?: boolean;
}

/** What an importer may choose. */
export interface ReadOptions {
  /** The IANA zone of times that name none. */
  zone?: string;
  /** Campus dates, inclusive: the days to expand, or a term's dates where the file has none. */
  from?: IsoDate;
  to?: IsoDate;
  /** The header to read for a field, where its usual names don't serve. */
  columns?: Record<string, string>;
  /** Declares that a file of people holds no students. */
  staffOnly?: boolean;
}

/** One reading of one file: all that a reader is given. */
export interface Reading extends ReadOptions {
  file: ImportFile;
  now: Instant;
  report: (problem: Problem) => void;
  /** Tells how many rows have been read so far. */
  progress: (rows: number) => void;
  /** Reports the key of a record that the file marks private, so that a stored copy is withdrawn. */
  withhold?: (key: string) => void;
}

/** The whole file is refused. The message names the cause and how to mend it. */
export class ImportRefused extends Error {
  override name = 'ImportRefused';
}

export function zoneOf({ zone }: ReadOptions): string {
  if (!zone) throw new ImportRefused("Name the campus's time zone, such as --zone America/New_York.");
  return zone;
}

export function describeProblem(fileName: string, { line, column, cause }: Problem): string {
  const place = [fileName, line && `line ${line}`, column && `column "${column}"`];
  return `${place.filter(Boolean).join(', ')}: ${cause}`;
}

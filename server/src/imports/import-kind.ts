import type { Area } from '@campus/core/access';
import type { Campus } from '../campus-directory';
import type { Transaction } from '../db/database';
import type { Reading } from './reading';
import type { Columns } from './table/columns';

export const EXAMPLES_SHOWN = 20;
/** The `source` of every feed starts with this. */
export const FEED_SOURCE_PREFIX = 'feed ';

/** How many records, and the names of the first few. */
export interface Tally {
  count: number;
  examples: string[];
}

export interface ImportChanges {
  added: Tally;
  changed: Tally;
  removed: Tally;
  unchanged: number;
}

export interface Importing extends Transaction {
  campus: Campus;
  reading: Reading;
  /** The file replaces only what came from the same source. */
  source: string;
  /** Who or what the history names for these changes. */
  actor: string;
  dryRun: boolean;
  /** The keys of the bad rows reported so far. Their records stay as they are. */
  keptKeys: ReadonlySet<string>;
  /** Whether a bad row was too broken to tell its key. It could be any record's, so none may be removed. */
  hasUnknownRow: () => boolean;
}

/** One kind of file. The command, the console's uploads and feeds all go through it. */
export interface ImportKind {
  name: string;
  area: Area;
  /** Such as "iCalendar (.ics)". */
  formats: string;
  /** A table's columns, for matching on screen and for templates. */
  columns?: Columns;
  /** The options that this kind uses, so that the upload page offers them. */
  asks?: ('dates' | 'staffOnly')[];
  /** Each file name is a source of its own, so that several calendars add up instead of replacing each other. */
  sourcePerFile?: boolean;
  /** The records as `preview` prints them. It needs no database. */
  preview: (reading: Reading) => AsyncIterable<object>;
  store: (importing: Importing) => Promise<ImportChanges>;
}

import { pipeline } from 'node:stream/promises';
import { type Command, InvalidArgumentError } from 'commander';
import { readCampus } from '../campus-directory';
import type { ImportKind } from '../imports/import-kind';
import {
  describeProblem,
  type ImportFile,
  ImportRefused,
  type Reading,
  type ReadOptions,
} from '../imports/reading';
import { emptyFile, RemovalNeedsConfirming, runImport } from '../imports/run-import';
import { systemClock } from '../services/clock';
import { columnMatch, date, existingFile, zoneName } from './arguments';
import type { WithStore } from './open-store';

const PROGRESS_INTERVAL_MS = 1000;

interface CommandOptions extends Omit<ReadOptions, 'columns'> {
  column?: Record<string, string>;
  source?: string;
  dryRun?: boolean;
  confirmRemoval?: boolean;
}

function readingOf(file: ImportFile, { column, ...options }: CommandOptions): Reading {
  if (options.from && options.to && options.from > options.to)
    throw new ImportRefused('--from is later than --to.');
  let lastShown = systemClock.now();
  return {
    ...options,
    file,
    columns: column,
    now: systemClock.now(),
    report: (problem) => console.error(describeProblem(file.name, problem)),
    progress(rows) {
      if (systemClock.now() - lastShown < PROGRESS_INTERVAL_MS) return;
      lastShown = systemClock.now();
      console.error(`Read ${rows.toLocaleString('en')} rows…`);
    },
  };
}

async function preview(kind: ImportKind, file: ImportFile, options: CommandOptions): Promise<void> {
  const directory = process.env.CAMPUS_DIR;
  const zone =
    options.zone ?? (directory ? (await readCampus(directory, systemClock.now())).zone.name : undefined);
  let empty = true;
  async function* lines(): AsyncIterable<string> {
    for await (const record of kind.preview(readingOf(file, { ...options, zone }))) {
      empty = false;
      yield `${JSON.stringify(record)}\n`;
    }
  }
  await pipeline(lines, process.stdout, { end: false });
  if (empty) throw emptyFile(file);
}

async function importFile(
  withStore: WithStore,
  kind: ImportKind,
  file: ImportFile,
  options: CommandOptions,
): Promise<void> {
  const request = { ...options, ...readingOf(file, options), kind, actor: `Import of ${file.name}` };
  try {
    const { added, changed, removed, unchanged } = await withStore((store) => runImport(store, request));
    const outcome = options.dryRun ? 'Nothing was saved. With' : 'Imported';
    console.log(
      `${outcome} ${file.name}: ${added.count} added, ${changed.count} changed, ${removed.count} removed, ${unchanged} unchanged.`,
    );
  } catch (error) {
    if (error instanceof RemovalNeedsConfirming) {
      error.message += ' If it is, add --confirm-removal.';
      if (kind.columns) error.message += ' To keep them beside this file, add --source with a new name.';
    }
    if (error instanceof ImportRefused) error.message += '\nNothing was changed.';
    throw error;
  }
}

export function addImportCommands(program: Command, withStore: WithStore, kinds: ImportKind[]): void {
  const names = kinds.map(({ name }) => name).join(', ');
  function kindNamed(value: string): ImportKind {
    const kind = kinds.find(({ name }) => name === value.toLowerCase());
    if (!kind) throw new InvalidArgumentError(`The kinds are ${names}.`);
    return kind;
  }
  const readingCommand = (name: string): Command =>
    program
      .command(name)
      .argument('<kind>', names, kindNamed)
      .argument('<file>', 'the file to read', existingFile)
      .option('--zone <name>', "the zone of times that name none (default: the campus's)", zoneName)
      .option(
        '--from <date>',
        "the first day to expand, or the term's first day where the file has none",
        date,
      )
      .option('--to <date>', 'the last such day', date)
      .option('--column <field=Header>', 'the header to read for a field; can be repeated', columnMatch)
      .option('--staff-only', 'declare that a directory file with no affiliations holds no students');

  readingCommand('import')
    .description('load a file into the database')
    .option('--source <name>', 'replace only what was imported under this name')
    .option('--dry-run', 'count the changes and save nothing')
    .option('--confirm-removal', 'go ahead even if much would be removed')
    .action((kind: ImportKind, file: ImportFile, options: CommandOptions) =>
      importFile(withStore, kind, file, options),
    );
  readingCommand('preview')
    .description('print the records in a file, one JSON object a line')
    .action(preview);
}

import type { ImportKind } from '@campus/server/imports/import-kind';
import type { Problem, Reading } from '@campus/server/imports/reading';
import { type Contents, withFile } from '../../dev/import-text';

/** Reads a file as the `preview` command does, with no database. */
export function preview(
  kind: Pick<ImportKind, 'preview'>,
  fileName: string,
  contents: Contents,
  options: Partial<Reading> = {},
) {
  return withFile(fileName, contents, async (file) => {
    const records: object[] = [];
    const problems: Problem[] = [];
    const reading = {
      file,
      zone: 'America/New_York',
      now: Date.parse('2027-03-08T14:00:00Z'),
      report: (problem: Problem) => problems.push(problem),
      progress: () => undefined,
      ...options,
    };
    for await (const record of kind.preview(reading)) records.push(record);
    return { records, problems };
  });
}

import type { Context } from '@campus/server/context';
import { describeProblem } from '@campus/server/imports/reading';
import { type Contents, type ImportOptions, importText } from '../import-text';

/** Imports one of the sample campus's files, which must be faultless. It may be months since the last start. */
export async function importSample(
  context: Context,
  kind: string,
  fileName: string,
  contents: Contents,
  options: ImportOptions = {},
): Promise<void> {
  const { problems } = await importText(context, kind, fileName, contents, {
    source: 'sample campus',
    confirmRemoval: true,
    ...options,
  });
  if (problems.length > 0)
    throw new Error(problems.map((problem) => describeProblem(fileName, problem)).join('\n'));
}

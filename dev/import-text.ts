import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Context } from '@campus/server/context';
import { getImportKind } from '@campus/server/feature';
import type { ImportChanges } from '@campus/server/imports/import-kind';
import type { Problem } from '@campus/server/imports/reading';
import { type ImportRequest, runImport } from '@campus/server/imports/run-import';

export type Contents = string | Uint8Array;
export type ImportOptions = Partial<Omit<ImportRequest, 'kind' | 'file'>>;

export async function withFile<T>(
  name: string,
  contents: Contents,
  work: (file: ImportRequest['file']) => Promise<T>,
): Promise<T> {
  const directory = await mkdtemp(join(tmpdir(), 'campus-'));
  try {
    await writeFile(join(directory, name), contents);
    return await work({ name, path: join(directory, name) });
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Puts a made-up file through the real importer. */
export async function importText(
  context: Context,
  kindName: string,
  fileName: string,
  contents: Contents,
  options: ImportOptions = {},
): Promise<ImportChanges & { problems: Problem[] }> {
  const kind = getImportKind(context.features, kindName);
  const problems: Problem[] = [];
  const changes = await withFile(fileName, contents, (file) =>
    runImport(context, {
      kind,
      file,
      actor: `Import of ${fileName}`,
      report: (problem) => problems.push(problem),
      ...options,
    }),
  );
  await context.changes.caughtUp();
  return { ...changes, problems };
}

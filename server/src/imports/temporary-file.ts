import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ImportFile } from './reading';

/** Writes `contents` to a temporary file for the duration of `callback`. `name` is user input, so the path omits it. */
export async function withTemporaryFile<T>(
  name: string,
  contents: string | Uint8Array | AsyncIterable<Uint8Array>,
  callback: (file: ImportFile) => Promise<T>,
): Promise<T> {
  const directory = await mkdtemp(join(tmpdir(), 'campus-'));
  try {
    const path = join(directory, 'file');
    await writeFile(path, contents);
    return await callback({ name, path });
  } finally {
    await rm(directory, { recursive: true });
  }
}

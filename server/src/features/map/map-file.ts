import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type BaseMap, baseMap } from '@campus/core/features/map/contract';
import { SetupError } from '../../settings';

export const mapPath = (directory: string): string => join(directory, 'map.json');

/** A campus need not have made a map yet. */
export async function readBaseMap(directory: string): Promise<BaseMap | undefined> {
  try {
    return baseMap.parse(JSON.parse(await readFile(mapPath(directory), 'utf8')));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    throw new SetupError(
      `Can't read ${mapPath(directory)}. Make it again with: npm run campus -- map FILE.osm`,
    );
  }
}

/** A running server never sees half a file. */
export async function writeBaseMap(directory: string, map: BaseMap): Promise<void> {
  const unfinished = `${mapPath(directory)}.new`;
  await writeFile(unfinished, `${JSON.stringify(map)}\n`);
  await rename(unfinished, mapPath(directory));
}

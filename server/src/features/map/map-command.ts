import type { Command } from 'commander';
import { loadCampus } from '../../campus-directory';
import { existingFile } from '../../cli/arguments';
import type { ImportFile } from '../../imports/reading';
import { convertOsm } from './convert-osm';
import { mapPath, writeBaseMap } from './map-file';

async function makeMap(file: ImportFile): Promise<void> {
  const { directory } = await loadCampus(process.env);
  const map = await convertOsm(file);
  await writeBaseMap(directory, map);
  const buildings = map.areas.filter(({ kind }) => kind === 'building').length;
  const walkable = map.ways.filter((way) => way.walkable).length;
  console.log(
    `Wrote ${mapPath(directory)}. Buildings drawn: ${buildings}. Paths and roads to walk on: ${walkable}.`,
  );
  console.log(`To list its named buildings in the app: npm run campus -- import buildings ${file.path}`);
}

export function addMapCommand(program: Command): void {
  program
    .command('map')
    .description('turn an OpenStreetMap extract into the base map in the campus directory')
    .argument('<file>', 'an .osm or .osm.pbf file', existingFile)
    .action(makeMap);
}

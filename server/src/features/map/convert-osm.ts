import type { BaseMap, Way } from '@campus/core/features/map/contract';
import { packLine } from '@campus/core/features/map/packed-line';
import { type ImportFile, ImportRefused } from '../../imports/reading';
import { areaKind, isWalkable, wayKind } from './osm-kinds';
import { type OsmFeature, readOsm } from './read-osm';

function areasOf({ tags, polygons }: OsmFeature): BaseMap['areas'] {
  const kind = areaKind(tags);
  return kind ? polygons.map((rings) => ({ kind, rings: rings.map(packLine) })) : [];
}

function waysOf({ tags, lines, polygons }: OsmFeature): Way[] {
  const kind = wayKind(tags);
  if (!kind) return [];
  const way = { name: tags.name, walkable: isWalkable(tags) };
  return [
    ...lines.map((line) => ({ kind, ...way, line: packLine(line) })),
    ...polygons.flat().map((ring): Way => ({ kind: 'passage', ...way, line: packLine(ring) })),
  ];
}

/** Keeps what a campus map draws and what can be walked. */
export async function convertOsm(file: ImportFile): Promise<BaseMap> {
  const features = await readOsm(file);
  const [areas, ways] = [features.flatMap(areasOf), features.flatMap(waysOf)];
  if (areas.length + ways.length === 0)
    throw new ImportRefused(
      `${file.name} has no buildings, paths or roads. Export the area around the campus.`,
    );
  return {
    attribution: { text: '© OpenStreetMap contributors', url: 'https://www.openstreetmap.org/copyright' },
    areas,
    ways,
    trees: packLine(features.flatMap(({ tags, point }) => (point && tags.natural === 'tree' ? [point] : []))),
  };
}

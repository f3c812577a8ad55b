import { readFile } from 'node:fs/promises';
import type { Feature, Geometry, Position } from 'geojson';
import osm2geojson from 'osm2geojson-lite';
import { readText, refuseLargerThan } from '../../imports/file-text';
import { type ImportFile, ImportRefused } from '../../imports/reading';

export type Tags = Partial<Record<string, string>>;

/** A tagged node, way or relation. */
export interface OsmFeature {
  /** Such as "way/42". */
  id: string;
  tags: Tags;
  point?: Position;
  lines: Position[][];
  polygons: Position[][][];
}

const XML_LIMIT_MB = 50;
const PBF_LIMIT_MB = 3;

export const isOsmFile = ({ name }: ImportFile): boolean => /\.(osm|pbf|xml)$/i.test(name);

async function readExtract(file: ImportFile): Promise<string | Uint8Array> {
  if (/\.pbf$/i.test(file.name)) {
    await refuseLargerThan(file, PBF_LIMIT_MB);
    return readFile(file.path);
  }
  const text = await readText(file, XML_LIMIT_MB);
  if (!/<osm[\s>]/.test(text))
    throw new ImportRefused(`${file.name} is not an OpenStreetMap extract. Use Export on openstreetmap.org.`);
  // The converter reads as far as it can, so a broken download would pass for a smaller campus.
  if (!/<\/osm\s*>/.test(text)) throw new ImportRefused(`${file.name} is cut short. Download it again.`);
  return text;
}

const onEarth = ([lng = NaN, lat = NaN]: Position): boolean => Math.abs(lng) <= 180 && Math.abs(lat) <= 90;

function shapesOf(geometry: Geometry | null): Pick<OsmFeature, 'point' | 'lines' | 'polygons'> {
  const [lines, polygons] = [
    geometry?.type === 'LineString'
      ? [geometry.coordinates]
      : geometry?.type === 'MultiLineString'
        ? geometry.coordinates
        : [],
    geometry?.type === 'Polygon'
      ? [geometry.coordinates]
      : geometry?.type === 'MultiPolygon'
        ? geometry.coordinates
        : [],
  ];
  return {
    point: geometry?.type === 'Point' && onEarth(geometry.coordinates) ? geometry.coordinates : undefined,
    lines: lines.filter((line) => line.length > 1 && line.every(onEarth)),
    polygons: polygons.filter((rings) => rings.length > 0 && rings.flat().every(onEarth)),
  };
}

export async function readOsm(file: ImportFile): Promise<OsmFeature[]> {
  const extract = await readExtract(file);
  let features: Feature[];
  try {
    const converted = osm2geojson(extract, { completeFeature: true, renderTagged: true, excludeWay: false });
    features = converted?.type === 'FeatureCollection' ? converted.features : [];
  } catch (error) {
    throw new ImportRefused(`${file.name} can't be read as OpenStreetMap data: ${(error as Error).message}`);
  }
  return features.map(({ id, properties, geometry }) => ({
    id: String(id),
    tags: properties ?? {},
    ...shapesOf(geometry),
  }));
}

import type { Line } from '@campus/core/features/shuttles/contract';
import simplify from 'simplify-js';
import { required } from '../../../imports/table/columns';
import { count, label, latitude, longitude } from './feed-cells';
import { rowLimits } from './feed-files';
import { type Feed, readFeedTable } from './feed-table';
import { packedRows } from './packed-rows';

/** A unit is about a metre. */
const UNITS_PER_DEGREE = 100_000;
const TOLERANCE_UNITS = 2;

/** Reads the whole file, and gives back a way to get each shape as a line. An unknown shape is empty. */
export async function readShapes(feed: Feed): Promise<(shapeId: string | null) => Line> {
  const numbers = new Map<string | null, number>();
  const points = packedRows(3, rowLimits['shapes.txt']);
  await readFeedTable(feed, 'shapes.txt', {
    columns: {
      id: required(['shape_id'], label),
      lat: required(['shape_pt_lat'], latitude),
      lng: required(['shape_pt_lon'], longitude),
      sequence: required(['shape_pt_sequence'], count),
    },
    each({ id, lat, lng, sequence }) {
      const number = numbers.get(id) ?? numbers.size;
      numbers.set(id, number);
      points.add(number, [sequence, Math.round(lng * UNITS_PER_DEGREE), Math.round(lat * UNITS_PER_DEGREE)]);
    },
  });
  return (shapeId) =>
    simplify(
      points.of(numbers.get(shapeId) ?? -1, (next) => ({ sequence: next(), x: next(), y: next() })),
      TOLERANCE_UNITS,
    ).map(({ x, y }) => [x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE]);
}

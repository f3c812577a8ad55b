import type { Line } from '@campus/core/features/shuttles/contract';
import simplify from 'simplify-js';
import { required } from '../../../imports/table/columns';
import { count, label, latitude, longitude } from './feed-cells';
import { type Feed, getRowCapacity, readFeedTable } from './feed-table';
import { createRowIndex } from './row-index';

/** A unit is about a metre. */
const UNITS_PER_DEGREE = 100_000;
const TOLERANCE_UNITS = 2;

/** Reads the whole file, and gives back a way to get each shape as a line. An unknown shape is empty. */
export async function readShapes(feed: Feed): Promise<(shapeId: string | null) => Line> {
  const groupIds = new Map<string | null, number>();
  const capacity = await getRowCapacity(feed, 'shapes.txt');
  const rowIndex = createRowIndex(capacity);
  const xValues = new Int32Array(capacity);
  const yValues = new Int32Array(capacity);
  await readFeedTable(feed, 'shapes.txt', {
    columns: {
      id: required(['shape_id'], label),
      lat: required(['shape_pt_lat'], latitude),
      lng: required(['shape_pt_lon'], longitude),
      sequence: required(['shape_pt_sequence'], count),
    },
    each({ id, lat, lng, sequence }) {
      const groupId = groupIds.get(id) ?? groupIds.size;
      groupIds.set(id, groupId);
      const index = rowIndex.addRow(groupId, sequence);
      xValues[index] = Math.round(lng * UNITS_PER_DEGREE);
      yValues[index] = Math.round(lat * UNITS_PER_DEGREE);
    },
  });
  return (shapeId) => {
    const points = rowIndex
      .listRows(groupIds.get(shapeId) ?? -1)
      .map((index) => ({ x: xValues[index] ?? 0, y: yValues[index] ?? 0 }));
    return simplify(points, TOLERANCE_UNITS).map(({ x, y }) => [x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE]);
  };
}

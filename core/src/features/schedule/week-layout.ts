import { minutesOf } from '../../campus-time';
import type { ClassSlot } from './contract';

type Hours = Pick<ClassSlot, 'startTime' | 'endTime'>;

const USUAL_FIRST_HOUR = 9;
const USUAL_LAST_HOUR = 17;

/** The whole hours that a grid must span to hold every class. */
export function getHourRange(classes: readonly Hours[]): { firstHour: number; lastHour: number } {
  return {
    firstHour: Math.min(
      USUAL_FIRST_HOUR,
      ...classes.map(({ startTime }) => Math.floor(minutesOf(startTime) / 60)),
    ),
    lastHour: Math.max(USUAL_LAST_HOUR, ...classes.map(({ endTime }) => Math.ceil(minutesOf(endTime) / 60))),
  };
}

export interface Block<T> {
  session: T;
  column: number;
  /** How many columns share the day's width at this time. */
  columns: number;
}

/** Sets a day's overlapping classes side by side, in as few columns as hold them. They must be in order of start. */
export function assignColumns<T extends Hours>(sessions: readonly T[]): Block<T>[] {
  const blocks: Block<T>[] = [];
  let cluster: Block<T>[] = [];
  for (const session of sessions) {
    const taken = cluster
      .filter((block) => block.session.endTime > session.startTime)
      .map(({ column }) => column);
    if (taken.length === 0) cluster = [];
    let column = 0;
    while (taken.includes(column)) column += 1;
    const columns = Math.max(column + 1, cluster[0]?.columns ?? 1);
    const block = { session, column, columns };
    for (const neighbour of cluster) neighbour.columns = columns;
    cluster.push(block);
    blocks.push(block);
  }
  return blocks;
}

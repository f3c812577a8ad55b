/** Rows of integers, each in a numbered group. */
export interface PackedRows {
  add: (group: number, row: readonly number[]) => void;
  /** A group's rows by sequence. `unpack` takes a row's values in the order in which they were added. */
  of: <T extends { sequence: number }>(group: number, unpack: (next: () => number) => T) => T[];
}

/**
 * Holds millions of rows that may come in any order, in a fraction of the memory that objects would take.
 * The system supplies only the pages that are written to, so spare capacity costs nothing.
 */
export function packedRows(width: number, capacity: number): PackedRows {
  const values = new Int32Array(capacity * width);
  const earlierInGroup = new Int32Array(capacity);
  const lastInGroup = new Map<number, number>();
  let count = 0;
  let cursor = 0;
  const next = (): number => values[cursor++] ?? 0;
  return {
    add(group, row) {
      values.set(row, count * width);
      earlierInGroup[count] = lastInGroup.get(group) ?? -1;
      lastInGroup.set(group, count++);
    },
    of(group, unpack) {
      const rows = [];
      for (let row = lastInGroup.get(group) ?? -1; row >= 0; row = earlierInGroup[row] ?? -1) {
        cursor = row * width;
        rows.push(unpack(next));
      }
      return rows.reverse().sort((a, b) => a.sequence - b.sequence);
    },
  };
}

/**
 * Groups and orders rows whose values the caller stores in typed arrays, which take a fraction of the memory
 * of objects. The OS maps only the pages that are written, so unused capacity costs nothing.
 */
export interface RowIndex {
  /** Returns the new row's index. */
  addRow: (groupId: number, sequence: number) => number;
  /** The indexes of a group's rows, ordered by sequence. */
  listRows: (groupId: number) => number[];
  getSequence: (index: number) => number;
}

const NO_ROW = -1;

export function createRowIndex(capacity: number): RowIndex {
  const sequences = new Int32Array(capacity);
  // Each group is a linked list, from its last row back to its first.
  const previousRows = new Int32Array(capacity);
  const lastRows = new Map<number, number>();
  let rowCount = 0;
  const getSequence = (index: number): number => sequences[index] ?? 0;
  return {
    getSequence,
    addRow(groupId, sequence) {
      const index = rowCount++;
      sequences[index] = sequence;
      previousRows[index] = lastRows.get(groupId) ?? NO_ROW;
      lastRows.set(groupId, index);
      return index;
    },
    listRows(groupId) {
      const indexes = [];
      for (
        let index = lastRows.get(groupId) ?? NO_ROW;
        index !== NO_ROW;
        index = previousRows[index] ?? NO_ROW
      )
        indexes.push(index);
      return indexes.reverse().sort((a, b) => getSequence(a) - getSequence(b));
    },
  };
}

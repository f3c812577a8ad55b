import type { ColumnMapping, UploadedTable } from './contract';

/** Maps `field` to `header`, and unmaps any other field that had `header`. */
export function assignHeader(mapping: ColumnMapping, field: string, header: string): ColumnMapping {
  const otherFields = Object.entries(mapping).map(([name, currentHeader]): [string, string] => [
    name,
    currentHeader === header ? '' : currentHeader,
  ]);
  return { ...Object.fromEntries(otherFields), [field]: header };
}

/** The detected mapping, plus the editor's corrections from the `previous` upload that are valid for `table`. */
export function getInitialMapping(
  table: UploadedTable,
  previous: { detectedMapping: ColumnMapping; appliedMapping: ColumnMapping },
): ColumnMapping {
  let mapping = table.detectedMapping;
  for (const [field, header] of Object.entries(previous.appliedMapping)) {
    const wasCorrected = field in mapping && header !== previous.detectedMapping[field];
    const isAvailable = header === '' || table.headers.some(({ name }) => name === header);
    if (wasCorrected && isAvailable) mapping = assignHeader(mapping, field, header);
  }
  return mapping;
}

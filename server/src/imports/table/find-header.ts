import { searchText } from '@campus/core/search-text';
import { type ImportFile, ImportRefused } from '../reading';
import type { Columns } from './columns';
import { csvGrids } from './csv-grids';
import type { Grid } from './grid';

export interface Header {
  grid: Grid;
  /** How many of the grid's rows come before the data. */
  rowsAbove: number;
  headers: string[];
  /** Where each field that was found is, among `headers`. */
  positions: Map<string, number>;
}

// Only in a header does a sign tell two columns apart: "Course #" is not "Course".
const comparable = (header: string): string => searchText(header.replace('#', 'number')).replaceAll(' ', '');

function matchFields(
  headers: string[],
  columns: Columns,
  chosen: Record<string, string>,
): Map<string, number> {
  const free: (string | null)[] = headers.map((header) => comparable(header) || null);
  const positions = new Map<string, number>();
  const claim = (field: string, names: readonly string[]): void => {
    const position = names.map((name) => free.indexOf(comparable(name))).find((index) => index >= 0);
    if (position === undefined) return;
    positions.set(field, position);
    free[position] = null;
  };
  for (const [field, header] of Object.entries(chosen)) claim(field, [header]);
  for (const [field, column] of Object.entries(columns))
    if (!(field in chosen)) claim(field, [...column.headers, field]);
  return positions;
}

async function readGrids(file: ImportFile): Promise<Grid[]> {
  if (/\.(xls|xlsb|ods|numbers)$/i.test(file.name))
    throw new ImportRefused(
      `${file.name} is in a format that can't be read. Save it as .xlsx or "CSV UTF-8".`,
    );
  return /\.xls[xm]$/i.test(file.name) ? (await import('./xlsx-grids')).readXlsxGrids(file) : csvGrids(file);
}

/**
 * Finds the header: of the top rows under every separator or on every sheet, the one that names most fields.
 * A field chosen with an empty header is left unread.
 */
export async function findHeader(
  file: ImportFile,
  columns: Columns,
  chosen: Record<string, string> = {},
): Promise<Header> {
  const unknown = Object.keys(chosen).find((field) => !Object.hasOwn(columns, field));
  if (unknown)
    throw new ImportRefused(
      `There is no field "${unknown}". The fields are: ${Object.keys(columns).join(', ')}.`,
    );

  const candidates = (await readGrids(file)).flatMap((grid) =>
    grid.top.map((cells, index) => {
      const headers = cells.map((cell) => cell.trim());
      return { grid, rowsAbove: index + 1, headers, positions: matchFields(headers, columns, chosen) };
    }),
  );
  // One familiar word proves nothing, since a title or a value can be one. Failing two, the fullest row is taken.
  const named = ({ positions }: Header): number => Math.max(positions.size, 1);
  const filled = ({ headers }: Header): number => headers.filter(Boolean).length;
  const [best] = candidates.sort((a, b) => named(b) - named(a) || filled(b) - filled(a));
  if (!best || filled(best) === 0) throw new ImportRefused(`${file.name} is empty.`);
  return best;
}

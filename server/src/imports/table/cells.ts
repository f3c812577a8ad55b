import { searchText } from '@campus/core/search-text';
import { BadCell, type CellReader } from './columns';

/** One line of text. */
export const text: CellReader<string> = (cell) => cell.replace(/\s{2,}|[\n\t]/g, ' ');

/** Refuses a cell longer than `maxLength`, and otherwise applies `read`. */
export function limitLength<T>(maxLength: number, read: CellReader<T>): CellReader<T> {
  return (cell) => {
    if (cell.length > maxLength) throw new BadCell(`It is longer than ${maxLength} characters.`);
    return read(cell);
  };
}

export const paragraphs: CellReader<string> = (cell) => cell;

/** Items parted by semicolons, bars or line breaks. A comma can be part of a name. */
export const list: CellReader<string[]> = (cell) =>
  cell
    .split(/[;|\n]/)
    .map((item) => item.trim())
    .filter(Boolean);

const plainDigits = (cell: string): string => cell.normalize('NFKC').replace('−', '-');

/** A number below a thousand, such as a coordinate, in which a comma can only be the decimal mark. */
export const decimal: CellReader<number> = (cell) => {
  const written = plainDigits(cell).replace(',', '.');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i.test(written))
    throw new BadCell(`"${cell}" is not a number.`);
  return Number(written);
};

// At most two decimals are allowed, so a mark before three digits can only part thousands.
function hundredths(written: string): number | undefined {
  const [, sign, whole, , fraction = ''] =
    /^(-?)(\d{1,12}|[1-9]\d{0,2}([,. '’])\d{3}(?:\3\d{3}){0,2})(?:[.,](\d{1,2}))?$/.exec(written) ?? [];
  return whole === undefined
    ? undefined
    : Number(`${sign}${whole.replace(/\D/g, '')}${fraction.padEnd(2, '0')}`);
}

export const wholeNumber: CellReader<number> = (cell) => {
  const value = hundredths(plainDigits(cell));
  if (value === undefined || value % 100 !== 0) throw new BadCell(`"${cell}" is not a whole number.`);
  return value / 100;
};

/** An amount of money, such as $12,500 or 12.500,00 €, in cents. */
export const cents: CellReader<number> = (cell) => {
  const value = hundredths(
    plainDigits(cell)
      .replace(/\p{Sc}/u, '')
      .trim(),
  );
  if (value === undefined) throw new BadCell(`"${cell}" is not an amount of money.`);
  return value;
};

/** One of a few values, each with its other spellings. */
export function oneOf<const T extends string>(spellings: Record<T, readonly string[]>): CellReader<T> {
  const values = Object.keys(spellings) as T[];
  const known = new Map(
    values.flatMap((value) => [value, ...spellings[value]].map((spelling) => [searchText(spelling), value])),
  );
  return (cell) => {
    const value = known.get(cell.toLowerCase()) ?? known.get(searchText(cell));
    if (value === undefined) throw new BadCell(`"${cell}" is not one of: ${values.join(', ')}.`);
    return value;
  };
}

// Spreadsheets write TRUE and FALSE in their own language.
const answer = oneOf({
  yes: ['y', 'true', 't', '1', 'x', 'wahr', 'vrai', 'verdadero'],
  no: ['n', 'false', 'f', '0', 'falsch', 'faux', 'falso'],
});

export const yesOrNo: CellReader<boolean> = (cell) => answer(cell) === 'yes';

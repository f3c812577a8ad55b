import { limitLength, text } from '../../../imports/table/cells';
import { BadCell, type CellReader, required } from '../../../imports/table/columns';

export const createTextReader = (maxLength: number): CellReader<string> => limitLength(maxLength, text);

const PLAIN_KEY = /^[\w-]+$/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;
const FORMATTED_INTEGER = /^(\d+|\d{1,3}(?:,\d{3})+)(?:\.00?)?$/;

/** Reads a join key. Undoes number formatting such as 202,710 or 202710.0, so that the key matches across files. */
export function createKeyReader(maxLength: number): CellReader<string> {
  const readText = createTextReader(maxLength);
  return (cell) => {
    if (cell.length <= maxLength && PLAIN_KEY.test(cell)) return cell;
    const key = readText(cell).normalize('NFKC');
    if (SCIENTIFIC_NOTATION.test(key))
      throw new BadCell(
        `"${cell}" may have lost digits in a spreadsheet. Format the column as text and export it again.`,
      );
    return FORMATTED_INTEGER.exec(key)?.[1]?.replaceAll(',', '') ?? key;
  };
}

/** What joins the registrar's two files. Where a file has both, the CRN is the key and "Section" is only 001 or 002. */
export const sectionColumns = {
  term: required(
    ['Term', 'Term code', 'STRM', 'Year term', 'Semester', 'Academic period'],
    createKeyReader(60),
    '202710',
  ),
  section: required(
    ['CRN', 'Course reference number', 'Class nbr', 'Class number', 'Section ID', 'Section key', 'Section'],
    createKeyReader(60),
    '20411',
  ),
};

import { text } from '../../../imports/table/cells';
import { BadCell, type CellReader, required } from '../../../imports/table/columns';

export function textUpTo(length: number): CellReader<string> {
  return (cell) => {
    if (cell.length > length) throw new BadCell(`It is longer than ${length} characters.`);
    return text(cell);
  };
}

/** What joins the registrar's two files. Where a file has both, the CRN is the key and "Section" is only 001 or 002. */
export const sectionColumns = {
  term: required(['Term', 'Term code', 'STRM', 'Year term', 'Semester', 'Academic period'], textUpTo(60), '202710'),
  section: required(
    ['CRN', 'Course reference number', 'Class nbr', 'Class number', 'Section ID', 'Section key', 'Section'],
    textUpTo(60),
    '20411',
  ),
};

import { emailAddress } from '@campus/core/features/directory/content';
import { searchText } from '@campus/core/search-text';
import { oneOf, text } from '../../imports/table/cells';
import { BadCell, optional, type RowOf } from '../../imports/table/columns';

const STUDENT = /\b(students?|undergrad\w*|(post)?grad(uate)?s?)\b/;
const EMPLOYEE =
  /\b(faculty|staff|employees?|lecturer|professor|instructor|adjunct|emerit\w+|postdoc\w*|researcher)\b/;

function affiliation(cell: string): 'student' | 'employee' | 'other' {
  const words = searchText(cell.replace(/@[\w.-]+/g, ''));
  if (STUDENT.test(words)) return 'student';
  return EMPLOYEE.test(words) ? 'employee' : 'other';
}

/** Any mark but a clear "no" counts, since a wrong guess would publish someone who asked not to be. */
const isMarked = (cell: string): boolean => !/^(no?|false|falsch|faux|falso|0|public)$/i.test(cell);

/** The address is part of an entry's key, so an invalid one must fail here and not pass for another person. */
function readEmail(cell: string): string {
  if (!emailAddress.safeParse(cell).success) throw new BadCell(`"${cell}" is not one e-mail address.`);
  return cell;
}

export const columns = {
  name: optional(['Name', 'Display name', 'Full name', 'cn'], text, 'Ada Byron'),
  firstName: optional(['First name', 'Preferred first name', 'Given name', 'First'], text),
  lastName: optional(['Last name', 'Surname', 'Family name', 'Last', 'sn'], text),
  kind: optional(
    ['Kind', 'Entry type', 'Record type', 'Type'],
    oneOf({ person: ['people', 'individual'], department: ['dept', 'office', 'unit', 'organization'] }),
    'person',
  ),
  title: optional(['Title', 'Job title', 'Position', 'Business title'], text, 'Professor'),
  department: optional(['Department', 'Dept', 'Department name', 'Unit', 'ou'], text, 'Mathematics'),
  phone: optional(
    [
      'Phone',
      'Work phone',
      'Office phone',
      'Business phone',
      'Telephone',
      'Telephone number',
      'Phone number',
    ],
    text,
    '607 555 0100',
  ),
  email: optional(['Email', 'Work email', 'Email address', 'Mail'], readEmail, 'ada@example.edu'),
  building: optional(['Building', 'Building code', 'Office', 'Office location', 'Location'], text, 'MATH'),
  room: optional(['Room', 'Room number'], text, '214'),
  affiliation: optional(
    [
      'Affiliation',
      'Affiliations',
      'eduPersonAffiliation',
      'eduPersonScopedAffiliation',
      'Primary affiliation',
      'Person type',
    ],
    affiliation,
    'faculty',
  ),
  private: optional(
    [
      'Private',
      'Privacy',
      'Privacy flag',
      'Confidential',
      'Unlisted',
      'Hidden',
      'Suppress',
      'Do not publish',
      'Opt out',
    ],
    isMarked,
    'no',
  ),
  ferpa: optional(['FERPA', 'FERPA flag', 'FERPA hold', 'FERPA block'], isMarked),
};

export type DirectoryRow = RowOf<typeof columns>;

export const nameOf = ({ name, firstName, lastName }: Partial<DirectoryRow>): string =>
  name ?? [firstName, lastName].filter(Boolean).join(' ');

/** An entry's public id is a hash of this, so it holds nothing that the entry doesn't show, such as a staff number. */
export function entryKey(entry: Partial<DirectoryRow>): string {
  return `${searchText(nameOf(entry))}, ${entry.email?.toLowerCase() ?? searchText(entry.department ?? '')}`;
}

export function kindOf({ kind, name, department }: Partial<DirectoryRow>): 'person' | 'department' {
  return kind ?? (name && name === department ? 'department' : 'person');
}

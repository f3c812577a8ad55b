import { areas, type Grants } from '@campus/core/access';

export interface SampleAccount {
  subject: string;
  name: string;
  email: string;
  universityId: string;
  /** Values of eduPersonAffiliation. */
  affiliations: string[];
  /** What the sign-in page calls it. */
  label: string;
  grants?: Grants;
}

function account(
  label: string,
  name: string,
  universityId: string,
  affiliations: string[],
  grants?: Grants,
): SampleAccount {
  const subject = name.toLowerCase().replace(' ', '.');
  return { subject, name, email: `${subject}@wrenfield.example`, universityId, affiliations, label, grants };
}

export const sampleAccounts = {
  student: account('Student', 'Maya Okafor', 'W1000001', ['student', 'member']),
  studentEmployee: account('Student employee', 'Diego Ramos', 'W1000002', ['student', 'employee', 'member']),
  lecturer: account('Lecturer', 'Helen Zhao', 'W2000001', ['faculty', 'employee', 'member']),
  editor: account('Editor', 'Sam Whitaker', 'W2000002', ['staff', 'member'], { admin: false, areas }),
  admin: account('Admin', 'Priya Nair', 'W2000003', ['staff', 'member'], { admin: true, areas: [] }),
};

import type { Context } from '@campus/server/context';
import { importSample } from '../import-sample';

const links = `Group,Title,Description,URL,Audiences
Academics,Academic advising,Book time with your advisor,https://advising.wrenfield.example,student
Academics,Course catalog,"Every course, major and minor",https://catalog.wrenfield.example,
Academics,Registration,"Add, drop or swap a class",https://registrar.wrenfield.example/register,student
Academics,Tutoring,Free help in more than 60 courses,https://tutoring.wrenfield.example,student
Academics,Writing Center,"Feedback on any draft, at any stage",https://writing.wrenfield.example,student; staff
Alumni,Career network,"Jobs, mentors and coaching for life",https://alumni.wrenfield.example/careers,alumni
Alumni,Give to Wrenfield,Support scholarships or your team,https://giving.wrenfield.example,alumni
Alumni,Order a transcript,"Official copies, sent in a day",https://registrar.wrenfield.example/transcripts,alumni
Alumni,Reunions and chapters,Find Wrens near you,https://alumni.wrenfield.example/chapters,alumni
Campus life,Clubs and organizations,More than 200 to join,https://clubs.wrenfield.example,student
Campus life,Dining menus,"What's on today, with allergens",https://dining.wrenfield.example/menus,
Campus life,Housing,Room selection and repair requests,https://housing.wrenfield.example,student
Campus life,Parking,"Permits, visitor passes and garages",https://transport.wrenfield.example/parking,
Campus life,Visit Wrenfield,Tours leave daily from the Visitor Center,https://admissions.wrenfield.example/visit,guest
Health and support,Counseling,"Free, confidential and often the same day",https://health.wrenfield.example/counseling,student
Health and support,Disability services,Accommodations and campus access,https://access.wrenfield.example,
Health and support,IT help desk,"Wi-Fi, passwords and printing",https://help.wrenfield.example,
Library,Ask a librarian,Chat until midnight,https://library.wrenfield.example/ask,
Library,Book a study room,For two to twelve people,https://library.wrenfield.example/rooms,student; staff
Library,Search the library,"Books, journals and course reserves",https://library.wrenfield.example,
Working here,Pay and benefits,"Pay slips, leave and insurance",https://hr.wrenfield.example,staff
Working here,Teaching support,Classroom technology and course design,https://teaching.wrenfield.example,staff
`;

export async function seedResources(context: Context): Promise<void> {
  await importSample(context, 'resources', 'resources.csv', links);
}

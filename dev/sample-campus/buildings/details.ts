import type { BuildingCode } from './list';

export interface Details {
  aliases?: string;
  kinds?: string;
  weeklyHours?: string;
  hours?: string;
  departments?: string;
  accessibility?: string;
}

const STEP_FREE = 'Step-free main entrance with automatic doors. An elevator serves every floor.';

const teaching = (departments: string, aliases?: string): Details => ({
  departments,
  aliases,
  weeklyHours: 'Mon-Fri 7am-10pm; Sat 9am-5pm',
  accessibility: STEP_FREE,
});
const offices = (departments: string, aliases?: string): Details => ({
  ...teaching(departments, aliases),
  weeklyHours: 'Mon-Fri 8:30am-5pm',
});
const open = (kinds: string, weeklyHours: string, aliases?: string): Details => ({
  kinds,
  weeklyHours,
  aliases,
  accessibility: 'Level entrance, with accessible and all-gender restrooms on the ground floor.',
});
const residence: Details = {
  kinds: 'housing',
  hours: 'Residents enter with their Wren Card at any hour.',
  accessibility: STEP_FREE,
};
const garage: Details = {
  kinds: 'parking',
  weeklyHours: '24/7',
  hours: 'Visitors pay at the kiosk. Free after 5 PM and on weekends.',
  accessibility: 'Accessible and van spaces are on level 1, beside the elevator.',
};
const venue = (aliases: string): Details => ({
  aliases,
  kinds: 'athletics',
  hours: 'Gates open 90 minutes before each game.',
  accessibility: 'Wheelchair and companion seats are in every section. Use the east gate.',
});

export const details: Record<BuildingCode, Details> = {
  ADMIN: {
    ...offices('Office of the President; Provost; Registrar; Student Accounts; Financial Aid', 'Old Main'),
    accessibility: 'The front door has steps. The ramp and the elevator are at the west entrance.',
  },
  LIB: {
    ...open(
      'library; study',
      'Mon-Thu 7:30am-2am; Fri 7:30am-10pm; Sat 10am-10pm; Sun 10am-2am',
      'Library; The Stacks',
    ),
    hours: 'Bring your Wren Card after 10 PM.',
    departments: 'University Library; Writing Center; Special Collections; IT Help Desk',
  },
  HUM: teaching('English; History; Philosophy; Classics', 'Humanities; Ellison'),
  MATH: teaching('Mathematics; Statistics', 'Noether'),
  SOC: teaching('Psychology; Sociology; Political Science; Anthropology', 'Addams'),
  BUS: { ...teaching('Economics; Accounting; Management', 'Business School; Calloway'), kinds: 'study' },
  CHAPEL: { ...open('', 'Daily 7am-9pm', 'Chapel'), departments: 'Religious and Spiritual Life' },
  UNION: {
    ...open('dining; study', 'Sun-Thu 7am-midnight; Fri-Sat 7am-2am', 'Union; Student Union; The Nest'),
    departments: 'Student Activities; Student Government; Wren Card Office',
  },
  BOOK: open('', 'Mon-Fri 9am-6pm; Sat 10am-4pm', 'Bookstore'),
  VISIT: offices('Admissions; Campus Tours', 'Visitor Center'),
  HEALTH: {
    ...open('health', 'Mon-Fri 8am-6pm; Sat 10am-2pm', 'Health Center; Infirmary'),
    hours: 'A nurse answers the phone at any hour.',
    departments: 'Student Health; Counseling; Pharmacy',
  },
  CAREER: offices('Career Center; Academic Advising; Disability Resources'),
  POLICE: { ...open('', '24/7'), departments: 'Campus Police; Lost and Found; Parking and Transportation' },
  SCI: {
    ...teaching('Earth Sciences; Neuroscience; Science Library', 'Science Center; Marsh'),
    kinds: 'library; study',
  },
  ENG: {
    ...teaching('Civil Engineering; Electrical Engineering; Mechanical Engineering', 'Engineering; Roebling'),
    kinds: 'study',
  },
  CHEM: teaching('Chemistry; Biochemistry'),
  PHYS: teaching('Physics; Astronomy'),
  CS: { ...teaching('Computer Science; Data Science', 'Hopper'), kinds: 'study', weeklyHours: '24/7' },
  BIO: teaching('Biology; Environmental Studies'),
  GREEN: open('', 'Tue-Sun 10am-4pm', 'Greenhouse'),
  ART: teaching('Studio Art; Art History; Film and Media', 'Art Center; Cassatt'),
  MUSIC: { ...teaching('Music', 'Music Hall; Concert Hall'), weeklyHours: 'Daily 7am-11pm' },
  THEAT: teaching('Theater and Dance; Box Office', 'Theater'),
  MUSEUM: { ...open('', 'Tue-Sun 11am-5pm; Thu 11am-8pm', 'Museum'), hours: 'Free for everyone.' },
  EDU: teaching('Education'),
  LAW: { ...teaching('Law; Law Library', 'Law School'), kinds: 'library; study' },
  LANG: teaching('Modern Languages; Study Abroad', 'I-House'),
  DINE: {
    ...open(
      'dining',
      'Mon-Fri 7-10:30am, 11am-2:30pm, 4:30-9pm; Sat-Sun 9am-2pm, 4:30-8pm',
      'Dining Commons; The Orchard',
    ),
    departments: 'Dining Services',
  },
  ALDER: residence,
  BIRCH: residence,
  CEDAR: residence,
  ELM: residence,
  HAZEL: residence,
  LAUREL: { ...residence, departments: 'Residential Life' },
  PARKN: garage,
  OBS: {
    aliases: 'Observatory',
    weeklyHours: 'Fri 10pm-3am',
    hours: 'Public viewing, on clear nights only.',
    accessibility: 'The dome is reached by stairs. A screen on the ground floor shows the telescope’s view.',
  },
  MAPLE: residence,
  ROWAN: residence,
  WILLOW: residence,
  MARKET: open('dining', 'Daily 8am-1am'),
  GRAD: residence,
  NURS: teaching('Nursing; Public Health'),
  CHILD: offices('Child Care'),
  BOAT: open('athletics', 'Daily 6-10am, 3-7pm'),
  ALUMNI: offices('Alumni Relations; University Advancement'),
  INN: open('', '24/7', 'The Inn'),
  CAFE: open('dining', 'Mon-Fri 6:30am-6pm; Sat-Sun 8am-3pm', 'Gatehouse'),
  POST: offices('Mail Services; Print Shop', 'Mailroom'),
  PARKS: garage,
  FAC: offices('Facilities; Sustainability'),
  PLANT: { hours: 'Not open to the public.' },
  REC: {
    ...open('athletics', 'Mon-Fri 6am-11pm; Sat-Sun 8am-9pm', 'Rec Center; Gym'),
    departments: 'Campus Recreation',
  },
  POOL: open('athletics', 'Mon-Fri 6-9am, noon-8pm; Sat-Sun noon-5pm', 'Aquatic Center; Natatorium'),
  ARENA: { ...venue('The Birdcage'), departments: 'Athletics; Ticket Office' },
  STAD: venue('Stadium'),
  FIELD: open('athletics', 'Daily 7am-10pm', 'Field House'),
  TENNIS: open('athletics', 'Daily 8am-9pm', 'Tennis Courts'),
};

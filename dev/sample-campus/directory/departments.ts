import type { BuildingCode } from '../buildings/list';

/** Its people are written as "Name: title". */
type Department = [name: string, mailbox: string, building: BuildingCode, people: string[]];

export const departments: Department[] = [
  [
    'Academic Advising',
    'advising',
    'CAREER',
    ['Renée Dubois: Director', 'Marcus Bell: First-Year Advisor', 'Aiko Tanaka: Pre-Health Advisor'],
  ],
  [
    'Admissions',
    'admissions',
    'VISIT',
    ['Grace Adeyemi: Dean of Admissions', 'Tom Kowalski: Campus Visit Coordinator'],
  ],
  [
    'Alumni Relations',
    'alumni',
    'ALUMNI',
    ['Judith Park: Executive Director', 'Wes Harmon: Reunion Coordinator'],
  ],
  [
    'Art and Design',
    'art',
    'ART',
    ['Inès Moreau: Professor and Chair', 'Kwame Asante: Associate Professor of Sculpture'],
  ],
  [
    'Athletics',
    'athletics',
    'ARENA',
    [
      'Dana Kessler: Director of Athletics',
      'Luis Ortega: Head Coach, Basketball',
      'Bridget Nolan: Athletic Trainer',
    ],
  ],
  [
    'Biology',
    'biology',
    'BIO',
    ['Anika Müller: Professor and Chair', 'Samuel Osei: Associate Professor', 'Mei Lin: Laboratory Manager'],
  ],
  ['Bursar', 'bursar', 'CAREER', ['Harold Pruitt: Bursar', 'Carmen Vega: Student Accounts Specialist']],
  ['Career Center', 'careers', 'CAREER', ['Naomi Feldman: Director', 'Jamal Carter: Internship Coordinator']],
  [
    'Chemistry',
    'chemistry',
    'CHEM',
    [
      'Søren Lindqvist: Professor and Chair',
      'Fatima Al-Sayed: Assistant Professor',
      'Peter Marsh: Senior Lecturer',
    ],
  ],
  [
    'Computer Science',
    'cs',
    'CS',
    [
      'Rajesh Iyer: Professor and Chair',
      'Helen Zhao: Lecturer',
      'Łukasz Nowak: Assistant Professor',
      'Maria Santos: Undergraduate Coordinator',
    ],
  ],
  [
    'Counseling Services',
    'counseling',
    'HEALTH',
    ['Miriam Katz: Director', 'Andre Thompson: Staff Psychologist'],
  ],
  ['Dining Services', 'dining', 'DINE', ['Gianna Russo: Executive Chef', 'Holly Brandt: Dietitian']],
  [
    'Disability Services',
    'access',
    'CAREER',
    ['Owen Gallagher: Director', 'Leila Haddad: Accommodations Specialist'],
  ],
  [
    'Economics',
    'economics',
    'SOC',
    ['Margaret Chen: Professor and Chair', 'Tobias Wright: Associate Professor'],
  ],
  [
    'Engineering',
    'engineering',
    'ENG',
    [
      'Ngozi Eze: Dean',
      'Daniel Kim: Professor of Mechanical Engineering',
      'Sofia Petrova: Assistant Professor',
    ],
  ],
  [
    'English',
    'english',
    'HUM',
    [
      'Siobhán O’Brien: Professor and Chair',
      'Elijah Moore: Writer in Residence',
      'Hannah Lee: Director of the Writing Center',
    ],
  ],
  ['Financial Aid', 'aid', 'CAREER', ['Teresa Nguyễn: Director', 'Michael Brooks: Aid Counselor']],
  [
    'Health Services',
    'health',
    'HEALTH',
    ['Amara Singh: Medical Director', 'Colleen Murphy: Nurse Practitioner'],
  ],
  [
    'History',
    'history',
    'HUM',
    ['José García Peña: Professor and Chair', 'Ruth Abernathy: Professor Emerita'],
  ],
  [
    'Information Technology',
    'help',
    'LIB',
    ['Priya Nair: Director of Campus Systems', 'Kevin Walsh: Help Desk Manager'],
  ],
  [
    'Library',
    'library',
    'LIB',
    ['Eleanor Hartwell: University Librarian', 'Mateo Alvarez: Research Librarian'],
  ],
  [
    'Mathematics',
    'math',
    'MATH',
    ['Yusuf Demir: Professor and Chair', 'Clara van der Berg: Associate Professor', 'Martin Shaw: Lecturer'],
  ],
  ['Music', 'music', 'MUSIC', ['Zoë Bennett: Director of Choirs', 'Hiroshi Mori: Professor of Composition']],
  [
    'Parking and Transportation',
    'transport',
    'POLICE',
    ['Frank DiNapoli: Manager', 'Tasha Greene: Shuttle Dispatcher'],
  ],
  ['Physics', 'physics', 'PHYS', ['Lena Hoffmann: Professor and Chair', 'Arjun Mehta: Observatory Director']],
  [
    'Psychology',
    'psychology',
    'SOC',
    ['David Rosen: Professor and Chair', 'Imani Jackson: Assistant Professor'],
  ],
  [
    'Registrar',
    'registrar',
    'ADMIN',
    ['Patricia Lowell: University Registrar', 'Victor Huang: Records Specialist'],
  ],
  [
    'Residence Life',
    'housing',
    'UNION',
    ['Chris Delgado: Director', 'Megan Foster: Area Coordinator, North Halls'],
  ],
  ['School of Business', 'business', 'BUS', ['Alan Calloway: Dean', 'Nadia Rahman: Professor of Finance']],
  [
    'University Communications',
    'news',
    'ADMIN',
    ['Sam Whitaker: Digital Editor', 'Olivia Grant: Director of Media Relations'],
  ],
];

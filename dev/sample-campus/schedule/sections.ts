import type { sampleAccounts } from '../accounts';

type Person = keyof typeof sampleAccounts;

export interface SampleSection {
  crn: string;
  code: string;
  title: string;
  instructor: string;
  /** As the registrar writes them. */
  meetings: [days: string, times: string, location: string][];
  students: Person[];
  teachers?: Person[];
}

export const sampleSections: SampleSection[] = [
  {
    crn: '20411',
    code: 'CS 240',
    title: 'Data Structures',
    instructor: 'Helen Zhao',
    meetings: [['MWF', '9:00 AM - 9:50 AM', 'ENG 204']],
    students: ['student'],
    teachers: ['lecturer'],
  },
  {
    crn: '20587',
    code: 'MATH 221',
    title: 'Linear Algebra',
    instructor: 'Tomas Lindqvist',
    meetings: [['MWF', '11:00 AM - 12:15 PM', 'MATH 110']],
    students: ['student', 'studentEmployee'],
  },
  {
    crn: '20132',
    code: 'BIO 150',
    title: 'Ecology and Evolution',
    instructor: 'Amara Osei',
    meetings: [
      ['TR', '9:30 AM - 10:45 AM', 'SCI 101'],
      // Ends five minutes before MUS 118 starts across campus, to show the short-gap warning.
      ['M', '2:00 PM - 4:25 PM', 'SCI 318'],
    ],
    students: ['student'],
  },
  {
    crn: '20760',
    code: 'HIST 212',
    title: 'Cities of the Silk Road',
    instructor: 'Farid Karimov',
    meetings: [['TR', '1:30 PM - 2:45 PM', 'HUM 305']],
    students: ['student'],
  },
  {
    crn: '20845',
    code: 'MUS 118',
    title: 'Chamber Choir',
    instructor: 'Nora Castellanos',
    meetings: [['MR', '4:30 PM - 6:00 PM', 'MUSIC 120']],
    students: ['student'],
  },
  {
    crn: '20903',
    code: 'WRIT 105',
    title: 'Writing with Sources',
    instructor: 'June Abernathy',
    meetings: [['', 'TBA', 'Online']],
    students: ['student'],
  },
  {
    crn: '20455',
    code: 'CS 370',
    title: 'Operating Systems',
    instructor: 'Helen Zhao',
    meetings: [['TR', '11:00 AM - 12:15 PM', 'ENG 310']],
    students: ['studentEmployee'],
    teachers: ['lecturer'],
  },
  {
    crn: '20490',
    code: 'CS 495',
    title: 'Senior Seminar',
    instructor: 'Helen Zhao',
    meetings: [['R', '4:00 PM - 6:30 PM', 'LIB 402']],
    students: ['studentEmployee'],
    teachers: ['lecturer'],
  },
  {
    crn: '20318',
    code: 'ECON 201',
    title: 'Microeconomics',
    instructor: 'Grace Mbeki',
    meetings: [['MW', '12:20 PM - 1:35 PM', 'BUS 140']],
    students: ['studentEmployee'],
  },
  {
    crn: '20402',
    code: 'CS 101',
    title: 'Programming Lab',
    instructor: 'Diego Ramos',
    meetings: [['F', '2:00 PM - 3:50 PM', 'ENG 118']],
    students: [],
    teachers: ['studentEmployee'],
  },
  {
    crn: '20071',
    code: 'ART 130',
    title: 'Darkroom Photography',
    instructor: 'Ines Moreau',
    meetings: [['F', '1:00 PM - 3:50 PM', 'ART 12']],
    students: [],
  },
  {
    crn: '20688',
    code: 'PSYC 210',
    title: 'Memory and Learning',
    instructor: 'Owen Takahashi',
    meetings: [['TR', '3:00 PM - 4:15 PM', 'SCI 220']],
    students: [],
  },
];

import { aidYearContent } from '@campus/core/features/aid/content';
import { prizeContent } from '@campus/core/features/rewards/content';
import { seedSchedule } from '../../scenarios/schedule';
import type { TestCampus } from '../../support/campus';

export interface PublishingCase {
  contentType: string;
  /** Adds the other records that the screen needs. It runs after the draft is saved. */
  seed?: (campus: TestCampus) => Promise<unknown>;
  /** Text to type, by input label. */
  inputs: Record<string, string>;
  /** Options to select, by input label. */
  selections?: Record<string, string>;
  appPath: string;
  /** For a screen that shows only search results. */
  appSearch?: string;
  expectedText: string | RegExp;
}

/** In dependency order: the venue hosts the game, and the prize belongs to the season. */
export const publishingCases: PublishingCase[] = [
  {
    contentType: 'news',
    inputs: { Title: 'New comet found' },
    appPath: '/news',
    expectedText: 'New comet found',
  },
  {
    contentType: 'events',
    inputs: { Title: 'Poetry night', Starts: '2027-03-08T19:00', Ends: '2027-03-08T20:00' },
    appPath: '/events',
    expectedText: 'Poetry night',
  },
  {
    contentType: 'announcements',
    inputs: { Title: 'Doors closed', Message: 'Use the south entrance.' },
    appPath: '/announcements',
    expectedText: 'Use the south entrance.',
  },
  {
    contentType: 'buildings',
    inputs: { Name: 'Aster Hall', Latitude: '42.73', Longitude: '-75.31' },
    appPath: '/buildings',
    expectedText: 'Aster Hall',
  },
  {
    contentType: 'directory',
    inputs: { Name: 'Ada Byron' },
    appPath: '/directory',
    appSearch: 'byron',
    expectedText: 'Ada Byron',
  },
  {
    contentType: 'resources',
    inputs: { Title: 'Writing Center', Group: 'Study', 'Web address': 'https://example.edu' },
    appPath: '/resources',
    expectedText: 'Writing Center',
  },
  {
    contentType: 'games',
    inputs: {
      Opponent: 'Lake Orin',
      Location: 'Lakeside Arena',
      Starts: '2027-03-08T09:30',
      Ends: '2027-03-08T12:00',
    },
    appPath: '/athletics',
    expectedText: 'Lake Orin',
  },
  {
    contentType: 'venues',
    inputs: { Name: 'Lakeside Arena', Latitude: '42.73', Longitude: '-75.31' },
    appPath: '/athletics',
    expectedText: /check.in/i,
  },
  {
    contentType: 'seasons',
    async seed(campus) {
      const season = await campus.db.selectFrom('seasons').select('id').executeTakeFirstOrThrow();
      await campus.publish(prizeContent, { name: 'Rally towel', seasonId: season.id, points: 20 });
    },
    inputs: {
      Name: 'Spring Cup',
      'First day': '2027-01-01',
      'Last day': '2027-05-31',
      'How to collect': 'At the desk',
    },
    appPath: '/rewards',
    expectedText: 'Spring Cup',
  },
  {
    contentType: 'prizes',
    inputs: { Name: 'Knit scarf', Points: '50' },
    selections: { Season: 'Spring Cup' },
    appPath: '/rewards',
    expectedText: 'Knit scarf',
  },
  {
    contentType: 'academicCalendar',
    seed: seedSchedule,
    inputs: { Name: 'Founders Day', 'First day': '2027-03-08' },
    appPath: '/schedule',
    expectedText: 'Founders Day',
  },
  {
    contentType: 'aidFigures',
    async seed(campus) {
      await campus.setFlag('aidEstimator', true);
      await campus.publish(aidYearContent, { year: '2027–28', disclaimer: 'An estimate.', url: null });
    },
    inputs: {
      'Aid year': '2027–28',
      Residency: 'In-state',
      Housing: 'On campus',
      'Income from (USD)': '0',
      'Tuition and fees (USD)': '12400',
      'Housing and food (USD)': '15200',
      'Grant aid (USD)': '21000',
    },
    appPath: '/aid',
    expectedText: 'In-state',
  },
  {
    contentType: 'aidYears',
    seed: (campus) =>
      campus.import(
        'aid',
        'aid.csv',
        'Year,Residency,Housing,Income from,Income to,Tuition,Room and board,Grant\n2028–29,In-state,On campus,0,,900,800,700',
      ),
    inputs: { 'Aid year': '2028–29', Disclaimer: 'Not an offer of aid.' },
    appPath: '/aid',
    expectedText: 'Not an offer of aid.',
  },
];

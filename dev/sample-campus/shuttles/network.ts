import type { Point } from '../map/ground';
import { roads } from '../map/roads';

type Road = keyof typeof roads;

/** Part of a road, between two of its points, in either direction. */
function along(road: Road, from: number, to: number): Point[] {
  return from <= to ? roads[road].slice(from, to + 1) : along(road, to, from).reverse();
}

const stop = (id: string, name: string, road: Road, index: number): SampleStop => ({
  id,
  name,
  point: roads[road][index] ?? [0, 0],
});

export interface SampleStop {
  id: string;
  name: string;
  point: Point;
}

export const stops = [
  stop('union', 'Student Union', 'Campus Drive', 5),
  stop('engineering', 'Roebling Engineering', 'Campus Drive', 17),
  stop('science', 'Science Center', 'Campus Drive', 23),
  stop('dining', 'Orchard Dining', 'Campus Drive', 34),
  stop('laurel', 'Laurel Court', 'Campus Drive', 41),
  stop('rec', 'Recreation Center', 'Campus Drive', 49),
  stop('arena', 'Kessler Arena', 'Campus Drive', 55),
  stop('health', 'Health Center', 'Campus Drive', 66),
  stop('visitor', 'Visitor Center', 'Campus Drive', 70),
  stop('nursing', 'School of Nursing', 'Mill Road', 12),
  stop('market', 'Creekside Market', 'Mill Road', 19),
  stop('rowan', 'Rowan Hall', 'Ridge Road', 17),
  stop('graduate', 'Graduate Apartments', 'Ridge Road', 22),
  stop('hazel', 'Hazel Hall', 'Orchard Lane', 10),
  stop('elm', 'Elm Hall', 'Orchard Lane', 17),
  stop('park-and-ride', 'West Park & Ride', 'College Avenue', 5),
  stop('stadium', 'Wren Stadium', 'Stadium Road', 9),
];

type Span = [
  service: 'weekdays' | 'weekends' | 'daily',
  fromHour: number,
  toHour: number,
  everyMinutes: number,
];

export interface SampleRoute {
  id: string;
  shortName: string;
  longName: string;
  color: string;
  /** It calls at every stop on its way. */
  way: Point[];
  /** Where it is heading, out and back. A loop has neither. */
  headsigns?: [string, string];
  spans: Span[];
  minutesPast?: number;
  /** Its buses keep apart instead of keeping to times. */
  byHeadway?: boolean;
}

const loop = [...along('Campus Drive', 5, 72), ...along('Campus Drive', 1, 5)];

export const routes: SampleRoute[] = [
  {
    id: 'loop',
    shortName: 'L',
    longName: 'Campus Loop',
    color: '1F6FD0',
    way: loop,
    spans: [
      ['weekdays', 7, 22, 10],
      ['weekends', 7, 22, 20],
    ],
  },
  {
    id: 'east',
    shortName: 'E',
    longName: 'East Village',
    color: '1B7F45',
    way: [...along('Campus Drive', 5, 12), ...along('Mill Road', 1, 24), ...along('Ridge Road', 13, 22)],
    headsigns: ['East Village', 'Student Union'],
    spans: [
      ['weekdays', 7, 23, 15],
      ['weekends', 9, 23, 30],
    ],
    minutesPast: 4,
  },
  {
    id: 'north',
    shortName: 'N',
    longName: 'North Halls',
    color: 'C2410C',
    way: [...along('Campus Drive', 5, 30), ...along('Orchard Lane', 1, 17)],
    headsigns: ['North Halls', 'Student Union'],
    spans: [['weekdays', 7.5, 19, 12]],
    byHeadway: true,
  },
  {
    id: 'park',
    shortName: 'P',
    longName: 'Park & Ride',
    color: '0B7A80',
    way: [
      ...along('Campus Drive', 5, 0),
      ...along('Campus Drive', 71, 60),
      ...along('Stadium Road', 1, 18),
      ...along('College Avenue', 11, 5),
    ],
    headsigns: ['West Park & Ride', 'Student Union'],
    spans: [['weekdays', 6, 19, 20]],
    minutesPast: 7,
  },
  {
    id: 'owl',
    shortName: 'O',
    longName: 'Night Owl',
    color: '7239B8',
    way: loop,
    spans: [['daily', 22, 31, 20]],
  },
];

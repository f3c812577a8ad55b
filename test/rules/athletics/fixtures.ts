import type { Zone } from '@campus/core/campus-time';
import type { Game } from '@campus/core/features/athletics/contract';

export const zone: Zone = {
  name: 'America/New_York',
  periods: [{ from: 0, offsetMinutes: -300, label: 'EST' }],
};

/** Parses a campus time such as "2027-03-08T19:00". */
export const parseCampusTime = (text: string) => Date.parse(`${text}:00-05:00`);

/** Runs from 19:00 to 21:00 campus time on 2027-03-08. Check-in opens at 18:00. */
export function createGame(overrides: Partial<Game> = {}): Game {
  return {
    id: 'game',
    calendar: 'athletics',
    title: 'Volleyball vs Harlow',
    sport: 'Volleyball',
    category: 'Volleyball',
    site: 'home',
    opponent: 'Harlow',
    promotion: '',
    result: null,
    startsAt: '2027-03-09T00:00:00.000Z',
    endsAt: '2027-03-09T02:00:00.000Z',
    allDay: false,
    cancelled: false,
    description: '',
    audiences: [],
    url: null,
    ticketsUrl: null,
    watchUrl: null,
    locationName: 'Kessler Arena',
    buildingId: null,
    venueLat: 42.73,
    venueLng: -75.31,
    venueRadiusM: 150,
    checkInOpensAt: '2027-03-08T23:00:00.000Z',
    checkInClosesAt: '2027-03-09T02:00:00.000Z',
    pointsAwarded: 20,
    ...overrides,
  };
}

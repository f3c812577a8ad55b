import {
  addDays,
  type ClockTime,
  dateAt,
  HOUR,
  type Instant,
  instantOf,
  type Zone,
} from '@campus/core/campus-time';
import type { SampleGame } from './sidearm-feed';

type GameRow = [
  dayOffset: number,
  time: ClockTime | null,
  matchup: string,
  location: string,
  result?: string,
];

const ARENA = 'Wrenfield, N.Y., Kessler Arena';
const STADIUM = 'Wrenfield, N.Y., Alcott Field at Wren Stadium';
const POOL = 'Wrenfield, N.Y., Ederle Aquatic Center';

// prettier-ignore
const gameRows: GameRow[] = [
  [-38, '19:00', "Men's Basketball vs Harlow College- Season Opener", ARENA, 'W 81-64'],
  [-34, '13:00', "Women's Soccer vs Lake Orin", STADIUM, 'W 2-0'],
  [-31, '18:00', 'Volleyball at St. Brendan', 'Port Ellery, N.Y., Doyle Center', 'L 1-3'],
  [-27, '13:30', 'Football vs Ashgrove State- Homecoming', STADIUM, 'W 31-28'],
  [-23, '11:00', 'Swimming & Diving vs Tamarack', POOL, 'W 164-136'],
  [-20, '19:00', "Women's Basketball vs Corliss Tech", ARENA, 'W 72-68 OT'],
  [-16, null, 'Cross Country  Northern Lakes Invitational', 'Lake Orin, N.Y.', '3rd of 14'],
  [-13, '15:00', "Men's Soccer vs Fennimore", STADIUM, 'T 1-1'],
  [-9, '19:00', 'Volleyball vs Harlow College', ARENA, 'W 3-1'],
  [-6, '19:30', "Men's Basketball at Corliss Tech", 'Corliss, Pa., Foundry Hall', 'L 66-70'],
  [-4, '19:00', "Men's Basketball vs Tamarack", ARENA, 'W 77-59'],
  [-2, '18:00', "Women's Basketball vs St. Brendan", ARENA, 'W 64-51'],
  [1, '19:00', "Women's Basketball at Fennimore", 'Fennimore, Vt., Gault Gymnasium'],
  [2, '11:00', 'Swimming & Diving vs Lake Orin- Senior Day', POOL],
  [3, '13:00', "Women's Lacrosse vs Harlow College", STADIUM],
  [3, '19:30', "Men's Basketball vs Ashgrove State- Rivalry Night", ARENA],
  [6, null, 'Track & Field  Wren Invitational', 'Wrenfield, N.Y., Thorpe Field House'],
  [8, '18:00', 'Volleyball at Tamarack', 'Tamarack, N.H., Pell Center'],
  [10, '14:00', "Men's Tennis vs St. Brendan", 'Wrenfield, N.Y., West Courts'],
  [12, '19:00', "Women's Basketball vs Ashgrove State- Alumni Weekend", ARENA],
  [16, '13:00', "Men's Lacrosse vs Corliss Tech", STADIUM],
  [20, '19:00', "Men's Basketball at Harlow College", 'Harlow, Mass., Quill Pavilion'],
  [27, null, "Men's Basketball vs Lake Orin", ARENA],
];

export const getGameUid = (index: number): string => `game-${index}@wrenfield.example`;

/** The same games at every start, with dates relative to `now`. */
export function createSeasonGames(zone: Zone, now: Instant): SampleGame[] {
  return gameRows.map(([dayOffset, time, matchup, location, result], index) => {
    const day = addDays(dateAt(zone, now), dayOffset);
    return {
      uid: getGameUid(index),
      start: time ? instantOf(zone, day, time) : day,
      matchup,
      location,
      result,
    };
  });
}

const SLOT_DURATION = 2 * HOUR;
const openMatchups = [
  "Men's Basketball vs Fennimore",
  'Volleyball vs Corliss Tech',
  "Women's Basketball vs Lake Orin",
];

/** A game whose check-in is open at `now`, and for at least another hour. */
export function createOpenGame(now: Instant): SampleGame {
  const slotIndex = Math.floor(now / SLOT_DURATION);
  return {
    uid: `open-${slotIndex}@wrenfield.example`,
    start: slotIndex * SLOT_DURATION + HOUR,
    matchup: `${openMatchups[slotIndex % openMatchups.length]}- Pack the Nest`,
    location: ARENA,
  };
}

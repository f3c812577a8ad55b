import type { Instant } from '../../campus-time';
import { metresBetween, type Position } from '../../geo';
import { formatCount } from '../../plural';
import type { Game } from '../athletics/contract';
import type { PastCheckIn, PointsBalance } from './contract';

export const MAX_ACCURACY_M = 100;
/** How long the position of a check-in is kept. */
export const COORDINATE_RETENTION_DAYS = 30;

export const refusalMessages = {
  duplicate: 'Already checked in',
  not_offered: 'This game has no check-in.',
  not_open: "Check-in hasn't opened yet.",
  closed: 'Check-in has closed.',
  inaccurate: "Your location isn't accurate enough yet. Turn on Wi-Fi or move nearer a door, then try again.",
  too_far: 'You are not at the venue. Try again when you get there.',
} as const;
export type Refusal = keyof typeof refusalMessages;

export interface Fix extends Position {
  /** In metres. */
  accuracy: number;
}

/** Where and when a game can be checked in at, and what for. */
export interface CheckInOffer {
  venue: Position;
  radiusM: number;
  opensAt: Instant;
  closesAt: Instant;
  points: number;
}

export function getCheckInOffer(game: Game): CheckInOffer | undefined {
  const { venueLat: lat, venueLng: lng, venueRadiusM: radiusM, pointsAwarded: points } = game;
  if (lat === null || lng === null || radiusM === null || points === null) return undefined;
  if (!game.checkInOpensAt || !game.checkInClosesAt) return undefined;
  const [opensAt, closesAt] = [Date.parse(game.checkInOpensAt), Date.parse(game.checkInClosesAt)];
  return { venue: { lat, lng }, radiusM, opensAt, closesAt, points };
}

/** Both ends of the window are inside it. */
export function getWindowRefusal(offer: CheckInOffer, now: Instant): 'not_open' | 'closed' | undefined {
  if (now < offer.opensAt) return 'not_open';
  return now > offer.closesAt ? 'closed' : undefined;
}

export function isOpenForCheckIn(game: Game, now: Instant): boolean {
  const offer = getCheckInOffer(game);
  return !!offer && !getWindowRefusal(offer, now);
}

export function getPositionRefusal(offer: CheckInOffer, fix: Fix): 'inaccurate' | 'too_far' | undefined {
  // A rough fix says nothing about where someone is. iOS marks a fix that it doesn't trust as negative.
  if (fix.accuracy < 0 || fix.accuracy > MAX_ACCURACY_M) return 'inaccurate';
  return metresBetween(offer.venue, fix) > offer.radiusM ? 'too_far' : undefined;
}

/** Why a student can't check in from there at that time, if there is a reason. The database settles duplicates. */
export function getCheckInRefusal(offer: CheckInOffer, fix: Fix, now: Instant): Refusal | undefined {
  return getWindowRefusal(offer, now) ?? getPositionRefusal(offer, fix);
}

export function findCheckIn(balance: PointsBalance | undefined, gameId: string): PastCheckIn | undefined {
  return balance?.checkIns.find(({ athleticEventId }) => athleticEventId === gameId);
}

export const sumPoints = (checkIns: readonly { points: number }[]): number =>
  checkIns.reduce((sum, { points }) => sum + points, 0);

export const formatPoints = (points: number): string => formatCount(points, 'point');

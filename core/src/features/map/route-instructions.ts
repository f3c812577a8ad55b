import { metresBetween, type Position } from '../../geo';
import { bearing, closest } from './plane';
import type { Stretch, WalkingRoute } from './walking-route';

export type Move = 'start' | 'left' | 'right' | 'straight' | 'steps';

export interface Instruction {
  move: Move;
  text: string;
  metres: number;
  /** The building that `text` names. */
  landmark?: Landmark;
}

type Landmark = Position & { name: string };

interface Leg {
  /** The index of its first stretch. */
  start: number;
  stretch: Stretch;
  metres: number;
}

const COMPASS = ['north', 'northeast', 'east', 'southeast', 'south', 'southwest', 'west', 'northwest'];
const TURN_DEGREES = 40;
const FULL_TURN_DEGREES = 65;
/** Kinks shorter than this are not worth telling. */
const SHORTEST_LEG_M = 15;
const LANDMARK_REACH_M = 60;

/** The point that is a leg's length along the route from a stretch's start, forwards or back. */
function pointAlong(stretches: Stretch[], index: number, step: 1 | -1): Position | undefined {
  let point: Position | undefined;
  let metres = 0;
  for (let at = step > 0 ? index : index - 1; metres < SHORTEST_LEG_M; at += step) {
    const stretch = stretches[at];
    if (!stretch) break;
    point = step > 0 ? stretch.to : stretch.from;
    metres += stretch.metres;
  }
  return point;
}

/** Degrees to the right. */
function turnAt(stretches: Stretch[], { start, stretch: { from } }: Leg): number {
  const [behind, ahead] = [pointAlong(stretches, start, -1), pointAlong(stretches, start, 1)];
  return behind && ahead ? ((bearing(from, ahead) - bearing(behind, from) + 540) % 360) - 180 : 0;
}

const isSteps = ({ way }: Stretch): boolean => way?.kind === 'steps';

function splitIntoLegs(stretches: Stretch[]): Leg[] {
  const legs: Leg[] = [];
  for (const [start, stretch] of stretches.entries()) {
    const leg = { start, stretch, metres: stretch.metres };
    const last = legs.at(-1);
    if (!last || isSteps(stretch) !== isSteps(last.stretch)) {
      legs.push(leg);
      continue;
    }
    const newName = !!stretch.way?.name && stretch.way.name !== last.stretch.way?.name;
    const turn = Math.abs(turnAt(stretches, leg));
    if (isSteps(stretch) || (!newName && turn < TURN_DEGREES)) last.metres += stretch.metres;
    else if (last.metres >= SHORTEST_LEG_M) legs.push(leg);
    else {
      // Of two corners that are a few paces apart, the sharper one is told.
      const sharper = newName || turn > Math.abs(turnAt(stretches, last));
      Object.assign(last, sharper && leg, { metres: last.metres + stretch.metres });
    }
  }
  return legs;
}

/** The route in words. Most campus paths have no name, so turns are told by the buildings beside them. */
export function createInstructions(route: WalkingRoute, landmarks: readonly Landmark[]): Instruction[] {
  const stretches = route.stretches.filter(({ way, metres }) => way && metres > 0);
  return splitIntoLegs(stretches).map((leg, index) => {
    const { start, stretch, metres } = leg;
    const name = stretch.way?.name;
    const onto = isSteps(stretch)
      ? ' and take the steps'
      : name
        ? ` ${index === 0 ? 'on' : 'onto'} ${name}`
        : '';
    const instruction = (move: Move, text: string): Instruction => ({
      move: isSteps(stretch) ? 'steps' : move,
      text,
      metres,
    });
    if (index === 0) {
      const heading = bearing(stretch.from, pointAlong(stretches, start, 1) ?? stretch.to);
      return instruction('start', `Head ${COMPASS.at(Math.round(heading / 45))}${onto}`);
    }
    const turn = turnAt(stretches, leg);
    if (Math.abs(turn) < TURN_DEGREES) return instruction('straight', `Continue${onto || ' straight'}`);
    const side = turn > 0 ? 'right' : 'left';
    const landmark = closest(landmarks, (place) => metresBetween(place, stretch.from), LANDMARK_REACH_M);
    const verb = Math.abs(turn) < FULL_TURN_DEGREES ? 'Bear' : 'Turn';
    return {
      ...instruction(side, `${verb} ${side}${landmark ? ` at ${landmark.name}` : ''}${onto}`),
      landmark,
    };
  });
}

/** Returns the `candidates` that the route's instructions mention, for the map to label. */
export function findLandmarks<T extends Landmark>(route: WalkingRoute, candidates: readonly T[]): T[] {
  const mentioned = new Set(createInstructions(route, candidates).map(({ landmark }) => landmark));
  return candidates.filter((candidate) => mentioned.has(candidate));
}

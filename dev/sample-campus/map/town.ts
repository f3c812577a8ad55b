import { along, curve } from './curves';
import { pointOn, ringsOf } from './footprints';
import type { Drawn } from './osm-file';

const streets = {
  'Church Street': curve('-700,-570 -400,-552 -100,-550 120,-570 290,-600'),
  'Seneca Street': curve('-680,-690 -400,-668 -100,-670 270,-715'),
  'Main Street': curve('0,-436 -6,-556 -20,-680 -60,-860'),
  'Canal Street': curve('-340,-440 -336,-550 -344,-668 -380,-840'),
};

const CROSS_STREETS_AT = [-10, -340];

/** The same scatter each time, from 0 to 1. */
export const scatter = (seed: number): number => Math.abs(Math.sin(seed * 12.9898) * 43.7585) % 1;

const houses = [streets['Church Street'], streets['Seneca Street']]
  .flatMap((street) => along(street, 30))
  .filter(({ center }) => CROSS_STREETS_AT.every((x) => Math.abs(center[0] - x) > 26))
  .flatMap((spot) => [-1, 1].map((side) => ({ spot, side })))
  .filter((_, index) => scatter(index) > 0.14)
  .flatMap(({ spot, side }, index) =>
    ringsOf({
      center: pointOn(spot, [scatter(index + 0.1) * 6, side * (22 + scatter(index + 0.2) * 7)]),
      footprint: (['bar', 'L', 'T'] as const)[Math.floor(scatter(index + 0.3) * 3)] ?? 'bar',
      width: 12 + scatter(index + 0.4) * 8,
      depth: 11 + scatter(index + 0.5) * 6,
      turn: spot.turn + (side > 0 ? 0 : 180),
    }),
  );

export const town: Drawn[] = [
  ...Object.entries(streets).map(([name, points]) => ({
    tags: { highway: 'residential', name },
    lines: [points],
  })),
  { tags: { building: 'house' }, lines: houses },
];

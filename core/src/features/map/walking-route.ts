import type { NodeId } from 'ngraph.graph';
import pathfinding from 'ngraph.path';
import { metresBetween, type Position } from '../../geo';
import type { BaseMap, Way, WayKind } from './contract';
import { getFootpaths, type Segment } from './footpaths';
import { closestOnSegment, pairs } from './plane';

export interface Walk {
  metres: number;
  minutes: number;
}

export interface Stretch {
  from: Position;
  to: Position;
  metres: number;
  /** None between a path and the place where the route starts or ends. */
  way: Way | undefined;
}

export interface WalkingRoute extends Walk {
  stretches: Stretch[];
  hasSteps: boolean;
}

interface RouteOptions {
  avoidSteps?: boolean;
}

/** `off-map` means that one end is far from any path. */
export type NoRoute = 'off-map' | 'no-path';

const METRES_PER_MINUTE = 80;
const FARTHEST_FROM_PATH_M = 200;
/** A building has doors on several sides, so paths a little farther than the nearest are tried too. */
const OTHER_DOORS_M = 20;
const OFF_PATH_EFFORT = 3;
const effort: Partial<Record<WayKind, number>> = { road: 1.25, lane: 1.1, steps: 1.3 };
const LONGEST_ESTIMATE_M = 1500;
const USUAL_DETOUR = 1.3;

function walkOf(metres: number): Walk {
  return { metres: Math.round(metres), minutes: Math.ceil(metres / METRES_PER_MINUTE) };
}

function waysOnto(segments: Segment[], place: Position): { segment: Segment; at: Position }[] {
  const tried = segments.map((segment) => {
    const { at, metres } = closestOnSegment(place, segment.ends[0], segment.ends[1]);
    return { segment, at, metres };
  });
  const nearest = tried.reduce((least, { metres }) => Math.min(least, metres), Infinity);
  return nearest > FARTHEST_FROM_PATH_M
    ? []
    : tried.filter(({ metres }) => metres <= nearest + OTHER_DOORS_M);
}

export function findRoute(
  map: BaseMap,
  from: Position,
  to: Position,
  { avoidSteps = false }: RouteOptions = {},
): WalkingRoute | NoRoute {
  const { graph, segments } = getFootpaths(map);
  const [starts, ends] = [waysOnto(segments, from), waysOnto(segments, to)];
  if (starts.length === 0 || ends.length === 0) return 'off-map';

  const added: NodeId[] = [];
  const addPlace = (position: Position): NodeId => {
    added.push(`place ${added.length}`);
    return graph.addNode(`place ${added.length - 1}`, position).id;
  };
  const joints = new Map<Segment, NodeId>();
  const connect = (position: Position, onto: typeof starts): NodeId => {
    const place = addPlace(position);
    for (const { segment, at } of onto) {
      const joint = addPlace(at);
      graph.addLink(place, joint, undefined);
      for (const other of [segment.ends[0].id, segment.ends[1].id, joints.get(segment)])
        if (other !== undefined) graph.addLink(joint, other, segment.way);
      joints.set(segment, joint);
    }
    return place;
  };

  const [start, end] = [connect(from, starts), connect(to, ends)];
  if (metresBetween(from, to) < OTHER_DOORS_M) graph.addLink(start, end, undefined);
  const nodes = pathfinding
    .aStar(graph, {
      distance: (a, b, { data: way }) =>
        metresBetween(a.data, b.data) * (way ? (effort[way.kind] ?? 1) : OFF_PATH_EFFORT),
      heuristic: (a, b) => metresBetween(a.data, b.data),
      blocked: (_a, _b, { data: way }) => avoidSteps && way?.kind === 'steps',
    })
    .find(start, end);
  const stretches = pairs([...nodes].reverse()).map(([a, b]) => ({
    from: a.data,
    to: b.data,
    metres: metresBetween(a.data, b.data),
    way: (graph.getLink(a.id, b.id) ?? graph.getLink(b.id, a.id))?.data,
  }));
  for (const id of added) graph.removeNode(id);

  if (stretches.length === 0) return 'no-path';
  return {
    ...walkOf(stretches.reduce((sum, { metres }) => sum + metres, 0)),
    stretches,
    hasSteps: stretches.some(({ way, metres }) => way?.kind === 'steps' && metres > 0),
  };
}

/** How long a walk takes. Where the map has no route, a short one is estimated from the straight line. */
export function estimateWalk(
  map: BaseMap,
  from: Position,
  to: Position,
  options?: RouteOptions,
): Walk | undefined {
  const route = findRoute(map, from, to, options);
  if (typeof route === 'object') return { metres: route.metres, minutes: route.minutes };
  const straight = metresBetween(from, to);
  return straight <= LONGEST_ESTIMATE_M ? walkOf(straight * USUAL_DETOUR) : undefined;
}

import type { NodeId } from 'ngraph.graph';
import pathfinding from 'ngraph.path';
import { metresBetween, type Position } from '../../geo';
import type { BaseMap, Way, WayKind } from './contract';
import { type Footpaths, getFootpaths, type Segment } from './footpaths';
import { pairs } from './plane';
import { type SnapPoint, snapToPaths } from './snap-to-paths';

export interface Walk {
  metres: number;
  minutes: number;
}

export interface Stretch {
  from: Position;
  to: Position;
  metres: number;
  /** Undefined between a path and the start or the end of the route. */
  way: Way | undefined;
}

export interface WalkingRoute extends Walk {
  stretches: Stretch[];
  hasSteps: boolean;
}

interface RouteOptions {
  avoidSteps?: boolean;
}

/** `off-map` means that one end is far from every path. */
export type NoRoute = 'off-map' | 'no-path';

interface Endpoint {
  id: 'start' | 'end';
  position: Position;
  snapPoints: SnapPoint[];
}

const METRES_PER_MINUTE = 80;
/** Endpoints closer than this are linked directly. */
const MAX_DIRECT_DISTANCE_M = 20;
const MAX_ESTIMATE_DISTANCE_M = 1500;
const DETOUR_FACTOR = 1.3;
const OFF_PATH_COST_FACTOR = 3;
const costFactors: Partial<Record<WayKind, number>> = { road: 1.25, lane: 1.1, steps: 1.3 };

function createWalk(metres: number): Walk {
  return { metres: Math.round(metres), minutes: Math.ceil(metres / METRES_PER_MINUTE) };
}

/** Adds the endpoints and their snap points to `graph`, and returns the ids of the added nodes. */
function addEndpoints(graph: Footpaths['graph'], start: Endpoint, end: Endpoint): NodeId[] {
  const addedIds: NodeId[] = [];
  const snapIdBySegment = new Map<Segment, NodeId>();
  for (const { id, position, snapPoints } of [start, end]) {
    addedIds.push(graph.addNode(id, position).id);
    for (const [index, { segment, at }] of snapPoints.entries()) {
      const snapId = `${id}-${index}`;
      addedIds.push(graph.addNode(snapId, at).id);
      graph.addLink(id, snapId, undefined);
      graph.addLink(snapId, segment.start.id, segment.way);
      graph.addLink(snapId, segment.end.id, segment.way);
      // Both endpoints can snap to the same segment.
      const otherSnapId = snapIdBySegment.get(segment);
      if (otherSnapId) graph.addLink(snapId, otherSnapId, segment.way);
      snapIdBySegment.set(segment, snapId);
    }
  }
  if (metresBetween(start.position, end.position) < MAX_DIRECT_DISTANCE_M)
    graph.addLink(start.id, end.id, undefined);
  return addedIds;
}

function searchGraph(
  graph: Footpaths['graph'],
  startId: NodeId,
  endId: NodeId,
  avoidSteps: boolean,
): Stretch[] {
  const pathfinder = pathfinding.aStar(graph, {
    distance: (a, b, { data: way }) =>
      metresBetween(a.data, b.data) * (way ? (costFactors[way.kind] ?? 1) : OFF_PATH_COST_FACTOR),
    heuristic: (a, b) => metresBetween(a.data, b.data),
    blocked: (_a, _b, { data: way }) => avoidSteps && way?.kind === 'steps',
  });
  // `find` returns the nodes from the end to the start.
  const nodes = [...pathfinder.find(startId, endId)].reverse();
  return pairs(nodes).map(([a, b]) => ({
    from: a.data,
    to: b.data,
    metres: metresBetween(a.data, b.data),
    way: (graph.getLink(a.id, b.id) ?? graph.getLink(b.id, a.id))?.data,
  }));
}

export function findRoute(
  map: BaseMap,
  from: Position,
  to: Position,
  { avoidSteps = false }: RouteOptions = {},
): WalkingRoute | NoRoute {
  const { graph, segments } = getFootpaths(map);
  const start: Endpoint = { id: 'start', position: from, snapPoints: snapToPaths(segments, from) };
  const end: Endpoint = { id: 'end', position: to, snapPoints: snapToPaths(segments, to) };
  if (start.snapPoints.length === 0 || end.snapPoints.length === 0) return 'off-map';

  const temporaryIds = addEndpoints(graph, start, end);
  const stretches = searchGraph(graph, start.id, end.id, avoidSteps);
  for (const id of temporaryIds) graph.removeNode(id);

  if (stretches.length === 0) return 'no-path';
  return {
    ...createWalk(stretches.reduce((sum, { metres }) => sum + metres, 0)),
    stretches,
    hasSteps: stretches.some(({ way, metres }) => way?.kind === 'steps' && metres > 0),
  };
}

/** Without a route, estimates from the straight-line distance if that is at most 1.5 km. */
export function estimateWalk(
  map: BaseMap,
  from: Position,
  to: Position,
  options?: RouteOptions,
): Walk | undefined {
  const route = findRoute(map, from, to, options);
  if (typeof route === 'object') return { metres: route.metres, minutes: route.minutes };
  const distance = metresBetween(from, to);
  return distance <= MAX_ESTIMATE_DISTANCE_M ? createWalk(distance * DETOUR_FACTOR) : undefined;
}

import createGraph, { type Graph, type NodeId } from 'ngraph.graph';
import { metresBetween, type Position } from '../../geo';
import type { BaseMap, Way } from './contract';
import { positionAt, unpackLine } from './packed-line';
import { pairs } from './plane';

export interface Segment {
  way: Way;
  ends: [Junction, Junction];
}

export interface Junction extends Position {
  id: NodeId;
}

/** Where one can walk. A link with no way is the stretch between a path and a place beside it. */
export interface Footpaths {
  graph: Graph<Position, Way | undefined>;
  segments: Segment[];
}

/** Maps have scraps of path that join nothing, such as inside a courtyard. A route must not start on one. */
const SHORTEST_NETWORK_M = 500;

function withoutScraps({ graph, segments }: Footpaths): Segment[] {
  const networkOf = new Map<NodeId, { metres: number }>();
  let longest = 0;
  for (const { ends } of segments) {
    const network = networkOf.get(ends[0].id) ?? { metres: 0 };
    const waiting = [ends[0].id];
    for (const id of waiting) {
      if (networkOf.has(id)) continue;
      networkOf.set(id, network);
      graph.forEachLinkedNode(id, (neighbour) => void waiting.push(neighbour.id), false);
    }
    network.metres += metresBetween(...ends);
    longest = Math.max(longest, network.metres);
  }
  const least = Math.min(SHORTEST_NETWORK_M, longest / 2);
  return segments.filter(({ ends }) => (networkOf.get(ends[0].id)?.metres ?? 0) >= least);
}

/** Ways join where they share a point, so a bridge doesn't join what it crosses. */
function buildFootpaths({ ways }: BaseMap): Footpaths {
  const graph: Footpaths['graph'] = createGraph();
  const junctions = new Map<string, Junction>();
  function junctionAt(point: number[]): Junction {
    const key = point.join();
    const junction = junctions.get(key) ?? { id: junctions.size, ...positionAt(point) };
    junctions.set(key, junction);
    graph.addNode(junction.id, junction);
    return junction;
  }

  const segments = ways
    .filter(({ walkable }) => walkable)
    .flatMap((way) => pairs(unpackLine(way.line).map(junctionAt)).map((ends) => ({ way, ends })));
  for (const { way, ends } of segments) graph.addLink(ends[0].id, ends[1].id, way);
  return { graph, segments: withoutScraps({ graph, segments }) };
}

const footpathCache = new WeakMap<BaseMap, Footpaths>();

/** Builds the graph once for each `map`. */
export function getFootpaths(map: BaseMap): Footpaths {
  const footpaths = footpathCache.get(map) ?? buildFootpaths(map);
  footpathCache.set(map, footpaths);
  return footpaths;
}

import createGraph, { type Graph } from 'ngraph.graph';
import { metresBetween, type Position } from '../../geo';
import type { BaseMap, Way } from './contract';
import { type LngLat, unpackLine } from './packed-line';
import { pairs } from './plane';

export interface Vertex extends Position {
  id: number;
}

export interface Segment {
  way: Way;
  start: Vertex;
  end: Vertex;
}

export interface Footpaths {
  /** A link without a `Way` connects the start or the end of a route to a path. */
  graph: Graph<Position, Way | undefined>;
  /** The segments on which a route may start or end. */
  segments: Segment[];
}

/** Maps contain short disconnected paths, such as inside a courtyard. A route that started on one would fail. */
const MIN_COMPONENT_LENGTH_M = 500;

function removeSmallComponents({ graph, segments }: Footpaths): Segment[] {
  const componentByVertexId = new Array<{ metres: number } | undefined>(graph.getNodeCount());
  let maxLength = 0;
  for (const { start, end } of segments) {
    const component = componentByVertexId[start.id] ?? { metres: 0 };
    const queue = [start.id];
    for (const id of queue) {
      if (componentByVertexId[id]) continue;
      componentByVertexId[id] = component;
      graph.forEachLinkedNode(id, (neighbour) => void queue.push(Number(neighbour.id)), false);
    }
    component.metres += metresBetween(start, end);
    maxLength = Math.max(maxLength, component.metres);
  }
  const minLength = Math.min(MIN_COMPONENT_LENGTH_M, maxLength / 2);
  return segments.filter(({ start }) => (componentByVertexId[start.id]?.metres ?? 0) >= minLength);
}

/** Ways connect only where they share a point, so a bridge doesn't connect to what it crosses. */
function buildFootpaths({ ways }: BaseMap): Footpaths {
  const graph: Footpaths['graph'] = createGraph();
  const verticesByLng = new Map<number, Vertex[]>();

  function getOrAddVertex([lng, lat]: LngLat): Vertex {
    const candidates = verticesByLng.get(lng) ?? [];
    const existing = candidates.find((vertex) => vertex.lat === lat);
    if (existing) return existing;
    const vertex = { id: graph.getNodeCount(), lat, lng };
    verticesByLng.set(lng, [...candidates, vertex]);
    graph.addNode(vertex.id, vertex);
    return vertex;
  }

  const segments: Segment[] = [];
  for (const way of ways.filter(({ walkable }) => walkable)) {
    for (const [start, end] of pairs(unpackLine(way.line).map(getOrAddVertex))) {
      graph.addLink(start.id, end.id, way);
      segments.push({ way, start, end });
    }
  }
  return { graph, segments: removeSmallComponents({ graph, segments }) };
}

const footpathCache = new WeakMap<BaseMap, Footpaths>();

/** Builds the graph once for each `map`. */
export function getFootpaths(map: BaseMap): Footpaths {
  const footpaths = footpathCache.get(map) ?? buildFootpaths(map);
  footpathCache.set(map, footpaths);
  return footpaths;
}

import { type Point, positionOf } from './ground';

export interface Drawn {
  tags: Record<string, string>;
  /** Each becomes a way of its own. */
  lines: Point[][];
  /** Makes it a multipolygon. */
  holes?: Point[][];
}

/** Writes OpenStreetMap's XML. */
export function osmFile(drawing: Drawn[], trees: Point[] = []): string {
  const nodes: string[] = [];
  const ways: string[] = [];
  const relations: string[] = [];
  const nodeIds = new Map<string, number>();
  const tagsOf = (tags: Drawn['tags']): string =>
    Object.entries(tags)
      .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
      .join('');

  function node(point: Point, tags = {}): number {
    const { lat, lng } = positionOf(point);
    const place = `lat="${lat}" lon="${lng}"`;
    const id =
      nodeIds.get(place) ?? nodes.push(`<node id="${nodes.length + 1}" ${place}>${tagsOf(tags)}</node>`);
    nodeIds.set(place, id);
    return id;
  }

  function way(points: Point[], tags = {}): number {
    const ids = points.map((point) => node(point)).filter((id, index, all) => id !== all[index - 1]);
    return ways.push(
      `<way id="${ways.length + 1}">${ids.map((id) => `<nd ref="${id}"/>`).join('')}${tagsOf(tags)}</way>`,
    );
  }

  for (const { tags, lines, holes = [] } of drawing) {
    const members = (rings: Point[][], role: string): string =>
      rings.map((ring) => `<member type="way" ref="${way(ring)}" role="${role}"/>`).join('');
    if (holes.length === 0) for (const points of lines) way(points, tags);
    else {
      const body =
        members(lines, 'outer') + members(holes, 'inner') + tagsOf({ type: 'multipolygon', ...tags });
      relations.push(`<relation id="${relations.length + 1}">${body}</relation>`);
    }
  }
  for (const tree of trees) node(tree, { natural: 'tree' });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    ...nodes,
    ...ways,
    ...relations,
    '</osm>',
  ].join('\n');
}

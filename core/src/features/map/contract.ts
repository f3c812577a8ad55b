import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { nothing, tolerantList } from '../../api/schemas';

const areaKinds = ['grass', 'wood', 'parking', 'plaza', 'track', 'pitch', 'water', 'building'] as const;
export type AreaKind = (typeof areaKinds)[number];

/** A `passage` can be walked but is not drawn: a corridor, or the edge of a plaza. */
const wayKinds = ['stream', 'road', 'lane', 'path', 'steps', 'passage'] as const;
export type WayKind = (typeof wayKinds)[number];

/** See `packLine`. */
const packedLine = z.array(z.number());

const way = z.object({
  kind: z.enum(wayKinds),
  name: z.optional(z.string()),
  walkable: z.boolean(),
  line: packedLine,
});
export type Way = z.infer<typeof way>;

export const baseMap = z.object({
  attribution: z.nullable(z.object({ text: z.string(), url: z.string() })),
  /** The first ring is the outline, and the others are holes. */
  areas: tolerantList(z.object({ kind: z.enum(areaKinds), rings: z.array(packedLine) })),
  ways: tolerantList(way),
  trees: packedLine,
});
export type BaseMap = z.infer<typeof baseMap>;

export const emptyBaseMap: BaseMap = { attribution: null, areas: [], ways: [], trees: [] };

export const getBaseMap = endpoint({
  method: 'GET',
  path: '/map',
  summary: "The campus's base map, which is empty until the campus has made one",
  access: 'public',
  input: nothing,
  output: baseMap,
});

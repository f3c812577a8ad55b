import { metresBetween, type Position } from '../../geo';
import type { BaseMap, Way } from './contract';
import { positionAt, unpackLine } from './packed-line';
import { bearing, pairs } from './plane';

/** A position at which the name of a road, path or stream can be drawn. */
export interface StreetAnchor {
  id: string;
  name: string;
  position: Position;
  /** Clockwise degrees, from -90 to 90, so that the text is never upside down. */
  rotation: number;
}

const ANCHOR_SPACING_M = 60;

function listWayAnchors({ name, line, kind }: Way, wayIndex: number): StreetAnchor[] {
  if (!name || kind === 'passage') return [];
  const anchors: StreetAnchor[] = [];
  let offsetMetres = ANCHOR_SPACING_M / 2;
  for (const [start, end] of pairs(unpackLine(line).map(positionAt))) {
    const lengthMetres = metresBetween(start, end);
    for (; offsetMetres < lengthMetres; offsetMetres += ANCHOR_SPACING_M) {
      const fraction = offsetMetres / lengthMetres;
      anchors.push({
        id: `street-${wayIndex}-${anchors.length}`,
        name,
        position: {
          lat: start.lat + (end.lat - start.lat) * fraction,
          lng: start.lng + (end.lng - start.lng) * fraction,
        },
        rotation: ((bearing(start, end) + 180) % 180) - 90,
      });
    }
    offsetMetres -= lengthMetres;
  }
  return anchors;
}

export const listStreetAnchors = ({ ways }: BaseMap): StreetAnchor[] => ways.flatMap(listWayAnchors);

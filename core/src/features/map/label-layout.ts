import type { Pixel } from './camera';

export const PIN_SIZE = 26;
export const LABEL_WIDTH = 96;
export const LABEL_LINE_HEIGHT = 13;

const AVERAGE_CHARACTER_WIDTH = 6.2;
const LABEL_GAP = 2;

export interface LabelCandidate extends Pixel {
  id: string;
  /** Empty for a pin that has no label but must stay uncovered, such as a cluster. */
  text: string;
}

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function getPinBox({ x, y }: Pixel): Box {
  const radius = PIN_SIZE / 2;
  return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}

function getLabelBox({ x, y, text }: LabelCandidate): Box {
  const textWidth = text.length * AVERAGE_CHARACTER_WIDTH;
  const halfWidth = Math.min(textWidth, LABEL_WIDTH) / 2;
  const lineCount = textWidth > LABEL_WIDTH ? 2 : 1;
  const top = y + PIN_SIZE / 2 + LABEL_GAP;
  return { left: x - halfWidth, top, right: x + halfWidth, bottom: top + lineCount * LABEL_LINE_HEIGHT };
}

const boxesOverlap = (a: Box, b: Box): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Returns the ids whose label, drawn under the pin, overlaps no pin and no earlier candidate's label. */
export function selectVisibleLabels(candidates: readonly LabelCandidate[]): Set<string> {
  const occupied = candidates.map(getPinBox);
  const visibleIds = new Set<string>();
  for (const candidate of candidates) {
    const box = getLabelBox(candidate);
    if (!candidate.text || occupied.some((other) => boxesOverlap(box, other))) continue;
    occupied.push(box);
    visibleIds.add(candidate.id);
  }
  return visibleIds;
}

import type { Position } from '../../geo';
import { type Camera, type Pixel, project, type Viewport } from './camera';
import type { StreetAnchor } from './street-labels';

export const PIN_SIZE = 26;
export const SELECTED_PIN_SIZE = 40;
export const LABEL_WIDTH = 96;
export const LABEL_LINE_HEIGHT = 13;

const AVERAGE_CHARACTER_WIDTH = 6.2;
const LABEL_GAP = 2;
const MIN_STREET_LABEL_ZOOM = 15;

export interface LabelledPin {
  id: string;
  position: Position;
  /** Empty for a pin that has no label but must stay uncovered, such as a cluster. */
  label: string;
  selected?: boolean;
}

export interface LabelLayout {
  labelledPinIds: Set<string>;
  streets: StreetAnchor[];
}

/** `x` and `y` are the centre. */
interface Box extends Pixel {
  width: number;
  height: number;
}

const boxesOverlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const containsBox = (outer: Box, inner: Box): boolean =>
  Math.abs(outer.x - inner.x) <= (outer.width - inner.width) / 2 &&
  Math.abs(outer.y - inner.y) <= (outer.height - inner.height) / 2;

function getPinBox({ position, selected }: LabelledPin, zoom: number): Box {
  const size = selected ? SELECTED_PIN_SIZE : PIN_SIZE;
  return { ...project(position, zoom), width: size, height: size };
}

function getPinLabelBox(pin: LabelledPin, zoom: number): Box {
  const pinBox = getPinBox(pin, zoom);
  const textWidth = pin.label.length * AVERAGE_CHARACTER_WIDTH;
  const height = LABEL_LINE_HEIGHT * (textWidth > LABEL_WIDTH ? 2 : 1);
  const y = pinBox.y + (pinBox.height + height) / 2 + LABEL_GAP;
  return { x: pinBox.x, y, width: Math.min(textWidth, LABEL_WIDTH), height };
}

function getStreetBox({ position, name, rotation }: StreetAnchor, zoom: number): Box {
  const textWidth = name.length * AVERAGE_CHARACTER_WIDTH;
  const radians = (Math.abs(rotation) * Math.PI) / 180;
  const { x, y } = project(position, zoom);
  return {
    x,
    y,
    width: textWidth * Math.cos(radians) + LABEL_LINE_HEIGHT,
    height: textWidth * Math.sin(radians) + LABEL_LINE_HEIGHT,
  };
}

function getUncoveredBox({ center, zoom }: Camera, { width, height, covered }: Viewport): Box {
  const { x, y } = project(center, zoom);
  return {
    x: x + covered.left / 2,
    y: y + (covered.top - covered.bottom) / 2,
    width: width - covered.left,
    height: height - covered.top - covered.bottom,
  };
}

/** Selects labels that overlap nothing. The selected pin is always labelled, and each street at most once. */
export function layOutLabels(
  pins: readonly LabelledPin[],
  streetAnchors: readonly StreetAnchor[],
  camera: Camera,
  viewport: Viewport,
): LabelLayout {
  const occupied = pins.map((pin) => getPinBox(pin, camera.zoom));
  const isFree = (box: Box): boolean => !occupied.some((other) => boxesOverlap(box, other));

  const labelledPinIds = new Set<string>();
  const selectedFirst = [...pins.filter((pin) => pin.selected), ...pins.filter((pin) => !pin.selected)];
  for (const pin of selectedFirst) {
    const box = getPinLabelBox(pin, camera.zoom);
    if (!pin.label || !(pin.selected || isFree(box))) continue;
    occupied.push(box);
    labelledPinIds.add(pin.id);
  }

  const streetsByName = new Map<string, StreetAnchor>();
  const uncovered = getUncoveredBox(camera, viewport);
  for (const anchor of camera.zoom >= MIN_STREET_LABEL_ZOOM ? streetAnchors : []) {
    const box = getStreetBox(anchor, camera.zoom);
    if (streetsByName.has(anchor.name) || !containsBox(uncovered, box) || !isFree(box)) continue;
    occupied.push(box);
    streetsByName.set(anchor.name, anchor);
  }
  return { labelledPinIds, streets: [...streetsByName.values()] };
}

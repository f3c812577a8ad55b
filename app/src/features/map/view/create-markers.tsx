import type { LabelLayout } from '@campus/core/features/map/label-layout';
import type { MapMarker } from '../../../device/map-view';
import { StreetLabel } from './labels';
import type { MapPin } from './pins';

/** Street names come first, so that pins are drawn above them. */
export function createMarkers(
  pins: readonly MapPin[],
  { labelledPinIds, streets }: LabelLayout,
): MapMarker[] {
  return [
    ...streets.map(({ id, position, name, rotation }) => ({
      id,
      position,
      content: <StreetLabel name={name} rotation={rotation} />,
    })),
    ...pins.map(({ id, position, label, render, action }) => ({
      id,
      position,
      action,
      content: render(labelledPinIds.has(id) ? label : undefined),
    })),
  ];
}

import { type Map as MapLibre, Marker } from 'maplibre-gl';
import { type CSSProperties, type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../map-view';

const bareButton: CSSProperties = {
  all: 'unset',
  display: 'block',
  cursor: 'pointer',
  pointerEvents: 'auto',
};

interface MarkerProps extends MapMarker {
  map: MapLibre;
  order: number;
}

export function MapLibreMarker({ map, order, position, content, action }: MarkerProps): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lng } = position;

  useEffect(() => {
    const marker = new Marker({ element });
    marker.setLngLat([lng, lat]).addTo(map);
    element.style.setProperty('pointer-events', 'none');
    return () => void marker.remove();
  }, [map, element, lat, lng]);

  useEffect(() => element.style.setProperty('z-index', String(order)), [element, order]);

  // The keyboard reaches buildings through search and the list, not through dozens of pins.
  return createPortal(
    action ? (
      <button
        type="button"
        tabIndex={-1}
        aria-label={action.label}
        onClick={action.onPress}
        style={bareButton}
      >
        {content}
      </button>
    ) : (
      <div aria-hidden>{content}</div>
    ),
    element,
  );
}

import 'maplibre-gl/dist/maplibre-gl.css';
import { MAX_ZOOM, MIN_ZOOM } from '@campus/core/features/map/camera';
import { mapStyle } from '@campus/core/features/map/map-style';
import { Map as MapLibre, type MapMouseEvent, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapViewProps } from '../map-view';
import { MapLibreMarker } from './maplibre-marker';

setWorkerUrl(workerUrl);

export function MapLibreView(props: MapViewProps): ReactNode {
  const { background, sources, markers, camera } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre>();

  const reportCamera = useEffectEvent((moved: MapLibre) =>
    props.onCameraChange({ center: { ...moved.getCenter() }, zoom: moved.getZoom() }),
  );
  const reportPress = useEffectEvent(({ originalEvent, lngLat }: MapMouseEvent) => {
    if (originalEvent.target instanceof HTMLCanvasElement) props.onPress({ ...lngLat });
  });
  const create = useEffectEvent((element: HTMLElement): MapLibre | undefined => {
    try {
      return new MapLibre({
        ...camera,
        container: element,
        style: mapStyle(background, []),
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: false,
        locale: { 'Map.Title': 'Campus map' },
      });
    } catch {
      // The browser has no WebGL.
      props.onFail();
      return undefined;
    }
  });
  const move = useEffectEvent(() => map?.easeTo({ ...camera, duration: props.moveMilliseconds }));

  useEffect(() => {
    const created = container.current && create(container.current);
    if (!created) return undefined;
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.on('moveend', () => reportCamera(created));
    created.on('click', (event) => reportPress(event));
    created.on('style.load', () => setMap(created));
    return () => created.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(mapStyle(background, sources), { validate: false });
  }, [map, background, sources]);

  useEffect(() => void move(), [map, camera]);

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}>
      {map &&
        markers.map((marker, order) => (
          <MapLibreMarker key={marker.id} {...marker} map={map} order={order} />
        ))}
    </div>
  );
}

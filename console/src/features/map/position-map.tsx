import 'maplibre-gl/dist/maplibre-gl.css';
import { MAX_ZOOM, MIN_ZOOM } from '@campus/core/features/map/camera';
import { getBaseMap } from '@campus/core/features/map/contract';
import type { Position } from '@campus/core/geo';
import { Alert, Box, Link, useTheme } from '@mui/material';
import { Map as MapLibre, Marker, NavigationControl, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useApiQuery } from '../../data/use-api';
import { useCampus } from '../../data/use-campus';
import { useMapStyle } from './use-map-style';

setWorkerUrl(workerUrl);

const INITIAL_ZOOM = 15.5;

interface PositionMapProps {
  height: number;
  position: Position | undefined;
  radiusMetres: number;
  onChange: (position: Position) => void;
}

export function PositionMap({ height, position, radiusMetres, onChange }: PositionMapProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre>();
  const [failed, setFailed] = useState(false);
  const campusCenter = useCampus().config.campus.center;
  const attribution = useApiQuery(getBaseMap, {}).data?.attribution;
  const pinColor = useTheme().palette.info.main;
  const style = useMapStyle(position, radiusMetres);

  const reportPosition = useEffectEvent(onChange);
  const createMap = useEffectEvent((container: HTMLElement): MapLibre | undefined => {
    try {
      return new MapLibre({
        container,
        style,
        center: position ?? campusCenter,
        zoom: INITIAL_ZOOM,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        dragRotate: false,
        // The wheel keeps scrolling the form.
        scrollZoom: false,
        attributionControl: false,
      });
    } catch {
      // The constructor throws when WebGL is unavailable.
      setFailed(true);
      return undefined;
    }
  });

  useEffect(() => {
    const created = containerRef.current && createMap(containerRef.current);
    if (!created) return undefined;
    created.addControl(new NavigationControl({ showCompass: false }));
    created.on('click', ({ lngLat }) => reportPosition(lngLat.wrap()));
    created.on('style.load', () => setMap(created));
    return () => created.remove();
  }, []);

  useEffect(() => void map?.setStyle(style, { validate: false }), [map, style]);

  useEffect(() => {
    if (!map || !position) return undefined;
    const marker = new Marker({ color: pinColor, draggable: true }).setLngLat(position).addTo(map);
    marker.on('dragend', () => reportPosition(marker.getLngLat().wrap()));
    if (!map.getBounds().contains(position)) map.jumpTo({ center: position });
    return () => void marker.remove();
  }, [map, position, pinColor]);

  if (failed)
    return <Alert severity="info">This browser can't show the map. Type the coordinates instead.</Alert>;
  return (
    <>
      <Box ref={containerRef} sx={{ height, border: 1, borderColor: 'divider', borderRadius: 1 }} />
      {attribution && (
        <Link href={attribution.url} target="_blank" rel="noreferrer" variant="caption" color="secondary">
          {attribution.text}
        </Link>
      )}
    </>
  );
}

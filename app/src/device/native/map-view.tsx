import { MAX_ZOOM, MIN_ZOOM } from '@campus/core/features/map/camera';
import { type MapSource, mapStyle } from '@campus/core/features/map/map-style';
import { lngLatOf, positionAt } from '@campus/core/features/map/packed-line';
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map as MapLibre,
  Marker,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapKit, MapMarker, MapViewProps } from '../map-view';

// The library serialises a source's data at each render, and the base map is large.
const Source = memo(function Source({ source }: { source: MapSource }): ReactNode {
  return (
    <GeoJSONSource id={source.id} data={source.data}>
      {source.layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

function NativeMarker({ id, position, content, action }: MapMarker): ReactNode {
  return (
    <Marker
      id={id}
      lngLat={lngLatOf(position)}
      onPress={(event) => {
        // Otherwise the press bubbles up to the map's own handler.
        event.stopPropagation();
        action?.onPress();
      }}
    >
      {action ? (
        <View
          accessible
          role="button"
          aria-label={action.label}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={action.onPress}
        >
          {content}
        </View>
      ) : (
        <View aria-hidden collapsable={false}>
          {content}
        </View>
      )}
    </Marker>
  );
}

function NativeMapView(props: MapViewProps): ReactNode {
  const { background, sources, markers, camera, onCameraChange, onPress, onFail } = props;
  const cameraRef = useRef<CameraRef>(null);
  const view = { center: lngLatOf(camera.center), zoom: camera.zoom };
  const [firstView] = useState(view);
  // The camera throws if it is moved before the map exists.
  const [ready, setReady] = useState(false);

  const move = useEffectEvent(() => cameraRef.current?.easeTo({ ...view, duration: props.moveMilliseconds }));
  useEffect(() => {
    if (ready) move();
  }, [ready, camera]);

  return (
    <MapLibre
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle(background, [])}
      // A surface view is not clipped or faded with its screen during transitions.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={() => setReady(true)}
      onDidFailLoadingMap={onFail}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        onCameraChange({ center: positionAt(center), zoom })
      }
      onPress={({ nativeEvent }) => onPress(positionAt(nativeEvent.lngLat))}
    >
      <Camera ref={cameraRef} initialViewState={firstView} minZoom={MIN_ZOOM} maxZoom={MAX_ZOOM} />
      {sources.map((source) => (
        <Source key={source.id} source={source} />
      ))}
      {markers.map((marker) => (
        <NativeMarker key={marker.id} {...marker} />
      ))}
    </MapLibre>
  );
}

export const nativeMap = (bundledMap: MapKit['bundledMap']): MapKit => ({ View: NativeMapView, bundledMap });

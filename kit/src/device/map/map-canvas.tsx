import { Camera, Map, Marker, type LngLat } from '@maplibre/maplibre-react-native';
import type { Point } from '@chef-hire/core/places/geometry';
import type { ReactNode } from 'react';
import {
  BOUNDS_PADDING,
  CAMERA_ANIMATION_MS,
  STREET_ZOOM,
  type MapCanvasProps,
} from './map-canvas-props';

function convertToLngLat({ lng, lat }: Point): LngLat {
  return [lng, lat];
}

function MapCamera({ camera }: Pick<MapCanvasProps, 'camera'>): ReactNode {
  const animation = { easing: 'ease', duration: CAMERA_ANIMATION_MS } as const;
  if ('bounds' in camera) {
    const viewState = { bounds: camera.bounds, padding: BOUNDS_PADDING };
    return <Camera initialViewState={viewState} {...viewState} {...animation} />;
  }
  const center = convertToLngLat(camera.center);
  return <Camera initialViewState={{ center, zoom: STREET_ZOOM }} center={center} {...animation} />;
}

export function MapCanvas({
  label,
  styleUrl,
  camera,
  markers = [],
  onCenterChange,
  onLoadError,
}: MapCanvasProps): ReactNode {
  const isInteractive = onCenterChange !== undefined;
  return (
    <Map
      accessibilityLabel={label}
      mapStyle={styleUrl}
      // A surface view ignores its parent's rounded corners, and lags behind a scroll view.
      androidView="texture"
      attribution
      logo={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      onDidFailLoadingMap={onLoadError}
      onRegionDidChange={({ nativeEvent }) => {
        const [lng, lat] = nativeEvent.center;
        if (nativeEvent.userInteraction) onCenterChange?.({ lat, lng });
      }}
    >
      <MapCamera camera={camera} />
      {markers.map(({ id, point, element }) => (
        <Marker key={id} id={id} lngLat={convertToLngLat(point)}>
          {element}
        </Marker>
      ))}
    </Map>
  );
}

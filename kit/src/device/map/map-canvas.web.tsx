import { getVersion, Map, Marker, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { SERVER_URL } from '../../data';
import { useColors } from '../../ui';
import {
  BOUNDS_PADDING,
  CAMERA_ANIMATION_MS,
  STREET_ZOOM,
  type MapCanvasProps,
  type MapMarker,
} from './map-canvas-props';

setWorkerUrl(`${SERVER_URL}/api/map/worker.mjs?version=${getVersion()}`);

/** Throws in a browser without WebGL. */
function createMap(
  container: HTMLElement,
  { label, styleUrl, camera, onCenterChange }: MapCanvasProps,
): Map {
  return new Map({
    container,
    style: styleUrl,
    ...camera,
    zoom: STREET_ZOOM,
    fitBoundsOptions: { padding: BOUNDS_PADDING },
    interactive: onCenterChange !== undefined,
    // The wheel keeps scrolling the form around the map.
    scrollZoom: false,
    dragRotate: false,
    touchPitch: false,
    attributionControl: { compact: false },
    locale: { 'Map.Title': label },
  });
}

function CanvasMarker({ map, point, element }: Omit<MapMarker, 'id'> & { map: Map }): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!elementRef.current) return;
    const marker = new Marker({ element: elementRef.current }).setLngLat(point).addTo(map);
    return () => void marker.remove();
  }, [map, point]);

  // MapLibre moves the inner element into the map. The outer one stays for React to unmount.
  return (
    <div hidden>
      <div ref={elementRef}>{element}</div>
    </div>
  );
}

/** MapLibre's style sheet has only light colours. */
function AttributionStyle(): ReactNode {
  const { muted, surface } = useColors();
  return (
    <style>{`
      .maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib { color: ${muted}; background: ${surface}; }
      .maplibregl-map .maplibregl-ctrl-attrib a { color: inherit; }
    `}</style>
  );
}

export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { camera, markers = [], onCenterChange, onLoadError } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<Map>();

  const createInitialMap = useEffectEvent((container: HTMLElement) => createMap(container, props));
  const handleLoadError = useEffectEvent(onLoadError);
  const handleUserMove = useEffectEvent((map: Map) => {
    const { lat, lng } = map.getCenter().wrap();
    onCenterChange?.({ lat, lng });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    try {
      const map = createInitialMap(containerRef.current);
      // Once the style has loaded, an error concerns one tile, and the map is still useful.
      const loadErrors = map.on('error', () => handleLoadError());
      map.on('style.load', () => {
        loadErrors.unsubscribe();
        setLoadedMap(map);
      });
      map.on('moveend', ({ originalEvent }) => {
        if (originalEvent) handleUserMove(map);
      });
      return () => map.remove();
    } catch {
      handleLoadError();
    }
  }, []);

  useEffect(() => {
    const duration = CAMERA_ANIMATION_MS;
    if ('bounds' in camera) {
      loadedMap?.fitBounds(camera.bounds, { padding: BOUNDS_PADDING, duration, linear: true });
    } else loadedMap?.easeTo({ center: camera.center, duration });
  }, [loadedMap, camera]);

  return (
    <>
      <AttributionStyle />
      <div ref={containerRef} style={{ flex: 1 }} />
      {loadedMap &&
        markers.map(({ id, ...marker }) => <CanvasMarker key={id} map={loadedMap} {...marker} />)}
    </>
  );
}

import type { Point } from '@chef-hire/core/places/geometry';
import type { ReactElement } from 'react';

/** Close enough to tell buildings apart. */
export const STREET_ZOOM = 15;

/** Keeps markers clear of the edges, the credit and a floating Back button. In points. */
export const BOUNDS_PADDING = { top: 96, right: 64, bottom: 64, left: 64 };

export const CAMERA_ANIMATION_MS = 600;

export type Bounds = [west: number, south: number, east: number, north: number];

export interface MapMarker {
  id: string;
  point: Point;
  element: ReactElement;
}

/** Shared by the phone's and the browser's MapCanvas. */
export interface MapCanvasProps {
  label: string;
  styleUrl: string;
  /** The camera moves whenever this object changes, so memoize it. */
  camera: { center: Point } | { bounds: Bounds };
  markers?: MapMarker[];
  /** Lets the user move the map, and is called after each of their moves. */
  onCenterChange?: (center: Point) => void;
  onLoadError: () => void;
}

import type { ReactElement } from 'react';

import type { Point } from '@/domain/map/projection';
import type { Size, Viewport } from '@/domain/map/viewport';
import type { Coordinates } from '@/domain/places/coordinates';
import type { MapAppearance } from '@/theme/mapColors';

export interface MarkerFrame extends Size {
  anchor: Point;
}

export interface MapMarker {
  /** Must change whenever `content` looks different, because Android draws a marker as a cached bitmap. */
  key: string;
  position: Coordinates;
  content: ReactElement;
  /** The size of `content` and its point that lies on `position`, in dp. Without it, `content` is centred. */
  frame?: MarkerFrame;
  zIndex: number;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapLine {
  key: string;
  path: Coordinates[];
  color: string;
  width: number;
  isDotted: boolean;
}

export interface MapViewProps {
  /** The map moves here whenever this is a new object. */
  targetViewport: Viewport;
  markers: MapMarker[];
  lines: MapLine[];
  /** The bundled tiles must be available around these positions. */
  tilePositions: Coordinates[];
  appearance: MapAppearance;
  /** The heights of the controls that cover the map. A viewport's centre lies midway between them. */
  insets: { top: number; bottom: number };
  onViewportChange: (viewport: Viewport) => void;
  onPress: (position: Coordinates) => void;
}

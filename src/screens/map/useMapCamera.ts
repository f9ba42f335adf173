import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Trip } from '@/api/types';
import { fitViewport, isInViewport, type Size, type Viewport } from '@/domain/map/viewport';
import { hasCoordinates, type Coordinates } from '@/domain/places/coordinates';

import type { MapSelection } from './useMapSelection';

/** Shows a whole city. */
const DESTINATION_ZOOM = 11;
const ZOOM_TOLERANCE = 0.1;

interface MapCamera {
  /** Where the map was last sent. */
  targetViewport: Viewport;
  /** Where the map is after the user's gestures. */
  viewport: Viewport;
  /** The part of the map that no control covers. */
  frameSize: Size;
  /** False once a stop is outside the frame, or the map is zoomed far out. */
  isShowingAllStops: boolean;
  handleViewportChange: (viewport: Viewport) => void;
  /** For the view that spans the frame. */
  handleFrameLayout: (event: LayoutChangeEvent) => void;
  fitAllStops: () => void;
  fitPositions: (positions: Coordinates[]) => void;
  /** Centres `position` at the current zoom, unless it is already visible. */
  revealPosition: (position: Coordinates) => void;
}

/** Fits all stops when the frame's width or the day filter changes, and keeps that fit as the card resizes. */
export function useMapCamera(trip: Trip, { date, stops }: MapSelection, hasDraftPin: boolean): MapCamera {
  const windowSize = useWindowDimensions();
  const [measuredFrameSize, setMeasuredFrameSize] = useState<Size | null>(null);
  const frameSize = measuredFrameSize ?? windowSize;

  function getOverviewViewport(size: Size = frameSize): Viewport {
    const destination = { lat: trip.destLat, lon: trip.destLon };
    if (stops.length === 0 && hasCoordinates(destination))
      return { center: destination, zoom: DESTINATION_ZOOM };
    return fitViewport(
      stops.map(({ item }) => item),
      size,
    );
  }

  const [targetViewport, setTargetViewport] = useState(() => getOverviewViewport());
  const [viewport, setViewport] = useState(targetViewport);

  function moveCamera(nextViewport: Viewport): void {
    setTargetViewport(nextViewport);
    setViewport(nextViewport);
  }

  const overviewKey = `${date}:${measuredFrameSize?.width}`;
  const [fittedOverviewKey, setFittedOverviewKey] = useState(overviewKey);
  if (overviewKey !== fittedOverviewKey) {
    setFittedOverviewKey(overviewKey);
    moveCamera(getOverviewViewport());
  }

  const zoomOffset = viewport.zoom - getOverviewViewport().zoom;
  const isShowingAllStops =
    zoomOffset > -1 && stops.every(({ item }) => isInViewport(item, viewport, frameSize));

  return {
    targetViewport,
    viewport,
    frameSize,
    isShowingAllStops,
    handleViewportChange: setViewport,
    handleFrameLayout({ nativeEvent: { layout } }) {
      setMeasuredFrameSize(layout);
      // The fit ignores a draft pin, and so could move it out of view.
      if (hasDraftPin) return;
      if (stops.length > 1 && isShowingAllStops && Math.abs(zoomOffset) < ZOOM_TOLERANCE)
        moveCamera(getOverviewViewport(layout));
    },
    fitAllStops: () => moveCamera(getOverviewViewport()),
    fitPositions: (positions) => moveCamera(fitViewport(positions, frameSize)),
    revealPosition(position) {
      if (!isInViewport(position, viewport, frameSize)) moveCamera({ center: position, zoom: viewport.zoom });
    },
  };
}

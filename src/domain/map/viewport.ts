import { clamp } from 'es-toolkit';

import type { Coordinates } from '@/domain/places/coordinates';

import { projectToPoint, unprojectPoint, unwrapLongitude, type Point } from './projection';

export interface Viewport {
  center: Coordinates;
  /** May be fractional. */
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

const MIN_FIT_ZOOM = 1;
/** Shows a few streets around a single pin. */
const MAX_FIT_ZOOM = 16;
/** The room that the outermost pins and their labels need, on both sides together. */
const FIT_MARGIN: Size = { width: 136, height: 120 };
/** In a short frame the margin shrinks to this share of the height. */
const MARGIN_HEIGHT_RATIO = 0.42;
const WORLD_VIEWPORT: Viewport = { center: { lat: 25, lon: 10 }, zoom: MIN_FIT_ZOOM };

/** Returns the closest viewport that shows all `positions`, across the antimeridian if that is shorter. */
export function fitViewport(positions: Coordinates[], frameSize: Size): Viewport {
  const [firstPosition] = positions;
  if (!firstPosition) return WORLD_VIEWPORT;

  const points = positions.map(({ lat, lon }) =>
    projectToPoint({ lat, lon: unwrapLongitude(lon, firstPosition.lon) }, 0),
  );
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const marginHeight = Math.min(frameSize.height * MARGIN_HEIGHT_RATIO, FIT_MARGIN.height);
  // With large text the frame can have a height of 0, for which a single position would give NaN.
  const scale = Math.min(
    Math.max(frameSize.width - FIT_MARGIN.width, 1) / (right - left),
    Math.max(frameSize.height - marginHeight, 1) / (bottom - top),
  );
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0),
    zoom: clamp(Math.log2(scale), MIN_FIT_ZOOM, MAX_FIT_ZOOM),
  };
}

/** Returns the offset in dp of `position` from the centre of `viewport`. */
export function getViewportOffset({ lat, lon }: Coordinates, { center, zoom }: Viewport): Point {
  const point = projectToPoint({ lat, lon: unwrapLongitude(lon, center.lon) }, zoom);
  const centerPoint = projectToPoint(center, zoom);
  return { x: point.x - centerPoint.x, y: point.y - centerPoint.y };
}

export function isInViewport(position: Coordinates, viewport: Viewport, frameSize: Size): boolean {
  const { x, y } = getViewportOffset(position, viewport);
  return Math.abs(x) <= frameSize.width / 2 && Math.abs(y) <= frameSize.height / 2;
}

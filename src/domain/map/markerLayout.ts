import { partition, windowed } from 'es-toolkit';

import { getDistanceMeters, type Coordinates } from '@/domain/places/coordinates';

import { projectToPoint, unprojectPoint, unwrapLongitude, type Point } from './projection';
import type { PinnedItem, RouteStop } from './routes';
import { getViewportOffset, isInViewport, type Size, type Viewport } from './viewport';

const LABEL_SIDES = ['below', 'above'] as const;
type LabelSide = (typeof LABEL_SIDES)[number];

export interface PinLayout {
  stop: RouteStop;
  /** The stops that have no pin of their own, because this one would cover it. */
  coveredStops: RouteStop[];
  /** Null if the label fits on neither side. */
  labelSide: LabelSide | null;
}

export interface DistanceLabelLayout {
  /** The ID of the item at the end of the leg. */
  id: string;
  position: Coordinates;
  distanceMeters: number;
}

interface MarkerLayout {
  pins: PinLayout[];
  distanceLabels: DistanceLabelLayout[];
}

/** A rectangle around its centre. */
type Box = Point & Size;

type Cluster = Omit<PinLayout, 'labelSide'> & { box: Box };

export const PIN_DIAMETER = 34;
/** Pins whose centres are closer than this merge. */
const MIN_PIN_DISTANCE = 32;
export const PIN_LABEL_SIZE: Size = { width: 124, height: 20 };
/** From the centre of a pin to the centre of its label. */
const PIN_LABEL_OFFSET = 32;
const LABEL_CHARACTER_WIDTH = 6.5;
const LABEL_PADDING = 14;
const DISTANCE_LABEL_SIZE: Size = { width: 72, height: 36 };
/** Markers are mounted within this area only, which leaves room to pan before the next layout. */
const MOUNTED_AREA_SIZE: Size = { width: 1200, height: 1800 };

function hasOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Adds `box` to `occupiedBoxes` unless it overlaps one of them. Returns whether it was added. */
function reserveBox(occupiedBoxes: Box[], box: Box): boolean {
  if (occupiedBoxes.some((occupiedBox) => hasOverlap(occupiedBox, box))) return false;
  occupiedBoxes.push(box);
  return true;
}

function getLabelBox(pinCenter: Point, title: string, side: LabelSide): Box {
  const width = Math.min(title.length * LABEL_CHARACTER_WIDTH + LABEL_PADDING, PIN_LABEL_SIZE.width);
  const y = pinCenter.y + (side === 'below' ? PIN_LABEL_OFFSET : -PIN_LABEL_OFFSET);
  return { x: pinCenter.x, y, width, height: PIN_LABEL_SIZE.height };
}

/** Returns the middle of the straight line on the map, which is not that of the great circle. */
function getLegMidpoint(from: Coordinates, to: Coordinates): Coordinates {
  const start = projectToPoint(from, 0);
  const end = projectToPoint({ lat: to.lat, lon: unwrapLongitude(to.lon, from.lon) }, 0);
  return unprojectPoint({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }, 0);
}

function clusterStops(stops: RouteStop[], viewport: Viewport): Cluster[] {
  const clusters: Cluster[] = [];
  for (const stop of stops.filter(({ item }) => isInViewport(item, viewport, MOUNTED_AREA_SIZE))) {
    const { x, y } = getViewportOffset(stop.item, viewport);
    const cluster = clusters.find(({ box }) => Math.hypot(box.x - x, box.y - y) < MIN_PIN_DISTANCE);
    if (cluster) cluster.coveredStops.push(stop);
    else clusters.push({ stop, coveredStops: [], box: { x, y, width: PIN_DIAMETER, height: PIN_DIAMETER } });
  }
  return clusters;
}

interface MarkerLayoutInput {
  stops: RouteStop[];
  /** This stop is never covered. */
  selectedItemId: string | null;
  /** The path whose legs get a distance label. */
  measuredPath: PinnedItem[];
  viewport: Viewport;
}

/** Selects the pins and labels that fit without overlap. Earlier stops take precedence. */
export function layOutMarkers({
  stops,
  selectedItemId,
  measuredPath,
  viewport,
}: MarkerLayoutInput): MarkerLayout {
  const isSelected = (stop: RouteStop): boolean => stop.item.id === selectedItemId;
  const clusters = clusterStops(partition(stops, isSelected).flat(), viewport);
  const occupiedBoxes = clusters.map(({ box }) => box);

  const pins = clusters.map(({ stop, coveredStops, box }) => ({
    stop,
    coveredStops,
    labelSide:
      LABEL_SIDES.find((side) => reserveBox(occupiedBoxes, getLabelBox(box, stop.item.title, side))) ?? null,
  }));
  const distanceLabels = (windowed(measuredPath, 2) as [PinnedItem, PinnedItem][])
    .map(([from, to]) => ({
      id: to.id,
      position: getLegMidpoint(from, to),
      distanceMeters: getDistanceMeters(from, to),
    }))
    .filter(({ position }) => isInViewport(position, viewport, MOUNTED_AREA_SIZE))
    .filter(({ position }) =>
      reserveBox(occupiedBoxes, { ...getViewportOffset(position, viewport), ...DISTANCE_LABEL_SIZE }),
    );
  return { pins, distanceLabels };
}

import { compact, partition, without } from 'es-toolkit';

import type { Item } from '@/api/types';
import { getDistanceMeters, type Coordinates } from '@/domain/places/coordinates';

import { hasOverlap, isContainedIn, isCrossedByPath, reserveBox, type Box } from './boxes';
import { estimateLabelWidth } from './labelWidth';
import { projectToPoint, unprojectPoint, unwrapLongitude, type Point } from './projection';
import type { PinnedItem, RouteStop } from './routes';
import { getViewportOffset, isInViewport, type Size, type Viewport } from './viewport';

/** The direction in which a label extends from its pin, in order of preference. */
export const LABEL_DIRECTIONS = {
  below: { x: 0, y: 1 },
  above: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
  belowRight: { x: 1, y: 1 },
  belowLeft: { x: -1, y: 1 },
  aboveRight: { x: 1, y: -1 },
  aboveLeft: { x: -1, y: -1 },
} satisfies Record<string, Point>;
type LabelSide = keyof typeof LABEL_DIRECTIONS;
const LABEL_SIDES = Object.keys(LABEL_DIRECTIONS) as LabelSide[];

export interface PinLayout {
  stop: RouteStop;
  /** The stops that have no pin of their own, because this one would cover it. */
  coveredStops: RouteStop[];
  label: string;
  /** Null if the label fits on no side. */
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
  /** Returns the position of the pin that shows or covers `item`, where the lines to `item` end. */
  getPinPosition: (item: PinnedItem) => Coordinates;
}

type Cluster = Pick<PinLayout, 'stop' | 'coveredStops'> & { center: Point };

export const PIN_DIAMETER = 34;
/** The size of a pin with its selection ring, which is also its touch target. Pins that are closer merge. */
export const PIN_HEAD_SIZE = 44;
export const PIN_LABEL_SIZE: Size = { width: 140, height: 20 };
export const PIN_LABEL_GAP = 2;
/** From the centre of a pin to the near edge of its label. */
const PIN_LABEL_DISTANCE = PIN_HEAD_SIZE / 2 + PIN_LABEL_GAP;
/** The minimum gap between a label and any other marker. */
const LABEL_MARGIN = 4;
/** How far a label may reach into the transparent padding above the card. */
const BOTTOM_OVERFLOW = 10;
const OFF_CENTER_LABEL_CLEARANCE = 24;
const DISTANCE_LABEL_SIZE: Size = { width: 64, height: 28 };
/** Markers are mounted within this area only, which leaves room to pan before the next layout. */
const MOUNTED_AREA_SIZE: Size = { width: 1200, height: 1800 };

/** Returns the item's title, or its place name if only that fits a label. */
export function getPinLabel({ title, placeName }: Item): string {
  return (
    compact([title, placeName]).find((text) => estimateLabelWidth(text) <= PIN_LABEL_SIZE.width) ?? title
  );
}

function getLabelBox(pinCenter: Point, label: string, side: LabelSide): Box {
  const direction = LABEL_DIRECTIONS[side];
  const width = Math.min(estimateLabelWidth(label), PIN_LABEL_SIZE.width);
  const { height } = PIN_LABEL_SIZE;
  // A label beside its pin starts at the near edge of the pin, and one above or below at the far edge.
  const offsetX = width / 2 + (direction.y === 0 ? PIN_LABEL_DISTANCE : -PIN_HEAD_SIZE / 2);
  return {
    x: pinCenter.x + direction.x * offsetX,
    y: pinCenter.y + direction.y * (PIN_LABEL_DISTANCE + height / 2),
    width: width + 2 * LABEL_MARGIN,
    height: height + 2 * LABEL_MARGIN,
  };
}

/** Lists the sides on which the label is wholly inside the frame, or wholly outside it if its pin is. */
function listLabelSides(pinCenter: Point, label: string, frameSize: Size): LabelSide[] {
  const frame = {
    x: 0,
    y: BOTTOM_OVERFLOW / 2,
    width: frameSize.width - 2 * LABEL_MARGIN,
    height: frameSize.height + BOTTOM_OVERFLOW,
  };
  const isPinVisible = isContainedIn({ ...pinCenter, width: 0, height: 0 }, frame);
  return LABEL_SIDES.filter((side) => {
    const labelBox = getLabelBox(pinCenter, label, side);
    return isPinVisible ? isContainedIn(labelBox, frame) : !hasOverlap(labelBox, frame);
  });
}

/** Returns whether an off-centre label lies directly above or below another pin, which it would seem to name. */
function isLabelAmbiguous(labelBox: Box, side: LabelSide, otherPinBoxes: Box[]): boolean {
  const centerColumn = {
    ...labelBox,
    width: labelBox.width / 3,
    height: labelBox.height + 2 * OFF_CENTER_LABEL_CLEARANCE,
  };
  return LABEL_DIRECTIONS[side].x !== 0 && otherPinBoxes.some((pinBox) => hasOverlap(pinBox, centerColumn));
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
    const cluster = clusters.find(({ center }) => Math.hypot(center.x - x, center.y - y) < PIN_HEAD_SIZE);
    if (cluster) cluster.coveredStops.push(stop);
    else clusters.push({ stop, coveredStops: [], center: { x, y } });
  }
  return clusters;
}

interface MarkerLayoutInput {
  stops: RouteStop[];
  /** This stop is never covered. */
  selectedItemId: string | null;
  /** The path whose legs get a distance label. A pin's label covers it only if no other side is free. */
  measuredPath: PinnedItem[];
  viewport: Viewport;
  frameSize: Size;
  /** The side of a square in the frame's top right corner that labels must avoid. */
  cornerControlSize?: number;
}

/** Selects the pins and labels that fit without overlap. Earlier stops take precedence. */
export function layOutMarkers({
  stops,
  selectedItemId,
  measuredPath,
  viewport,
  frameSize,
  cornerControlSize = 0,
}: MarkerLayoutInput): MarkerLayout {
  const isSelected = (stop: RouteStop): boolean => stop.item.id === selectedItemId;
  const clusters = clusterStops(partition(stops, isSelected).flat(), viewport).map((cluster) => ({
    ...cluster,
    box: { ...cluster.center, width: PIN_HEAD_SIZE, height: PIN_HEAD_SIZE },
  }));
  const cornerBox = {
    x: (frameSize.width - cornerControlSize) / 2,
    y: (cornerControlSize - frameSize.height) / 2,
    width: cornerControlSize,
    height: cornerControlSize,
  };
  const pinBoxes = clusters.map(({ box }) => box);
  const occupiedBoxes = [cornerBox, ...pinBoxes];

  const pathPoints = measuredPath.map((item) => getViewportOffset(item, viewport));
  const pins = clusters.map(({ stop, coveredStops, box }) => {
    const label = getPinLabel(stop.item);
    const otherPinBoxes = without(pinBoxes, box);
    const sides = partition(
      listLabelSides(box, label, frameSize).filter(
        (side) => !isLabelAmbiguous(getLabelBox(box, label, side), side, otherPinBoxes),
      ),
      (side) => !isCrossedByPath(getLabelBox(box, label, side), pathPoints),
    ).flat();
    const labelSide =
      sides.find((side) => reserveBox(occupiedBoxes, getLabelBox(box, label, side), box)) ?? null;
    return { stop, coveredStops, label, labelSide };
  });

  const coveringItemById = new Map(
    pins.flatMap(({ stop, coveredStops }) => coveredStops.map(({ item }) => [item.id, stop.item])),
  );
  const getPinPosition = (item: PinnedItem): Coordinates => coveringItemById.get(item.id) ?? item;

  const distanceLabels = measuredPath
    .flatMap((to, index) => {
      const from = measuredPath[index - 1];
      if (!from) return [];
      const position = getLegMidpoint(getPinPosition(from), getPinPosition(to));
      return { id: to.id, position, distanceMeters: getDistanceMeters(from, to) };
    })
    .filter(({ position }) => isInViewport(position, viewport, MOUNTED_AREA_SIZE))
    .filter(({ position }) =>
      reserveBox(occupiedBoxes, { ...getViewportOffset(position, viewport), ...DISTANCE_LABEL_SIZE }),
    );
  return { pins, distanceLabels, getPinPosition };
}

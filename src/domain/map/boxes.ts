import { windowed } from 'es-toolkit';

import type { Point } from './projection';
import type { Size } from './viewport';

/** A rectangle around its centre. */
export type Box = Point & Size;

export function hasOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

export function isContainedIn(inner: Box, outer: Box): boolean {
  return (
    Math.abs(inner.x - outer.x) <= (outer.width - inner.width) / 2 &&
    Math.abs(inner.y - outer.y) <= (outer.height - inner.height) / 2
  );
}

/** Adds `box` to `occupiedBoxes` unless it overlaps one other than `ignoredBox`. Returns whether it was added. */
export function reserveBox(occupiedBoxes: Box[], box: Box, ignoredBox?: Box): boolean {
  if (occupiedBoxes.some((occupiedBox) => occupiedBox !== ignoredBox && hasOverlap(occupiedBox, box))) {
    return false;
  }
  occupiedBoxes.push(box);
  return true;
}

export function isCrossedByPath(box: Box, path: Point[]): boolean {
  return windowed(path, 2).some(([from, to]) => {
    if (!from || !to) return false;
    const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
    const bounds = {
      x: from.x + deltaX / 2,
      y: from.y + deltaY / 2,
      width: Math.abs(deltaX),
      height: Math.abs(deltaY),
    };
    // The line passes through the box if the box has corners on both sides of it.
    const crossProduct = deltaX * (box.y - from.y) - deltaY * (box.x - from.x);
    return (
      hasOverlap(box, bounds) &&
      2 * Math.abs(crossProduct) < bounds.width * box.height + bounds.height * box.width
    );
  });
}

import { range, round } from 'es-toolkit';

export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 240;

export type Placement = [x: number, y: number, scale: number, rotationDegrees?: number];
export type Rectangle = [x: number, y: number, width: number, height: number];

/** Returns a value in [0, 1) that looks random and depends only on `index`. */
export function getNoise(index: number): number {
  return ((index * index * 7919 + index * 104729) % 1009) / 1009;
}

export function drawRectangle([x, y, width, height]: Rectangle): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function drawCircle([x, y, radius]: [x: number, y: number, radius: number]): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Draws a horizontal bar with round ends, centred on `x`. */
export function drawPill([x, y, width, height]: Rectangle): string {
  const arc = `a${height / 2} ${height / 2} 0 0 1 0`;
  return `M${x - width / 2} ${y}h${width}${arc} ${height}h${-width}${arc} ${-height}Z`;
}

/** Draws a rectangle with a semicircular top. */
export function drawArch([x, y, width, height]: Rectangle): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}Z`;
}

/** Fills the canvas below a smooth curve through `yValues`, which are spaced evenly across its width. */
export function drawRidge(yValues: number[]): string {
  const stepX = SCENE_WIDTH / (yValues.length - 1);
  const curves = yValues.slice(1).map((y, index) => {
    const x = stepX * (index + 1);
    return `S${round(x - stepX * 0.42, 1)} ${y} ${round(x, 1)} ${y}`;
  });
  return `M0 ${yValues[0]}${curves.join('')}V${SCENE_HEIGHT}H0Z`;
}

/** Draws the sun's reflection on water that starts at `y`. */
export function drawReflection(x: number, y: number): string[] {
  return [52, 34, 44, 22, 28, 10].map((width, index) =>
    drawPill([x + (index % 2 === 0 ? -3 : 5), y + 3 + index * 6, width, 1.8]),
  );
}

/** Copies `motif` to each placement. `motif` may use only absolute commands that take coordinate pairs. */
export function drawMotifs(motif: string, placements: Placement[]): string[] {
  return placements.map(([originX, originY, scale, rotationDegrees = 0]) => {
    const cosine = scale * Math.cos((rotationDegrees * Math.PI) / 180);
    const sine = scale * Math.sin((rotationDegrees * Math.PI) / 180);
    return motif.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_pair, xText: string, yText: string) => {
      const [x, y] = [Number(xText), Number(yText)];
      return `${round(originX + x * cosine - y * sine, 1)} ${round(originY + x * sine + y * cosine, 1)}`;
    });
  });
}

/** Returns `count` placements from `start` to `end`, with irregular spacing and size. */
export function scatterPlacements(start: Placement, end: Placement, count: number): Placement[] {
  return range(count).map((index) => {
    const fraction = (index + getNoise(index + count) * 0.5) / (count - 1);
    const interpolate = (axis: 0 | 1 | 2): number => start[axis] + (end[axis] - start[axis]) * fraction;
    return [interpolate(0), interpolate(1), interpolate(2) * (0.75 + getNoise(index + start[1]) * 0.5)];
  });
}

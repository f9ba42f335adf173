import { range } from 'es-toolkit';

import { CLOUD } from '../motifs';
import {
  drawMotifs,
  drawPill,
  drawRectangle,
  drawReflection,
  drawRidge,
  getNoise,
  type Rectangle,
} from '../paths';
import type { Scene } from '../types';

const WATER_Y = 178;

function createTower([x, width, height]: [x: number, width: number, height: number]): Rectangle {
  return [x, WATER_Y - height, width, height];
}

function drawLitWindows([x, y, width, height]: Rectangle): string[] {
  return range(y + 5, y + height - 5, 6).flatMap((windowY) =>
    range(x + 3, x + width - 3, 5)
      .filter((windowX) => getNoise(windowX * 3 + windowY * 7) > 0.52)
      .map((windowX) => drawRectangle([windowX, windowY, 2.2, 2.8])),
  );
}

const FAR_TOWERS = range(24).map((index) =>
  createTower([index * 17, 15, 26 + Math.round(getNoise(index + 5) * 40)]),
);
const NEAR_TOWERS = [
  createTower([4, 23, 30]),
  createTower([42, 18, 44]),
  createTower([64, 28, 26]),
  createTower([108, 23, 38]),
  createTower([150, 28, 22]),
  createTower([192, 23, 52]),
  createTower([238, 28, 82]),
  createTower([270, 18, 38]),
  createTower([306, 23, 62]),
  createTower([334, 28, 34]),
  createTower([374, 23, 48]),
];

export const skyline: Scene = {
  sun: { x: 160, y: 104, radius: 27 },
  layers: [
    {
      paths: drawMotifs(CLOUD, [
        [66, 84, 0.85],
        [338, 74, 0.7],
      ]),
      fill: 'highlight',
      opacity: 0.35,
    },
    { paths: FAR_TOWERS.map(drawRectangle), fill: ['far', 'shade'] },
    {
      paths: [
        'M22 178V124H28V118H40V124H46V178Z',
        'M82 178V112L104 100V178Z',
        'M126 178V134H148V178ZM172 178V138H194V178Z',
        'M210 178V104L221 86L232 104V178Z',
        'M278 178C272 130 280 100 291 88C302 100 310 130 304 178Z',
        'M346 178V108H356V96H357.5V108H368V178Z',
      ],
      fill: ['middle', 'far'],
    },
    {
      paths: [
        ...NEAR_TOWERS.map(drawRectangle),
        'M242 97V84H246V75H250L252 48L254 75H258V84H262V97Z',
        'M306 117L329 104V117ZM197 127V121H210V127Z',
        drawRectangle([0, 168, 400, 11]),
      ],
      fill: ['near', 'front'],
    },
    { paths: NEAR_TOWERS.flatMap(drawLitWindows), fill: 'window', opacity: 0.9 },
    { paths: [drawRidge([WATER_Y, WATER_Y])], fill: ['middle', 'front'] },
    {
      paths: NEAR_TOWERS.map(([x, , width, height]) => drawRectangle([x, WATER_Y, width, height * 0.55])),
      fill: 'front',
      opacity: 0.25,
    },
    {
      paths: [
        ...drawReflection(160, WATER_Y),
        drawPill([252, 185, 18, 1.4]),
        drawPill([250, 193, 10, 1.4]),
        drawPill([318, 188, 16, 1.4]),
        drawPill([384, 184, 12, 1.4]),
      ],
      fill: 'window',
      opacity: 0.5,
    },
  ],
};

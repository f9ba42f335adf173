import { range } from 'es-toolkit';

import { BIRD, CLOUD, CYPRESS } from '../motifs';
import {
  drawArch,
  drawCircle,
  drawMotifs,
  drawRectangle,
  drawRidge,
  scatterPlacements,
  type Placement,
} from '../paths';
import type { PaletteColorName, Scene, SceneLayer } from '../types';

const WALL = 'M-15 -26L15 -26L15 22L-15 22Z';
const SIDE_WALL = 'M8 -26L15 -26L15 22L8 22Z';
const ROOF = 'M-17 -25L-10 -35L10 -35L17 -25ZM4 -39L8 -39L8 -34L4 -34Z';
const WINDOWS = drawMotifs('M0 0L3.5 0L3.5 6L0 6Z', [
  [-10, -21, 1],
  [-1, -21, 1],
  [-10, -10, 1],
  [-1, -10, 1],
]).join('');

function createHouseLayers(placements: Placement[], wallColor: PaletteColorName): SceneLayer[] {
  return [
    { paths: drawMotifs(WALL, placements), fill: wallColor },
    { paths: drawMotifs(SIDE_WALL, placements), fill: 'near', opacity: 0.22 },
    { paths: drawMotifs(ROOF, placements), fill: 'accent' },
    { paths: drawMotifs(WINDOWS, placements), fill: 'near' },
  ];
}

export const oldTown: Scene = {
  sun: { x: 146, y: 100, radius: 25 },
  layers: [
    {
      paths: drawMotifs(CLOUD, [
        [56, 92, 0.75],
        [350, 76, 0.7],
      ]),
      fill: 'highlight',
      opacity: 0.4,
    },
    { paths: [drawRidge([140, 128, 140, 126, 112])], fill: ['far', 'horizon'] },
    {
      paths: [
        drawRidge([170, 164, 150, 140]),
        ...drawMotifs(WALL + ROOF, scatterPlacements([4, 168, 0.55], [396, 140, 0.7], 20)),
      ],
      fill: 'middle',
    },
    {
      paths: [
        drawRectangle([214, 84, 18, 90]),
        drawRectangle([256, 104, 44, 60]),
        drawRectangle([274, 66, 8, 12]),
      ],
      fill: 'highlight',
    },
    { paths: [drawRectangle([227, 84, 5, 90]), drawRectangle([290, 104, 10, 60])], fill: 'shade' },
    {
      paths: [
        'M212 85L223 56L234 85Z',
        'M254 105C254 86 266 78 274 75H282C290 78 302 86 302 105Z',
        'M272 67L278 56L284 67Z',
      ],
      fill: 'accent',
    },
    {
      paths: ['M280 75H282C290 78 302 86 302 105H290Q290 86 280 75Z', 'M223 56L234 85H227Z'],
      fill: 'front',
      opacity: 0.2,
    },
    {
      paths: [
        drawArch([218, 90, 6, 11]),
        drawCircle([221, 110, 3.2]),
        ...[261, 271, 281].map((x) => drawArch([x, 110, 5, 11])),
      ],
      fill: 'near',
    },
    ...createHouseLayers(
      [
        [194, 160, 0.85],
        [246, 156, 0.8],
        [318, 148, 0.9],
        [376, 150, 0.85],
      ],
      'accentLight',
    ),
    {
      paths: drawMotifs(CYPRESS, [
        [344, 160, 0.52],
        [353, 160, 0.4],
        [108, 190, 0.4],
        [99, 190, 0.3],
      ]),
      fill: 'near',
    },
    ...createHouseLayers(
      [
        [282, 172, 1],
        [344, 180, 0.95],
        [398, 180, 1],
      ],
      'highlight',
    ),
    ...createHouseLayers(
      [
        [250, 190, 0.95],
        [312, 192, 0.9],
        [372, 194, 0.85],
      ],
      'far',
    ),
    ...createHouseLayers(
      [
        [132, 178, 0.75],
        [162, 180, 0.9],
        [216, 184, 0.95],
        [188, 194, 0.8],
      ],
      'middle',
    ),
    { paths: [drawRectangle([0, 184, 150, 56])], fill: 'middle' },
    { paths: ['M0 182Q200 184 400 196V240H0Z'], fill: ['near', 'front'] },
    {
      paths: range(7).map((index) => drawArch([8 + index * 58, 198 + index * 1.5, 42, 44])),
      fill: 'front',
      opacity: 0.7,
    },
    {
      paths: drawMotifs(BIRD, [
        [186, 72, 0.55],
        [174, 62, 0.4],
      ]),
      fill: 'near',
    },
  ],
};

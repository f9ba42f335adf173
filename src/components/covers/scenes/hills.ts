import { CLOUD, CYPRESS } from '../motifs';
import { drawMotifs, drawRidge, type Placement } from '../paths';
import type { Scene } from '../types';

const BALLOON = 'M-4 0C-9 -8 -17 -14 -17 -25C-17 -47 17 -47 17 -25C17 -14 9 -8 4 0Z';
const BALLOON_STRIPE = 'M-1.5 0C-8 -16 -10 -38 0 -41.5C10 -38 8 -16 1.5 0Z';
const BASKET = 'M-4 0L-3.2 0L-2 4L2 4L3.2 0L4 0L2.5 9L-2.5 9Z';
const BALLOONS: Placement[] = [
  [266, 108, 0.8],
  [130, 106, 0.42],
];
const FORKED_ROAD =
  'M232 240C262 224 258 212 236 204C216 197 200 193 204 186L208 186C208 193 240 196 266 206C284 197 306 192 304 176L308 176C316 194 290 202 286 214C284 224 290 232 286 240Z';

export const hills: Scene = {
  sun: { x: 192, y: 108, radius: 27 },
  layers: [
    {
      paths: drawMotifs(CLOUD, [
        [52, 96, 0.8],
        [346, 82, 0.65],
      ]),
      fill: 'highlight',
      opacity: 0.35,
    },
    { paths: [drawRidge([142, 130, 142, 120, 136, 144, 126])], fill: ['far', 'shade'] },
    { paths: [drawRidge([140, 160, 148, 164, 146, 156])], fill: ['middle', 'far'] },
    { paths: drawMotifs(BALLOON, BALLOONS), fill: 'accent' },
    { paths: drawMotifs(BALLOON_STRIPE, BALLOONS), fill: 'window' },
    { paths: drawMotifs(BASKET, BALLOONS), fill: 'front' },
    { paths: [drawRidge([186, 170, 186, 176, 166])], fill: 'near' },
    { paths: [FORKED_ROAD], fill: ['middle', 'far'] },
    {
      paths: [
        'M0 196C70 186 150 208 222 240H0Z',
        'M300 240C330 216 366 202 400 200V240Z',
        ...drawMotifs(CYPRESS, [
          [322, 190, 0.3],
          [334, 194, 0.42],
          [348, 192, 0.32],
          [176, 194, 0.22],
          [186, 197, 0.28],
        ]),
      ],
      fill: 'front',
    },
  ],
};

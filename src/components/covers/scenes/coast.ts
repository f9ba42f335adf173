import { BIRD, CLOUD, CYPRESS, HULL, SAILS } from '../motifs';
import {
  drawArch,
  drawMotifs,
  drawPill,
  drawRectangle,
  drawReflection,
  drawRidge,
  type Placement,
} from '../paths';
import type { Scene } from '../types';

const BOATS: Placement[] = [
  [108, 160, 0.75],
  [52, 147, 0.36],
];

export const coast: Scene = {
  sun: { x: 168, y: 108, radius: 25 },
  layers: [
    {
      paths: drawMotifs(CLOUD, [
        [66, 96, 0.9],
        [346, 72, 0.7],
      ]),
      fill: 'highlight',
      opacity: 0.45,
    },
    {
      paths: ['M192 141C214 134 226 122 252 122S330 100 400 98V141Z', 'M0 141V128Q20 126 44 141Z'],
      fill: 'far',
    },
    { paths: [drawRidge([140, 140])], fill: ['water', 'near'] },
    { paths: drawReflection(168, 140), fill: 'sun', opacity: 0.75 },
    { paths: ['M274 72L180 56V84Z'], fill: 'sun', opacity: 0.14 },
    {
      paths: ['M218 184L230 166L234 150L244 142L248 128C290 118 350 120 400 112V200Z'],
      fill: ['middle', 'near'],
    },
    {
      paths: [
        'M248 128C290 118 350 120 400 112V200L330 194L338 162L324 140L312 166L304 192L280 190L288 160L276 138L264 158L256 188L244 186L252 154L258 136Z',
        'M196 184L202 171L209 169L215 184Z',
      ],
      fill: ['near', 'front'],
    },
    { paths: ['M265 126L269 79H281L285 126Z', drawRectangle([292, 110, 28, 14])], fill: 'highlight' },
    {
      paths: [
        'M268.2 88H281.8L282.6 97H267.4ZM266.6 107H283.4L284.2 116H265.8Z',
        'M267 68L275 58L283 68Z',
        'M289 111L295 102H317L323 111Z',
      ],
      fill: 'accent',
    },
    { paths: [drawRectangle([270, 68, 10, 9])], fill: 'window' },
    {
      paths: [
        drawRectangle([266, 76, 18, 3]),
        drawArch([297, 114, 4, 6]),
        drawArch([309, 114, 5, 10]),
        ...drawMotifs(CYPRESS, [
          [334, 122, 0.3],
          [343, 121, 0.22],
        ]),
        ...drawMotifs(HULL, BOATS),
      ],
      fill: 'front',
    },
    { paths: [...drawMotifs(SAILS, BOATS), drawPill([214, 183, 46, 2])], fill: 'highlight' },
    { paths: [drawRidge([184, 178, 188, 181, 188, 182, 190, 184])], fill: ['middle', 'near'] },
    { paths: [drawRidge([196, 203, 195, 206, 198, 207, 199])], fill: ['near', 'front'] },
    { paths: [drawRidge([222, 214, 224, 216, 226, 218])], fill: 'front' },
    {
      paths: drawMotifs(BIRD, [
        [222, 96, 0.55],
        [236, 104, 0.4],
      ]),
      fill: 'near',
    },
  ],
};

import { BIRD, CLOUD, PALM } from '../motifs';
import { drawArch, drawMotifs, drawRectangle, drawReflection, drawRidge } from '../paths';
import type { Scene } from '../types';

export const island: Scene = {
  sun: { x: 156, y: 112, radius: 27 },
  layers: [
    {
      paths: drawMotifs(CLOUD, [
        [70, 84, 0.8],
        [356, 116, 0.75],
      ]),
      fill: 'highlight',
      opacity: 0.45,
    },
    {
      paths: [
        'M0 147V134C24 128 40 112 52 102L64 104C80 124 104 140 136 147Z',
        'M330 147Q352 130 368 136T400 130V147Z',
      ],
      fill: 'far',
    },
    { paths: ['M0 147V126C20 122 30 140 48 138S76 144 88 147Z'], fill: 'middle' },
    { paths: [drawRidge([146, 146])], fill: ['water', 'near'] },
    { paths: drawReflection(156, 146), fill: 'sun', opacity: 0.75 },
    { paths: ['M186 178C200 162 366 160 384 178C366 192 206 192 186 178Z'], fill: 'water', opacity: 0.8 },
    {
      paths: ['M204 176C236 156 326 154 366 176C330 183 244 184 204 176Z'],
      fill: ['highlight', 'accentLight'],
    },
    { paths: [drawRectangle([308, 152, 26, 17])], fill: 'accent' },
    { paths: [drawArch([317, 157, 8, 12])], fill: 'window' },
    {
      paths: ['M300 155Q314 146 321 134Q328 146 342 155Z', ...drawMotifs(PALM, [[252, 169, 0.6, -12]])],
      fill: 'near',
    },
    {
      paths: [
        ...drawMotifs(PALM, [
          [268, 170, 0.98, 4],
          [282, 170, 0.74, 36],
        ]),
        'M248 172C248 163 258 161 263 165C268 157 280 159 282 165C290 161 297 166 296 172Z',
      ],
      fill: 'front',
    },
    { paths: [drawRidge([190, 184, 196, 192, 202, 196])], fill: ['middle', 'near'], opacity: 0.8 },
    { paths: [drawRidge([204, 212, 204, 216, 210, 218, 212])], fill: ['near', 'front'] },
    {
      paths: drawMotifs(BIRD, [
        [122, 72, 0.55],
        [138, 64, 0.4],
      ]),
      fill: 'near',
    },
  ],
};

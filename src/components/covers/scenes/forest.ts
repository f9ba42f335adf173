import { BIRD, PINE } from '../motifs';
import { drawMotifs, drawReflection, drawRidge, scatterPlacements } from '../paths';
import type { Scene } from '../types';

export const forest: Scene = {
  sun: { x: 196, y: 98, radius: 26 },
  layers: [
    { paths: [drawRidge([112, 98, 124, 116, 100, 114])], fill: ['far', 'horizon'] },
    {
      paths: [
        drawRidge([145, 145]),
        ...drawMotifs(PINE, scatterPlacements([0, 149, 0.24], [400, 149, 0.24], 44)),
      ],
      fill: 'middle',
      opacity: 0.6,
    },
    { paths: [drawRidge([154, 154])], fill: ['water', 'near'] },
    { paths: drawReflection(196, 154), fill: 'sun', opacity: 0.7 },
    {
      paths: [
        'M0 146Q100 148 158 164Q80 170 0 168Z',
        'M244 163Q320 148 400 146V170Q310 170 244 163Z',
        ...drawMotifs(PINE, [
          ...scatterPlacements([0, 152, 0.6], [134, 161, 0.26], 11),
          ...scatterPlacements([264, 161, 0.28], [400, 152, 0.62], 10),
        ]),
      ],
      fill: ['middle', 'near'],
    },
    {
      paths: [
        'M196 210Q284 164 400 164V240H196Z',
        ...drawMotifs(PINE, [
          [312, 186, 0.8],
          [338, 184, 1.05],
          [52, 196, 0.85],
        ]),
      ],
      fill: ['near', 'front'],
    },
    { paths: ['M252 192L268 167H286L302 190Z'], fill: 'accent' },
    { paths: ['M252 192L268 167L282 192Z'], fill: 'accentLight' },
    { paths: ['M262 192L268 175L273 192Z'], fill: 'window' },
    {
      paths: [
        drawRidge([188, 198, 204, 196, 194]),
        ...drawMotifs(PINE, [
          [18, 196, 1.25],
          [372, 202, 1.4],
          [402, 200, 1],
        ]),
      ],
      fill: 'front',
    },
    {
      paths: drawMotifs(BIRD, [
        [246, 74, 0.55],
        [260, 82, 0.4],
        [142, 70, 0.4],
      ]),
      fill: 'near',
    },
  ],
};

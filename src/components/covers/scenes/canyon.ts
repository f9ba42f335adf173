import { BIRD, CLOUD } from '../motifs';
import { drawMotifs, drawRidge } from '../paths';
import type { Scene } from '../types';

const SHRUB = 'M-4 2L-18 -10L-6 -5L-12 -22L-2 -8L0 -28L3 -8L13 -21L7 -5L19 -10L5 2Z';

export const canyon: Scene = {
  sun: { x: 180, y: 112, radius: 28 },
  layers: [
    {
      paths: drawMotifs(CLOUD, [
        [84, 76, 0.75],
        [352, 78, 0.6],
      ]),
      fill: 'highlight',
      opacity: 0.35,
    },
    {
      paths: [
        'M0 128H30L34 140L52 150H140L154 142L156 132H182L185 142L204 150H330L344 138L347 120H400V240H0Z',
      ],
      fill: ['far', 'horizon'],
    },
    {
      paths: ['M26 168L66 140L70 106L78 102H102L106 108L108 132H112L113 112H118L121 142L160 168Z'],
      fill: ['middle', 'far'],
    },
    { paths: [drawRidge([164, 166, 162])], fill: ['far', 'near'] },
    {
      paths: ['M186 180L232 142L235 94H241L244 128H249L252 84L260 78H296L304 86L310 138L372 180Z'],
      fill: ['accent', 'middle'],
    },
    {
      paths: [
        'M284 78H296L304 86L310 138L372 180H306L288 140L290 110Z',
        'M264 90H266L268 138H263Z',
        'M232 142L310 138L316 142L227 146Z',
      ],
      fill: 'front',
      opacity: 0.28,
    },
    { paths: [drawRidge([180, 184, 178, 180, 174])], fill: ['near', 'front'] },
    {
      paths: ['M196 178H200C214 194 270 204 300 240H232C236 208 200 196 196 178Z'],
      fill: ['accentLight', 'near'],
      opacity: 0.7,
    },
    {
      paths: [
        'M0 204Q110 200 200 240H0Z',
        'M310 240Q340 204 400 198V240Z',
        ...drawMotifs(SHRUB, [
          [362, 208, 1.2],
          [316, 198, 0.6],
          [150, 190, 0.45],
        ]),
      ],
      fill: 'front',
    },
    { paths: drawMotifs(BIRD, [[212, 66, 0.7]]), fill: 'near' },
  ],
};

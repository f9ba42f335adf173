import { CLOUD, PINE } from '../motifs';
import { drawMotifs, drawRectangle, drawRidge, scatterPlacements } from '../paths';
import type { Scene } from '../types';

export const alpine: Scene = {
  sun: { x: 160, y: 88, radius: 22 },
  layers: [
    {
      paths: drawMotifs(CLOUD, [
        [48, 80, 0.7],
        [330, 70, 0.75],
      ]),
      fill: 'highlight',
      opacity: 0.4,
    },
    {
      paths: ['M0 124L26 104L58 126L130 128L164 110L200 130L290 104L340 118L378 94L400 110V240H0Z'],
      fill: ['far', 'horizon'],
    },
    {
      paths: [
        'M0 164L48 128L62 124L96 88L122 114L132 118L156 142L196 102L208 96L236 54L258 84L268 90L296 126L328 96L356 126L400 156V240H0Z',
      ],
      fill: ['middle', 'far'],
    },
    {
      paths: [
        'M96 88L122 114L110 112L104 122L94 112L82 120L82 111L70 116Z',
        'M236 54L258 84L268 90L278 103L262 99L256 112L244 100L232 114L224 100L210 110L210 102L196 102L208 96Z',
        'M328 96L347 116L336 114L330 122L322 113L309 114Z',
      ],
      fill: 'highlight',
    },
    {
      paths: [
        'M96 88L122 114L132 118L156 142L180 190H120L104 146L110 132L98 112L101 102Z',
        'M236 54L258 84L268 90L296 126L330 190H262L244 146L252 128L238 102L243 84Z',
        'M328 96L356 126L400 156V190H358L336 140L339 128L329 114Z',
      ],
      fill: 'near',
      opacity: 0.35,
    },
    {
      paths: [
        drawRidge([166, 176, 184, 174, 170]),
        ...drawMotifs(PINE, [
          ...scatterPlacements([0, 170, 0.24], [190, 186, 0.14], 20),
          ...scatterPlacements([300, 176, 0.2], [400, 172, 0.28], 10),
        ]),
      ],
      fill: 'near',
    },
    { paths: ['M254 188V173L268 163L282 173V188Z'], fill: 'accent' },
    { paths: ['M249 174L268 159L287 174L285 177L268 164L251 177Z'], fill: 'highlight' },
    { paths: [drawRectangle([260, 175, 5, 6]), drawRectangle([271, 175, 5, 6])], fill: 'window' },
    {
      paths: [
        drawRidge([196, 204, 214, 200]),
        ...drawMotifs(PINE, [
          [322, 212, 0.46],
          [348, 208, 0.7],
          [378, 206, 0.88],
          [402, 204, 0.6],
        ]),
      ],
      fill: 'front',
    },
  ],
};

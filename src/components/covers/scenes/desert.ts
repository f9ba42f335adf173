import { PALM } from '../motifs';
import { drawArch, drawMotifs, drawRidge } from '../paths';
import type { Scene } from '../types';

const CAMEL =
  'M-11 1L-10 -17C-17 -18 -20 -23 -21 -30L-27 -30Q-28 -34 -22 -35L-18 -36C-16 -30 -15 -26 -11 -27C-7 -29 -5 -38 1 -38C7 -38 9 -30 14 -27Q17 -23 15 -16L18 -9L18 1L16 1L15 -8L12 -14L11 -8L8 1L6 1L8 -9L7 -17L-4 -16L-2 1L-4 1L-7 -13L-9 1Z';

export const desert: Scene = {
  sun: { x: 232, y: 112, radius: 34 },
  layers: [
    {
      paths: [
        drawRidge([142, 138, 146, 138, 126]),
        'M66 144V122H70V125H74V122H78V128H88C84 112 100 110 101 104C102 110 118 112 114 128H122V100H124V94L127 88L130 94V100H132V130H146V146Z',
        ...drawMotifs(PALM, [
          [52, 142, 0.3, 8],
          [158, 146, 0.26, 22],
        ]),
      ],
      fill: 'far',
    },
    { paths: [drawArch([97, 129, 8, 12]), drawArch([125.5, 104, 3, 7])], fill: 'window', opacity: 0.8 },
    {
      paths: ['M0 150C30 146 50 138 72 140C130 146 160 164 220 160S350 132 400 142V240H0Z'],
      fill: ['accentLight', 'middle'],
    },
    { paths: ['M0 150C30 146 50 138 72 140C56 150 96 160 70 186H0Z'], fill: 'middle', opacity: 0.6 },
    { paths: ['M0 190C100 186 160 156 230 153S340 164 400 176V240H0Z'], fill: ['middle', 'near'] },
    {
      paths: ['M230 152.6C300 149.6 340 163.6 400 175.6V230H290C330 196 222 180 230 153Z'],
      fill: ['far', 'middle'],
    },
    {
      paths: drawMotifs(CAMEL, [
        [208, 155, 0.74, -6],
        [250, 153, 0.68],
        [289, 155, 0.6, 6],
      ]),
      fill: 'front',
    },
    { paths: ['M0 180C60 172 110 196 190 206S340 196 400 204V240H0Z'], fill: ['near', 'front'] },
    { paths: [drawRidge([208, 216, 230, 216])], fill: 'front' },
  ],
};

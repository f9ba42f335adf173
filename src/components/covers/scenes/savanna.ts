import { BIRD } from '../motifs';
import { drawMotifs, drawPill, drawRidge } from '../paths';
import type { Scene } from '../types';

const ACACIA = [
  'M-5 4Q0 -24 -6 -38L-36 -66L-32 -67L-4 -45L-6 -72L-2 -72L2 -42L30 -66L34 -65L5 -34Q3 -16 7 4Z',
  'M-62 -62C-62 -70 -50 -73 -42 -73C-38 -84 -18 -86 -8 -84C4 -92 28 -86 34 -78C48 -79 62 -72 62 -64C40 -60 20 -66 0 -67C-20 -62 -40 -60 -62 -62Z',
].join('');
const GIRAFFE =
  'M-13 1L-12 -14L-13 -24Q-12 -30 -4 -32L4 -36L15 -60L14 -66L17 -62L25 -58L24 -55L18 -56L10 -30L9 -20L11 1L9 1L6 -18L4 1L2 1L3 -21L-6 -21L-7 -12L-5 1L-7 1L-10 -13L-11 1Z';

export const savanna: Scene = {
  sun: { x: 214, y: 118, radius: 36 },
  layers: [
    {
      paths: ['M0 146C34 136 58 114 78 100Q98 94 118 101C146 126 190 148 260 152L400 146V240H0Z'],
      fill: ['far', 'horizon'],
    },
    {
      paths: ['M78 100Q98 94 118 101L128 110L114 107L110 114L100 107L90 115L86 107L68 108Z'],
      fill: 'highlight',
    },
    {
      paths: [drawPill([52, 124, 60, 5]), drawPill([142, 130, 44, 4]), drawPill([360, 120, 54, 5])],
      fill: 'highlight',
      opacity: 0.4,
    },
    {
      paths: [
        drawRidge([160, 156, 164, 156]),
        ...drawMotifs(ACACIA, [
          [50, 159, 0.24],
          [112, 157, 0.16],
          [372, 158, 0.26],
        ]),
      ],
      fill: ['middle', 'far'],
    },
    { paths: [drawRidge([182, 176, 174, 180])], fill: ['near', 'front'] },
    {
      paths: [
        ...drawMotifs(ACACIA, [[292, 180, 1.08]]),
        ...drawMotifs(GIRAFFE, [
          [204, 177, 0.9],
          [168, 177, 0.55],
        ]),
        drawRidge([204, 200, 214, 204]),
      ],
      fill: 'front',
    },
    {
      paths: drawMotifs(BIRD, [
        [152, 74, 0.55],
        [166, 66, 0.4],
        [140, 64, 0.35],
      ]),
      fill: 'near',
    },
  ],
};

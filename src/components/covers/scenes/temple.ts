import { BIRD } from '../motifs';
import { drawMotifs, drawPill, drawRidge, type Placement } from '../paths';
import type { Scene } from '../types';

const ROOF = 'M-37 -8Q-20 -5 -11 -13L11 -13Q20 -5 37 -8Q32 0 22 0L-22 0Q-32 0 -37 -8Z';
const STOREY = 'M-16 -1L16 -1L16 14L-16 14Z';
const WINDOWS = 'M-11 2L-6 2L-6 7L-11 7ZM-3 2L3 2L3 7L-3 7ZM6 2L11 2L11 7L6 7Z';
const SPIRE =
  'M-10 0L-1.5 -6L-1 -10L-3 -11L-1 -12L-2.6 -15L-0.8 -16L-2 -19L-0.6 -20L0 -30L0.6 -20L2 -19L0.8 -16L2.6 -15L1 -12L3 -11L1 -10L1.5 -6L10 0Z';
const HALL_ROOF =
  'M-52 -7Q-32 -6 -24 -22L-27 -28L-20 -25L20 -25L27 -28L24 -22Q32 -6 52 -7Q46 1 34 1L-34 1Q-46 1 -52 -7Z';
const HALL_WALL = 'M-31 0L31 0L31 30L-31 30Z';
const BLOSSOM =
  'M-24 8C-36 6 -35 -9 -24 -10C-26 -21 -13 -26 -7 -20C-3 -31 14 -29 15 -18C26 -21 32 -10 26 -4C35 1 30 10 22 8Z';
const STOREYS: Placement[] = [
  [274, 170, 1.14],
  [274, 147, 1.05],
  [274, 126, 0.96],
  [274, 107, 0.87],
  [274, 89, 0.78],
];
const HALLS: Placement[] = [[356, 172, 0.85]];

export const temple: Scene = {
  sun: { x: 192, y: 94, radius: 25 },
  layers: [
    {
      paths: ['M0 168C62 152 100 118 124 88L133 90L139 87L148 89C174 122 216 154 290 170V240H0Z'],
      fill: ['far', 'shade'],
    },
    {
      paths: [
        'M124 88L133 90L139 87L148 89Q157 101 168 111L156 108L154 117L144 108L137 119L130 108L119 116L118 108L103 112Q115 100 124 88Z',
      ],
      fill: 'highlight',
    },
    {
      paths: [
        drawPill([66, 122, 70, 6]),
        drawPill([92, 131, 48, 5]),
        drawPill([206, 126, 46, 5]),
        drawPill([350, 104, 56, 6]),
        drawPill([370, 113, 44, 5]),
      ],
      fill: 'highlight',
      opacity: 0.45,
    },
    { paths: [drawRidge([146, 160, 152, 164, 148, 134])], fill: ['middle', 'far'] },
    { paths: [drawRidge([180, 170, 182, 176, 166])], fill: 'near' },
    {
      paths: drawMotifs(BLOSSOM, [
        [316, 172, 0.85],
        [232, 180, 0.75],
        [398, 164, 0.8],
      ]),
      fill: ['accentLight', 'middle'],
    },
    {
      paths: [...drawMotifs(STOREY, [...STOREYS, [274, 184, 1.14]]), ...drawMotifs(HALL_WALL, HALLS)],
      fill: 'accent',
    },
    { paths: drawMotifs(WINDOWS, [...STOREYS, [356, 174, 1.5]]), fill: 'window' },
    {
      paths: [
        ...drawMotifs(ROOF, STOREYS),
        ...drawMotifs(SPIRE, [[274, 79.5, 0.9]]),
        ...drawMotifs(HALL_ROOF, HALLS),
      ],
      fill: 'front',
    },
    {
      paths: drawMotifs(BLOSSOM, [
        [308, 195, 0.7],
        [246, 198, 0.62],
        [208, 198, 0.5],
        [390, 194, 0.66],
      ]),
      fill: ['accentLight', 'accent'],
    },
    { paths: [drawRidge([196, 206, 200, 197, 194])], fill: 'front' },
    {
      paths: drawMotifs(BIRD, [
        [216, 66, 0.55],
        [230, 74, 0.4],
      ]),
      fill: 'near',
    },
  ],
};

import { drawMotifs } from './paths';

// Shapes that several scenes share. The origin of each is the centre of its base.

export const PINE =
  'M-3 6L-3 -10L-26 -8L-11 -30L-21 -29L-8 -51L-15 -50L-5 -72L-9 -72L0 -100L9 -72L5 -72L15 -50L8 -51L21 -29L11 -30L26 -8L3 -10L3 6Z';

export const CYPRESS = 'M-6 4C-17 -22 -9 -68 0 -100C9 -68 17 -22 6 4Z';

export const CLOUD =
  'M-46 0C-46 -6 -38 -9 -30 -7C-28 -16 -16 -19 -9 -14C-3 -26 17 -24 19 -11C26 -14 33 -11 35 -6C42 -7 48 -4 48 0Z';

export const BIRD = 'M-10 -3Q-4 -7 0 -1Q4 -8 10 -5Q4 -4 0 2Q-4 -4 -10 -3Z';

export const SAILS = 'M1 -5L1 -38Q14 -24 17 -5ZM-14 -5Q-9 -20 -1 -32L-1 -5Z';

export const HULL = 'M-17 -3L20 -3Q17 3 12 3L-10 3Q-15 2 -17 -3Z';

const PALM_TRUNK = 'M-4 2Q-2 -52 -22 -90L-19 -92Q4 -54 4 2Z';
const RIGHT_FROND = 'M0 0C12 -17 36 -15 48 6L39 0L38 3L31 -3L29 1L22 -4L19 0L14 -3Z';
const LEFT_FROND = 'M0 0L-14 -3L-19 0L-22 -4L-29 1L-31 -3L-38 3L-39 0L-48 6C-36 -15 -12 -17 0 0Z';

export const PALM = [
  PALM_TRUNK,
  ...drawMotifs(RIGHT_FROND, [
    [-21, -90, 0.75, -52],
    [-21, -90, 0.95, -10],
    [-21, -91, 0.85, 34],
  ]),
  ...drawMotifs(LEFT_FROND, [
    [-20, -90, 0.75, 44],
    [-20, -90, 0.95, 0],
    [-20, -91, 0.8, -46],
  ]),
].join('');

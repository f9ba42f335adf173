export const lightIllustrationColors = {
  sky: '#E6EEFF',
  farHill: '#CFDEFC',
  nearHill: '#B2CAF9',
  paper: '#FFFFFF',
  line: '#D5DDEB',
  blue: '#2563EB',
  blueSoft: '#7FAAF7',
  navy: '#1E3A8A',
  amber: '#F59E0B',
  amberSoft: '#FCD37F',
  green: '#0E9F6E',
};

export type IllustrationColors = typeof lightIllustrationColors;

export const darkIllustrationColors: IllustrationColors = {
  ...lightIllustrationColors,
  sky: '#17284D',
  farHill: '#1D3563',
  nearHill: '#25447F',
  paper: '#E2E9F5',
  line: '#B4C1D8',
  blue: '#3B7BF6',
  navy: '#2A52BE',
};

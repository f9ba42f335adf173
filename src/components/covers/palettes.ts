export interface Palette {
  skyTop: string;
  skyMiddle: string;
  horizon: string;
  sun: string;
  /** `far`, `middle`, `near` and `front` darken towards the viewer. */
  far: string;
  middle: string;
  near: string;
  front: string;
  /** Lit and shaded sides of snow, sand and walls. */
  highlight: string;
  shade: string;
  accent: string;
  accentLight: string;
  water: string;
  window: string;
}

const DAY_PALETTES = {
  ocean: {
    skyTop: '#1D4ED8',
    skyMiddle: '#5B9CF8',
    horizon: '#FCE3B4',
    sun: '#FFF6DC',
    far: '#9AB6F0',
    middle: '#5888E6',
    near: '#2B59C8',
    front: '#182F7A',
    highlight: '#FFF8EC',
    shade: '#C3D2F5',
    accent: '#EE7B3C',
    accentLight: '#FBC77A',
    water: '#8DB8F7',
    window: '#FFE3A1',
  },
  dusk: {
    skyTop: '#5D68BC',
    skyMiddle: '#E9A6B4',
    horizon: '#FDDDB0',
    sun: '#FFF5DC',
    far: '#B394C8',
    middle: '#8370B2',
    near: '#524A8C',
    front: '#272653',
    highlight: '#FFEFE6',
    shade: '#D9B9D6',
    accent: '#D9535B',
    accentLight: '#F8B4C4',
    water: '#E6AFC0',
    window: '#FFDFA0',
  },
  sunset: {
    skyTop: '#D85A3C',
    skyMiddle: '#F7A257',
    horizon: '#FDE2A4',
    sun: '#FFF7DF',
    far: '#EBA070',
    middle: '#D06C48',
    near: '#9B4037',
    front: '#52222D',
    highlight: '#FFEDCD',
    shade: '#F2BE90',
    accent: '#B5372F',
    accentLight: '#FAC678',
    water: '#F8BD82',
    window: '#FFE6A6',
  },
  mint: {
    skyTop: '#2C97AE',
    skyMiddle: '#92D5C8',
    horizon: '#F5F2C8',
    sun: '#FFFCE8',
    far: '#92C8B6',
    middle: '#56A391',
    near: '#2A7668',
    front: '#12423F',
    highlight: '#FFFBEA',
    shade: '#C2DDD0',
    accent: '#DE6240',
    accentLight: '#F6CB7E',
    water: '#A5DFD4',
    window: '#FFE9A8',
  },
  lagoon: {
    skyTop: '#2587DC',
    skyMiddle: '#84CBF3',
    horizon: '#FBF0D2',
    sun: '#FFFBE9',
    far: '#8FC4DA',
    middle: '#3BA3BE',
    near: '#17749C',
    front: '#0D3F63',
    highlight: '#FFF7E4',
    shade: '#E5D3BA',
    accent: '#E4623E',
    accentLight: '#F9CA74',
    water: '#72D8DA',
    window: '#FFE9AE',
  },
} satisfies Record<string, Palette>;

const NIGHT_PALETTES = {
  night: {
    skyTop: '#0F1742',
    skyMiddle: '#3F3C88',
    horizon: '#A067A6',
    sun: '#FDF2CE',
    far: '#6157A6',
    middle: '#3C3A7E',
    near: '#232759',
    front: '#0F1434',
    highlight: '#C4C1EC',
    shade: '#7F7ABF',
    accent: '#A34A70',
    accentLight: '#BE82B5',
    water: '#6A5CAA',
    window: '#FFD37A',
  },
  moonlight: {
    skyTop: '#08163A',
    skyMiddle: '#1B4486',
    horizon: '#4E8CC0',
    sun: '#F4F6E4',
    far: '#386AA8',
    middle: '#234C88',
    near: '#153162',
    front: '#091838',
    highlight: '#BFD6F0',
    shade: '#6F97CA',
    accent: '#A85554',
    accentLight: '#A99B9A',
    water: '#3676B0',
    window: '#FFD37A',
  },
  ember: {
    skyTop: '#1A1436',
    skyMiddle: '#6A2F5C',
    horizon: '#DE7552',
    sun: '#FFE9C2',
    far: '#97495F',
    middle: '#6A2F50',
    near: '#421F3F',
    front: '#1E1028',
    highlight: '#EBBBAE',
    shade: '#B2717C',
    accent: '#A63E48',
    accentLight: '#D1825F',
    water: '#B05A58',
    window: '#FFD37A',
  },
  aurora: {
    skyTop: '#071C30',
    skyMiddle: '#12525F',
    horizon: '#4BA58C',
    sun: '#F2F8DC',
    far: '#2A7A78',
    middle: '#195960',
    near: '#0F3C48',
    front: '#06202B',
    highlight: '#BBE2D8',
    shade: '#66A6A0',
    accent: '#AE5A48',
    accentLight: '#B7A574',
    water: '#358F86',
    window: '#FFD37A',
  },
} satisfies Record<string, Palette>;

export const PALETTES = { ...DAY_PALETTES, ...NIGHT_PALETTES };

export type PaletteName = keyof typeof PALETTES;
export type DayPaletteName = keyof typeof DAY_PALETTES;

export const NIGHT_VARIANTS: Record<DayPaletteName, PaletteName> = {
  ocean: 'moonlight',
  dusk: 'night',
  sunset: 'ember',
  mint: 'aurora',
  lagoon: 'moonlight',
};

export function isNightPalette(paletteName: PaletteName): boolean {
  return paletteName in NIGHT_PALETTES;
}

/** @param color a palette colour as `#RRGGBB` */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** Returns the stops, from the top, of the gradient behind a caption. A neutral one would turn a warm sky grey. */
export function getScrimColors(paletteName: PaletteName): [string, string, string] {
  const { middle, near, front } = PALETTES[paletteName];
  return [applyOpacity(middle, 0), applyOpacity(near, 0.8), applyOpacity(front, 0.92)];
}

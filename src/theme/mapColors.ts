/** The colours of the bundled map tiles. Run `npm run generate:tiles` after a change. */
export const mapColors = {
  light: { land: '#F0EBDF', water: '#B9D8F2', border: '#B5AB9B' },
  dark: { land: '#172235', water: '#060B16', border: '#4A5A73' },
};

/** The fill of an unchosen option's pin. It carries `onImage` content in both appearances. */
export const MUTED_PIN_COLOR = '#78716C';

export type MapAppearance = keyof typeof mapColors;
export type MapColors = (typeof mapColors)[MapAppearance];

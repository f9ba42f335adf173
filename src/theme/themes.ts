import { darkColors, lightColors, type Colors } from './colors';
import { radii, sizes, spacing } from './metrics';
import { typography } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Values of the `boxShadow` style. */
  shadows: { card: string; cardBottom: string; outline: string; raised: string; marker: string };
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes;
  typography: typeof typography;
}

const sharedTokens = { spacing, radii, sizes, typography };

export const lightTheme: Theme = {
  ...sharedTokens,
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 1px 3px rgba(28, 25, 23, 0.09)',
    cardBottom: '0 2px 3px -1px rgba(28, 25, 23, 0.09)',
    outline: `0 0 0 1px ${lightColors.border}`,
    raised: '0 8px 20px rgba(30, 41, 89, 0.22)',
    marker: '0 1px 4px rgba(28, 25, 23, 0.35)',
  },
};

export const darkTheme: Theme = {
  ...sharedTokens,
  isDark: true,
  colors: darkColors,
  shadows: {
    card: '0 1px 3px rgba(0, 0, 0, 0.24)',
    cardBottom: '0 2px 3px -1px rgba(0, 0, 0, 0.24)',
    outline: `0 0 0 1px ${darkColors.border}`,
    raised: '0 8px 20px rgba(0, 0, 0, 0.45)',
    marker: '0 1px 4px rgba(0, 0, 0, 0.6)',
  },
};

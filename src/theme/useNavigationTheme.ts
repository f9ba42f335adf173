import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { fontFamilies } from './typography';
import { useTheme } from './useTheme';

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
      fonts: {
        regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
        medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
        bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
        heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      },
    }),
    [isDark, colors],
  );
}

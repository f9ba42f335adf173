import { createContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance as SystemAppearance, useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';

export type Appearance = 'system' | 'light' | 'dark';

export const ThemeContext = createContext<Theme>(lightTheme);

interface ThemeProviderProps {
  appearance?: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance = 'system', children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    // Applies the override to the keyboard and native pickers. react-native-web lacks this method.
    SystemAppearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

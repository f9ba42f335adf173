import { createContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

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

  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

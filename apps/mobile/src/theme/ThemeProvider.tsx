import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, gradients, lightColors, type Colors } from './colors';

type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  gradients: typeof gradients;
}

const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors, gradients },
  dark: { colorScheme: 'dark', colors: darkColors, gradients },
};

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  /** Overrides the system colour scheme for this subtree. */
  colorScheme?: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps) {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return <ThemeContext value={themes[colorScheme ?? systemColorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

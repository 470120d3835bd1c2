import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '@/theme';

/** React Navigation draws only the background, which is visible during transitions. */
export function useNavigationTheme(): NavigationTheme {
  const { colorScheme, colors } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colorScheme, colors],
  );
}

import { useMemo } from 'react';

import { useTheme, type Theme } from '@/theme';

/** `buildStyles` must be declared at module level, or the style sheet is rebuilt on each render. */
export function useStyles<Styles>(buildStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => buildStyles(theme), [buildStyles, theme]);
}

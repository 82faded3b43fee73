import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme/theme';

/** Colours what shows between two screens during a transition. */
export function useNavigationTheme(): Theme {
  const { dark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        ...colors,
        background: colors.page,
        notification: colors.danger,
      },
    }),
    [dark, colors],
  );
}

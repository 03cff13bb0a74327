import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {useMemo} from 'react';

import {useTheme} from './useTheme';

export const useNavigationTheme = (): NavigationTheme => {
  const {isDark, colors} = useTheme();

  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.separator,
        notification: colors.accent,
      },
    }),
    [isDark, colors],
  );
};

import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import {type Theme, darkTheme, lightTheme} from './themes';
import {useTheme} from './useTheme';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook for the current theme's styles. `buildStyles` runs once per theme, not per render. */
export const createThemedStyles = <const Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles,
) => {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
};

import {type PropsWithChildren, useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {
  PaperProvider,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';

import {createPaperTheme} from './paperTheme';
import {darkTheme, lightTheme} from './themes';
import {ThemeContext} from './useTheme';

const ThemeProvider = ({children}: PropsWithChildren) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const animationScale = useReducedMotion() ? 0 : 1;
  const paperTheme = useMemo(
    () => ({...createPaperTheme(theme), animation: {scale: animationScale}}),
    [theme, animationScale],
  );

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>
        {/* PaperProvider resets the animation scale of a custom theme to 1. */}
        <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
      </PaperProvider>
    </ThemeContext>
  );
};

export default ThemeProvider;

import {type PropsWithChildren, useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {createPaperTheme} from './paperTheme';
import {darkTheme, lightTheme} from './themes';
import {ThemeContext} from './useTheme';

const ThemeProvider = ({children}: PropsWithChildren) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
};

export default ThemeProvider;

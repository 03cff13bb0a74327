import {createContext, useContext} from 'react';

import {type Theme, lightTheme} from './themes';

export const ThemeContext = createContext<Theme>(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);

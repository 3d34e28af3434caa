import { createContext, use } from 'react';

import { type Colors, darkColors, lightColors } from './colors';

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

/** The root provides the system theme. A subtree can override it. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

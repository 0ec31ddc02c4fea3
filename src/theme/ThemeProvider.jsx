import { createContext, useContext, useMemo } from 'react';
import { createTheme } from './createTheme';

const ThemeContext = createContext(null);

export function ThemeProvider({ themeName = 'light', fontName = 'system', children }) {
  const theme = useMemo(() => createTheme(themeName, fontName), [themeName, fontName]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

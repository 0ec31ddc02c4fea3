import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';

/** Returns a hook for the style sheet `buildStyles(theme)`, which is built once per theme. */
export function createStylesHook(buildStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}

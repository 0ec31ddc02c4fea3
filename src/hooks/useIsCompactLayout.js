import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

const COMPACT_WIDTH = 300;

/** Returns true when text is so large for the screen width that side-by-side content must stack. */
export function useIsCompactLayout() {
  const { width, fontScale } = useWindowDimensions();
  const theme = useTheme();
  return width / (fontScale * theme.fontScale) < COMPACT_WIDTH;
}

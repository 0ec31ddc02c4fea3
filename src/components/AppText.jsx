import { Text } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

/** `variant` is a key of the theme's typography, and `color` a key of its colors. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const { typography, colors } = useTheme();
  return <Text {...textProps} style={[typography[variant], { color: colors[color] }, style]} />;
}

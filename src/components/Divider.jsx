import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

export function Divider() {
  const { colors, borderWidth } = useTheme();
  return <View style={{ height: borderWidth, backgroundColor: colors.border }} />;
}

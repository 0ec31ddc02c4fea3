import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';

/** An icon on a tinted circle. `tone` is 'accent', 'success', 'warning' or 'danger'. */
export function IconTile({ icon, tone = 'accent', size = 36 }) {
  const { tones } = useTheme();
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
  };
  return (
    <View style={[circle, tones[tone].container]}>
      <Icon icon={icon} size={size / 2} color={tone} />
    </View>
  );
}

import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { getInitials } from '../utils/customerName';
import { AppText } from './AppText';

export function Avatar({ name, isLarge = false }) {
  const { tones, fontScale } = useTheme();
  const size = (isLarge ? 60 : 44) * Math.sqrt(fontScale);
  const tile = {
    width: size,
    height: size,
    borderRadius: isLarge ? 16 : 12,
    alignItems: 'center',
    justifyContent: 'center',
  };
  return (
    <View aria-hidden style={[tile, tones.accent.container]}>
      <AppText variant={isLarge ? 'heading' : 'section'} color="accent" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

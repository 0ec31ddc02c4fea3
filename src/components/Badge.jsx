import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** `tone` is a key of the theme's tones. */
export function Badge({ label, icon, tone = 'accent' }) {
  const { tones } = useTheme();
  const color = tone === 'neutral' ? 'textMuted' : tone;
  return (
    <View style={[styles.badge, tones[tone].container]}>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
});

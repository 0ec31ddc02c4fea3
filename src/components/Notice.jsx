import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { FIELD_RADIUS, MIN_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const ICONS_BY_TONE = {
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/**
 * A tinted message. `action` is an optional `{ label, onPress }`, and `dismissal` an optional
 * `{ label, onPress }` drawn as a cross. The danger tone is announced.
 */
export function Notice({ message, tone = 'accent', icon, action, dismissal, style }) {
  const { tones } = useTheme();
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <View style={[styles.notice, tones[tone].container, style]}>
      <View style={styles.icon}>
        <Icon icon={icon ?? ICONS_BY_TONE[tone]} size={18} color={tone} />
      </View>
      <View style={styles.content}>
        <AppText variant="detail" color={tone} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="nameSmall" color={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {dismissal && (
        <IconButton isPlain icon={X} color={tone} {...dismissal} style={styles.dismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, paddingHorizontal: 12, borderRadius: FIELD_RADIUS },
  icon: { paddingTop: 13 },
  content: { flex: 1 },
  message: { paddingVertical: 12 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -18,
    paddingVertical: 12,
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginLeft: -10, marginRight: -12 },
});

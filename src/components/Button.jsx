import { ActivityIndicator } from 'react-native';
import { createStylesHook } from '../theme/createStylesHook';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onDanger',
  text: 'accent',
  dangerText: 'danger',
};

/** `variant` is a key of LABEL_COLORS. `isSmall` suits buttons inside a card or a header. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isSmall = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      style={[styles.button, isSmall && styles.small, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} size={isSmall ? 18 : 20} />}
      <AppText variant={isSmall ? 'nameSmall' : 'name'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const TEXT_BUTTON_STYLE = { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 8 };

const useStyles = createStylesHook(({ colors, surface }) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 14 },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: { ...surface, borderColor: colors.inputBorder },
  danger: { backgroundColor: colors.danger },
  text: TEXT_BUTTON_STYLE,
  dangerText: TEXT_BUTTON_STYLE,
}));

import { createStylesHook } from '../theme/createStylesHook';
import { GUTTER, PILL_RADIUS } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SIZE = 60;

/** The bottom padding that keeps the last row of a list clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * GUTTER;

export function FloatingButton({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
}));

import { createStylesHook } from '../theme/createStylesHook';
import { MIN_TARGET_SIZE, PILL_RADIUS } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. `isPlain` omits the circle. `label` is read by screen readers. */
export function IconButton({ icon, label, color, isPlain = false, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, !isPlain && styles.circle, style]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ surface }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
  circle: surface,
}));

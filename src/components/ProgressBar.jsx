import { View } from 'react-native';
import { createStylesHook } from '../theme/createStylesHook';
import { PILL_RADIUS } from '../theme/metrics';

/** `fraction` is between 0 and 1. `label` is read by screen readers. */
export function ProgressBar({ label, fraction, style }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isHighContrast, surface }) => ({
  track: {
    overflow: 'hidden',
    borderRadius: PILL_RADIUS,
    ...(isHighContrast ? surface : { backgroundColor: colors.border }),
  },
  fill: { height: 8, borderRadius: PILL_RADIUS, backgroundColor: colors.accent },
}));

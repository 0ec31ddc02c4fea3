import { View } from 'react-native';
import { createStylesHook } from '../theme/createStylesHook';
import { PILL_RADIUS } from '../theme/metrics';
import { ListRow } from './ListRow';

/** A row that is one switch. It takes ListRow's icon, title and subtitle. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      {...rowProps}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 18,
    height: 18,
    margin: 5,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.inputBorder,
  },
  thumbOn: { width: 26, height: 26, margin: 1, backgroundColor: colors.surface },
}));

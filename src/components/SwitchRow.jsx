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
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { width: 52, padding: 3, borderRadius: PILL_RADIUS, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 25, height: 25, borderRadius: PILL_RADIUS, backgroundColor: colors.surface },
}));

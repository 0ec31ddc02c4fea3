import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../theme/ThemeProvider';

const MIN_WIDTH = 40;

/** Hidden from screen readers, because the label of its row holds the date. */
export function DateTile({ date }) {
  const { formatDateParts } = useFormatters();
  const { fontScale } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { minWidth: MIN_WIDTH * fontScale }]}>
      <AppText variant="tiny" color="textMuted" style={styles.month}>
        {formatDateParts(date, { month: 'short' })}
      </AppText>
      <AppText variant="heading">{formatDateParts(date, { day: 'numeric' })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center' },
  month: { textTransform: 'uppercase' },
});

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../theme/ThemeProvider';

/**
 * `progress` is the last argument of an operation's onProgress, if any; a stage without counts
 * comes last and fills the bar. Only the button cancels, so that a stray tap does not.
 */
export function ProgressSheet({ title, label, progress, onCancel }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { completedCount, totalCount } = progress ?? {};
  const fraction = totalCount ? completedCount / totalCount : Number(Boolean(progress));
  return (
    <Sheet title={title} subtitle="Keep Vanbook open until this finishes.">
      <View style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <View style={styles.text}>
          <AppText aria-live="polite">{label}</AppText>
          {totalCount ? (
            <AppText variant="detail" color="textMuted">
              {formatNumber(completedCount)} of {formatNumber(totalCount)}
            </AppText>
          ) : null}
        </View>
      </View>
      <ProgressBar label={title} fraction={fraction} style={styles.bar} />
      <Button label="Cancel" variant="secondary" disabled={!onCancel} onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 4 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  bar: { marginBottom: 8 },
});

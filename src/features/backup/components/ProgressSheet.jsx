import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { useTheme } from '../../../theme/ThemeProvider';

/** Only the button cancels, so that a stray tap does not. Without `onCancel` it is disabled. */
export function ProgressSheet({ title, label, fraction = 0, onCancel }) {
  const { colors } = useTheme();
  return (
    <Sheet title={title} subtitle="Keep Vanbook open until this finishes.">
      <View style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText aria-live="polite" style={styles.label}>
          {label}
        </AppText>
        <AppText aria-hidden variant="detail" color="textMuted" style={styles.percent}>
          {Math.round(fraction * 100)}%
        </AppText>
      </View>
      <ProgressBar label={title} fraction={fraction} style={styles.bar} />
      <Button label="Cancel" variant="secondary" disabled={!onCancel} onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 4 },
  label: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
  bar: { marginBottom: 8 },
});

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

export function LoadingState() {
  const { colors } = useTheme();
  return (
    // On a phone ActivityIndicator ignores aria-label.
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 32 },
});

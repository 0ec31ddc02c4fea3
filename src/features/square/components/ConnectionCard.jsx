import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { joinPresent } from '../../../utils/text';

/** `sync` comes from useSquareSync. */
export function ConnectionCard({ syncedAt, sync }) {
  const { colors } = useTheme();
  const { formatTimestamp } = useFormatters();
  const isCompact = useIsCompactLayout();
  const ageLabel = syncedAt && `last updated ${formatTimestamp(syncedAt)}`;

  return (
    <Card style={styles.card}>
      {!isCompact && (
        <View style={styles.tile}>
          <IconTile icon={Check} tone="success" size={44} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="name">Connected</AppText>
        <AppText variant="detail" color="textMuted">
          {joinPresent(['Read-only', ageLabel], ' · ')}
        </AppText>
      </View>
      {sync.isSyncing ? (
        <ActivityIndicator aria-label="Updating" color={colors.accent} style={styles.spinner} />
      ) : (
        <IconButton
          isPlain
          icon={RefreshCw}
          color="accent"
          label="Update now"
          onPress={sync.retry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12, paddingRight: 0 },
  tile: { marginRight: 12 },
  text: { flex: 1 },
  spinner: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
});

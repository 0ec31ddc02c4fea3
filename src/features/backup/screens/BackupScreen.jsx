import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileArchive from 'lucide-react-native/icons/file-archive';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { CARD_GAP } from '../../../theme/metrics';
import { useGetBackupStatusQuery } from '../api/backupApi';
import { ExportButton } from '../components/ExportButton';
import { RestoreButton } from '../components/RestoreButton';
import { useBackupSummary } from '../hooks/useBackupSummary';

const TIPS = [
  { icon: FileArchive, text: 'One file holds your customers, jobs, photos and settings.' },
  { icon: CloudUpload, text: 'Save it off this phone, in cloud storage or on a computer.' },
  { icon: LockOpen, text: 'It has no password, so keep it somewhere private.' },
];

export function BackupScreen() {
  const { data: status, isError, refetch } = useGetBackupStatusQuery();
  const summary = useBackupSummary(status);
  return (
    <Screen header={<ScreenHeader title="Backup and restore" />}>
      <Card style={styles.card}>
        {summary && (
          <View>
            <AppText variant="name">{summary.lastBackupLabel}</AppText>
            <AppText variant="detail" color="textMuted">
              {summary.changesLabel}
            </AppText>
          </View>
        )}
        {isError && (
          <Notice
            tone="danger"
            message="Couldn’t check when you last made a backup."
            action={{ label: 'Try again', onPress: refetch }}
          />
        )}
        <ExportButton />
      </Card>
      <Card style={styles.card}>
        {TIPS.map(({ icon, text }) => (
          <View key={text} style={styles.tip}>
            <IconTile icon={icon} />
            <AppText variant="detail" style={styles.tipText}>
              {text}
            </AppText>
          </View>
        ))}
      </Card>
      <SectionHeader title="New phone, or lost something?" />
      <Card style={styles.card}>
        <AppText variant="detail" color="textMuted">
          Pick a backup file. You’ll see what’s in it before anything on this phone is replaced.
        </AppText>
        <RestoreButton />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: CARD_GAP },
  tip: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  tipText: { flex: 1 },
});

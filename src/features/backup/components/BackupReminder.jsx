import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../hooks/useToast';
import { CARD_GAP } from '../../../theme/metrics';
import { useGetBackupStatusQuery, usePostponeBackupReminderMutation } from '../api/backupApi';
import { useBackupSummary } from '../hooks/useBackupSummary';

export function BackupReminder() {
  const navigation = useNavigation();
  const toast = useToast();
  const summary = useBackupSummary(useGetBackupStatusQuery().data);
  const [postponeReminder] = usePostponeBackupReminderMutation();
  if (!summary?.isReminderDue) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Archive}
      message={`${summary.lastBackupLabel}. ${summary.changesLabel}.`}
      action={{ label: 'Make a backup', onPress: () => navigation.navigate('Backup') }}
      dismissal={{
        label: 'Dismiss backup reminder',
        onPress: () => postponeReminder().unwrap().catch(toast.showError),
      }}
      style={styles.reminder}
    />
  );
}

const styles = StyleSheet.create({ reminder: { marginBottom: CARD_GAP } });

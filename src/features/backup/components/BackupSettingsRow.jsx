import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { ListRow } from '../../../components/ListRow';
import { joinPresent } from '../../../utils/text';
import { useGetBackupStatusQuery } from '../api/backupApi';
import { useBackupSummary } from '../hooks/useBackupSummary';

export function BackupSettingsRow() {
  const navigation = useNavigation();
  const { data: status } = useGetBackupStatusQuery();
  const summary = useBackupSummary(status);
  const changesLabel = status?.newJobCount > 0 && summary.changesLabel;
  return (
    <ListRow
      icon={Archive}
      tone={summary?.isReminderDue ? 'warning' : 'accent'}
      title="Backup and restore"
      subtitle={joinPresent([summary?.lastBackupLabel, changesLabel], '\n')}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}

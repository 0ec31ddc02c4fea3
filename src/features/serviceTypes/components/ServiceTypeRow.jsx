import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Repeat from 'lucide-react-native/icons/repeat';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useToast } from '../../../hooks/useToast';
import { joinPresent } from '../../../utils/text';
import { useSetServiceTypeArchivedMutation } from '../api/serviceTypesApi';

const ARCHIVE_MESSAGE = 'It stays on old notes, and isn’t offered for new ones.';
const FOLLOW_UP_MESSAGE =
  'Its follow-ups leave the Due tab and your calendar, unless it was the customer’s last job.';

export function ServiceTypeRow({ serviceType }) {
  const { id, name, intervalDays, checklist, archived } = serviceType;
  const navigation = useNavigation();
  const toast = useToast();
  const isCompact = useIsCompactLayout();
  const { formatCount } = useFormatters();
  const [setServiceTypeArchived] = useSetServiceTypeArchivedMutation();
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);

  async function updateArchived(isArchived) {
    setIsConfirmingArchive(false);
    const { error } = await setServiceTypeArchived({ id, archived: isArchived });
    if (error) {
      toast.showError(error);
    } else {
      toast.showSuccess(`${name} ${isArchived ? 'archived' : 'restored'}`);
    }
  }

  const icon = intervalDays ? Repeat : Wrench;
  const interval = intervalDays ? `Every ${formatCount(intervalDays, 'day')}` : 'One-off';
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          icon={isCompact ? null : icon}
          title={name}
          subtitle={`${interval} · ${formatCount(checklist.length, 'step')}`}
          trailing={null}
          onPress={() => navigation.navigate('ServiceTypeForm', { serviceTypeId: id })}
        />
      </View>
      <IconButton
        isPlain
        icon={archived ? ArchiveRestore : Archive}
        color={archived ? 'accent' : 'textMuted'}
        label={`${archived ? 'Restore' : 'Archive'} ${name}`}
        onPress={() => (archived ? updateArchived(false) : setIsConfirmingArchive(true))}
      />
      {isConfirmingArchive && (
        <ConfirmSheet
          title={`Archive ${name}?`}
          message={joinPresent([ARCHIVE_MESSAGE, intervalDays && FOLLOW_UP_MESSAGE], ' ')}
          confirmLabel="Archive service type"
          confirmVariant="primary"
          onConfirm={() => updateArchived(true)}
          onCancel={() => setIsConfirmingArchive(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  summary: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Repeat from 'lucide-react-native/icons/repeat';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToast } from '../../../hooks/useToast';
import { useSetServiceTypeArchivedMutation } from '../api/serviceTypesApi';

export function ServiceTypeRow({ serviceType }) {
  const { id, name, intervalDays, checklist, archived } = serviceType;
  const navigation = useNavigation();
  const toast = useToast();
  const { formatCount } = useFormatters();
  const [setServiceTypeArchived] = useSetServiceTypeArchivedMutation();

  async function updateArchived(isArchived) {
    const { error } = await setServiceTypeArchived({ id, archived: isArchived });
    if (error) {
      toast.showError(error);
    } else if (isArchived) {
      toast.showSuccess(`${name} archived`, {
        label: 'Undo',
        onPress: () => updateArchived(false),
      });
    } else {
      toast.showSuccess(`${name} restored`);
    }
  }

  const interval = intervalDays ? `Every ${formatCount(intervalDays, 'day')}` : 'One-off';
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          icon={intervalDays ? Repeat : Wrench}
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
        onPress={() => updateArchived(!archived)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  summary: { flex: 1 },
});

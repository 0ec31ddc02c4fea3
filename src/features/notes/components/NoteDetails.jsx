import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { getCustomerName } from '../../../utils/customerName';
import { CalendarSyncNotice } from '../../calendar/components/CalendarSyncNotice';
import { SavedPhotoGrid } from '../../photos/components/SavedPhotoGrid';
import { useListDraftsQuery } from '../api/draftsApi';
import { ChecklistSummary } from './ChecklistSummary';

/** A saved note in full. `note` comes from getNoteDetails. */
export function NoteDetails({ note, title, onEdit }) {
  const navigation = useNavigation();
  const { formatCount, formatDate, formatLongDate } = useFormatters();
  const { data: drafts } = useListDraftsQuery();
  const hasDraft = drafts?.some(draft => draft.noteId === note.id);

  function openCustomer() {
    navigation.navigate('Customer', { customerId: note.customerId }, { pop: true });
  }

  return (
    <>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="textMuted">{formatLongDate(note.date)}</AppText>
      </View>
      {hasDraft && (
        <Notice
          tone="warning"
          icon={FilePen}
          message="This note has changes that aren’t saved yet."
          action={{ label: 'Resume editing', onPress: onEdit }}
        />
      )}
      {note.imported && <Notice message="Imported from the last service date in your file." />}
      <CalendarSyncNotice noteId={note.id} />
      <RowGroup>
        <ListRow icon={User} title={getCustomerName(note.customer)} onPress={openCustomer} />
        <View style={styles.dueRow}>
          <IconTile icon={CalendarClock} />
          <AppText style={styles.dueText}>
            {note.nextDueDate ? `Next due ${formatDate(note.nextDueDate)}` : 'No follow-up'}
          </AppText>
        </View>
      </RowGroup>
      {note.body ? (
        <>
          <SectionHeader title="Job details" />
          <Card>
            <AppText selectable>{note.body}</AppText>
          </Card>
        </>
      ) : null}
      {note.photos.length > 0 && (
        <>
          <SectionHeader title="Photos" detail={formatCount(note.photos.length, 'photo')} />
          <SavedPhotoGrid photos={note.photos} />
        </>
      )}
      {note.checklist.length > 0 && <ChecklistSummary checklist={note.checklist} />}
    </>
  );
}

const styles = StyleSheet.create({
  dueRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  dueText: { flex: 1 },
});

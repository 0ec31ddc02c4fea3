import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { useListDraftsQuery } from '../api/draftsApi';

/** In the new note `noteId`, offers the customer's latest other unfinished note. */
export function OtherDraftNotice({ customerId, noteId }) {
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatters();
  const { data: drafts } = useListDraftsQuery();
  const draft = drafts?.find(
    other => other.isNewNote && other.customerId === customerId && other.noteId !== noteId,
  );
  if (!draft) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={FilePen}
      message={`You have an unfinished note for this customer from ${formatTimestamp(draft.updatedAt)}.`}
      action={{
        label: 'Resume that note',
        onPress: () => navigation.setParams({ noteId: draft.noteId }),
      }}
    />
  );
}

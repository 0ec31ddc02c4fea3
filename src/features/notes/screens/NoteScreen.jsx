import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useGoBack } from '../../../hooks/useGoBack';
import { useToast } from '../../../hooks/useToast';
import { getServiceName } from '../../../utils/serviceName';
import { ShareReportButton } from '../../reports/components/ShareReportButton';
import { useDeleteServiceNoteMutation, useGetNoteDetailsQuery } from '../api/notesApi';
import { DeleteNoteSheet } from '../components/DeleteNoteSheet';
import { NoteDetails } from '../components/NoteDetails';
import { NoteFallbackScreen } from '../components/NoteFallbackScreen';

/** Route param: `noteId`. */
export function NoteScreen({ navigation, route }) {
  const { noteId } = route.params;
  const goBack = useGoBack();
  const toast = useToast();
  const query = useGetNoteDetailsQuery(noteId);
  const [deleteServiceNote, deletion] = useDeleteServiceNoteMutation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const note = query.currentData;

  if (!note) {
    return <NoteFallbackScreen query={query} />;
  }

  const title = getServiceName(note);
  const editNote = () => navigation.navigate('NoteEditor', { customerId: note.customerId, noteId });

  async function deleteNote() {
    const { error } = await deleteServiceNote(noteId);
    if (!error) {
      setIsConfirmingDelete(false);
      goBack();
      toast.showSuccess('Note deleted');
    }
  }

  function cancelDelete() {
    deletion.reset();
    setIsConfirmingDelete(false);
  }

  const header = (
    <ScreenHeader>
      <IconButton icon={Pencil} label="Edit note" onPress={editNote} />
      <IconButton icon={Trash} label="Delete note" onPress={() => setIsConfirmingDelete(true)} />
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={<ShareReportButton noteId={noteId} />}>
      <NoteDetails note={note} title={title} onEdit={editNote} />
      {isConfirmingDelete && (
        <DeleteNoteSheet
          note={note}
          title={title}
          error={deletion.error}
          onConfirm={deleteNote}
          onCancel={cancelDelete}
        />
      )}
    </Screen>
  );
}

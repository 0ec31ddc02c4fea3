import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useToast } from '../../../hooks/useToast';
import { describePhotoFailures } from '../../photos/utils/photoFailures';
import { useSaveServiceNoteMutation } from '../api/notesApi';
import { resolveNoteValues } from '../utils/noteValues';

/** Opens the customer's card, unless the editor is above a note that the job search opened. */
function closeEditor(navigation, customerId) {
  const routeNames = navigation.getState().routes.map(route => route.name);
  if (routeNames.includes('Note') && !routeNames.includes('Customer')) {
    navigation.goBack();
  } else {
    // Without a card in the stack, popTo replaces the editor with one.
    navigation.popTo('Customer', { customerId });
  }
}

/**
 * Returns `{ saveNote, isSaving, saveError }`. `saveNote()` waits for pending photos, saves the
 * session's draft and closes the editor. `context` is that of resolveNoteValues.
 */
export function useSaveNote({ session, context, leaveGuard }) {
  const navigation = useNavigation();
  const toast = useToast();
  const [saveServiceNote] = useSaveServiceNoteMutation();
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState(null);

  function saveDraftAsNote({ noteId, customerId, fields, photoChanges }) {
    const { defaultDueDate, ...values } = resolveNoteValues(fields, context);
    return saveServiceNote({ id: noteId, customerId, ...values, photoChanges }).unwrap();
  }

  async function saveNote() {
    Keyboard.dismiss();
    setIsSaving(true);
    setFailure(null);
    // A photo that fails from here on has not been reported in the editor.
    session.clearPhotoErrors();
    await session.waitForPhotos();
    try {
      await session.close(saveDraftAsNote);
    } catch (error) {
      setFailure({ error, draft: session.getState().draft });
      setIsSaving(false);
      return;
    }

    const { draft, photoErrors } = session.getState();
    if (photoErrors.length > 0) {
      toast.showWarning(`Note saved, but ${describePhotoFailures(photoErrors)}`);
    } else {
      toast.showSuccess('Note saved');
    }
    leaveGuard.allowLeave();
    closeEditor(navigation, draft.customerId);
  }

  // The next edit may have fixed the cause, so it clears the error.
  const saveError = failure?.draft === session.getState().draft ? failure.error : null;
  return { saveNote, isSaving, saveError };
}

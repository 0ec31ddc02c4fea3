import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../hooks/useToast';
import { describePhotoFailures } from '../../photos/utils/photoFailures';
import { useDiscardDraftMutation } from '../api/draftsApi';

/** Asks whether to keep or discard the draft of `session`, then lets `leaveGuard` proceed. */
export function LeaveEditorSheet({ session, isNewNote, leaveGuard }) {
  const toast = useToast();
  const [discardDraft] = useDiscardDraftMutation();
  const [runningAction, setRunningAction] = useState(null);
  const [error, setError] = useState(null);
  const isBusy = runningAction !== null;

  async function leaveAfter(actionName, action) {
    setRunningAction(actionName);
    try {
      await action();
      leaveGuard.confirmLeave();
    } catch (actionError) {
      setError(actionError);
      setRunningAction(null);
    }
  }

  async function storeDraft() {
    session.clearPhotoErrors();
    await session.waitForPhotos();
    await session.flush();
    const { writeError, photoErrors } = session.getState();
    if (writeError) {
      throw writeError;
    }
    if (photoErrors.length > 0) {
      toast.showWarning(describePhotoFailures(photoErrors));
    }
  }

  async function deleteDraft() {
    // discardDraft deletes the photo files that the stored draft names.
    await session.flush();
    await session.close(draft => discardDraft(draft.noteId).unwrap());
  }

  return (
    <Sheet
      title={isNewNote ? 'Finish this note later?' : 'Finish these changes later?'}
      onClose={isBusy ? undefined : leaveGuard.cancelLeave}
    >
      <AppText color="textMuted">
        A draft waits on the Customers tab until you save or discard it.
      </AppText>
      <ErrorNotice error={error} />
      <Button
        label="Keep as draft"
        isBusy={runningAction === 'keep'}
        disabled={isBusy}
        onPress={() => leaveAfter('keep', storeDraft)}
      />
      <Button
        label="Keep editing"
        variant="secondary"
        disabled={isBusy}
        onPress={leaveGuard.cancelLeave}
      />
      <Button
        label={isNewNote ? 'Discard note' : 'Discard changes'}
        variant="dangerText"
        disabled={isBusy}
        onPress={() => leaveAfter('discard', deleteDraft)}
      />
    </Sheet>
  );
}

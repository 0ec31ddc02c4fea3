import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useToast } from '../../../hooks/useToast';
import { getCustomerName } from '../../../utils/customerName';
import { useDiscardDraftMutation, useListDraftsQuery } from '../api/draftsApi';
import { DraftRow } from './DraftRow';

function DiscardDraftSheet({ draft, onClose }) {
  const toast = useToast();
  const [discardDraft, { error }] = useDiscardDraftMutation();

  async function handleConfirm() {
    const result = await discardDraft(draft.noteId);
    if (!result.error) {
      onClose();
      toast.showSuccess('Draft discarded');
    }
  }

  return (
    <ConfirmSheet
      title="Discard this draft?"
      subtitle={getCustomerName(draft)}
      message={
        draft.isNewNote
          ? 'Its text, checklist and photos will be deleted. This can’t be undone.'
          : 'Your unsaved changes will be deleted. The saved note stays as it is.'
      }
      confirmLabel="Discard draft"
      error={error}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

/** Offers to resume or discard each draft, or with `customerId` each draft of that customer. */
export function DraftBanner({ customerId }) {
  const navigation = useNavigation();
  const { data: drafts = [] } = useListDraftsQuery();
  const [draftToDiscard, setDraftToDiscard] = useState(null);

  function resumeDraft(draft) {
    navigation.navigate('NoteEditor', { customerId: draft.customerId, noteId: draft.noteId });
  }

  return (
    <>
      {drafts
        .filter(draft => !customerId || draft.customerId === customerId)
        .map(draft => (
          <DraftRow
            key={draft.noteId}
            draft={draft}
            onResume={() => resumeDraft(draft)}
            onDiscard={() => setDraftToDiscard(draft)}
          />
        ))}
      {draftToDiscard && (
        <DiscardDraftSheet draft={draftToDiscard} onClose={() => setDraftToDiscard(null)} />
      )}
    </>
  );
}

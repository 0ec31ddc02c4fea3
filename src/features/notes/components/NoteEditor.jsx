import FilePen from 'lucide-react-native/icons/file-pen';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useProfile } from '../../../hooks/useProfile';
import { getCustomerName } from '../../../utils/customerName';
import { useDraftSession } from '../hooks/useDraftSession';
import { useSaveNote } from '../hooks/useSaveNote';
import { resolveNoteValues } from '../utils/noteValues';
import { CustomerNotesNotice } from './CustomerNotesNotice';
import { LeaveEditorSheet } from './LeaveEditorSheet';
import { NoteDateButton } from './NoteDateButton';
import { NoteFields } from './NoteFields';
import { OtherDraftNotice } from './OtherDraftNotice';

/** `savedNote` is the current saved note with its photos, or null for a new note. */
export function NoteEditor({ initialDraft, savedNote, customer, serviceTypes }) {
  const profile = useProfile();
  const isCompact = useIsCompactLayout();
  const { formatCount, formatTimestamp } = useFormatters();
  const [state, session] = useDraftSession(initialDraft);
  const { pendingPhotoCount } = state;
  const { noteId, isNewNote, updatedAt } = initialDraft;
  const isResumed = updatedAt !== null;
  const context = { savedNote, serviceTypes, profile };
  const values = resolveNoteValues(state.draft.fields, context);
  const leaveGuard = useLeaveGuard(state.hasChanges || pendingPhotoCount > 0);
  const { saveNote, isSaving, saveError } = useSaveNote({ session, context, leaveGuard });

  const dateButton = (
    <NoteDateButton date={values.date} onChange={date => session.updateFields({ date })} />
  );
  const header = (
    <ScreenHeader isForm title={getCustomerName(customer)}>
      {!isCompact && dateButton}
    </ScreenHeader>
  );
  const isWaitingForPhotos = isSaving && pendingPhotoCount > 0;
  const footer = (
    <>
      <ErrorNotice error={saveError ?? state.writeError} />
      <Button
        label={
          isWaitingForPhotos ? `Adding ${formatCount(pendingPhotoCount, 'photo')}…` : 'Save note'
        }
        isBusy={isSaving}
        onPress={saveNote}
      />
    </>
  );

  return (
    <View style={[styles.editor, isSaving && styles.locked]}>
      <Screen header={header} footer={footer}>
        {isNewNote && !isResumed && <OtherDraftNotice customerId={customer.id} noteId={noteId} />}
        {!isNewNote && isResumed && (
          <Notice
            tone="warning"
            icon={FilePen}
            message={`Showing your unsaved changes from ${formatTimestamp(updatedAt)}.`}
          />
        )}
        {customer.notes ? <CustomerNotesNotice notes={customer.notes} /> : null}
        {isCompact && dateButton}
        <NoteFields
          state={state}
          session={session}
          values={values}
          savedNote={savedNote}
          serviceTypes={serviceTypes}
        />
      </Screen>
      {leaveGuard.isConfirming && !isSaving && (
        <LeaveEditorSheet session={session} isNewNote={isNewNote} leaveGuard={leaveGuard} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  locked: { pointerEvents: 'none' },
});

import { useState } from 'react';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { Button } from './Button';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { ErrorNotice } from './ErrorNotice';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/**
 * A screen around the react-hook-form `form`, with a pinned save button and the unsaved-changes
 * guard. `onSave(values)` resolves with a mutation result. On an error the form stays open with its
 * content; otherwise `onSaved` navigates away.
 */
export function FormScreen({ title, form, saveLabel, onSave, onSaved, children }) {
  const { isDirty, isSubmitting } = form.formState;
  const leaveGuard = useLeaveGuard(isDirty);
  const [saveError, setSaveError] = useState(null);

  async function saveValues(values) {
    const { error } = await onSave(values);
    setSaveError(error);
    if (!error) {
      leaveGuard.allowLeave();
      onSaved();
    }
  }

  const footer = (
    <>
      <ErrorNotice error={saveError} />
      <Button label={saveLabel} isBusy={isSubmitting} onPress={form.handleSubmit(saveValues)} />
    </>
  );

  return (
    <>
      <Screen header={<ScreenHeader isForm title={title} />} footer={footer}>
        {children}
      </Screen>
      <DiscardChangesSheet leaveGuard={leaveGuard} />
    </>
  );
}

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { useRestoreFlow } from '../hooks/useRestoreFlow';
import { ConfirmRestoreSheet } from './ConfirmRestoreSheet';
import { MissingPhotosSheet } from './MissingPhotosSheet';
import { ProgressSheet } from './ProgressSheet';

const RESTORE_LABELS_BY_STAGE = {
  photos: 'Copying photos',
  records: 'Preparing your records',
  commit: 'Saving your records',
};

/** The whole restore, with its sheets. It works without a navigator and without a profile. */
export function RestoreButton({ variant = 'secondary', isDatabaseDamaged = false }) {
  const { step, startRestore, cancelRestore, dismissError } = useRestoreFlow(isDatabaseDamaged);
  const { name: stepName, ...stepProps } = step ?? {};
  return (
    <>
      <Button
        label="Restore from a backup"
        variant={variant}
        isBusy={stepName === 'pick'}
        disabled={stepName === 'pick'}
        onPress={startRestore}
      />
      {stepName === 'inspect' && (
        <ProgressSheet
          fraction={step.fraction}
          title="Opening the backup"
          label="Checking records"
          onCancel={cancelRestore}
        />
      )}
      {stepName === 'confirm' && <ConfirmRestoreSheet {...stepProps} onCancel={cancelRestore} />}
      {stepName === 'restore' && (
        <ProgressSheet
          fraction={step.fraction}
          title="Restoring"
          label={RESTORE_LABELS_BY_STAGE[step.stage] ?? 'Getting ready'}
          onCancel={step.stage === 'commit' ? undefined : cancelRestore}
        />
      )}
      {stepName === 'confirmMissingPhotos' && (
        <MissingPhotosSheet {...stepProps} onCancel={cancelRestore} />
      )}
      {stepName === 'error' && (
        <ConfirmSheet
          title="Couldn’t restore"
          subtitle="Nothing on this phone was replaced."
          confirmLabel="Choose a file"
          confirmVariant="primary"
          cancelLabel="Close"
          onConfirm={startRestore}
          onCancel={dismissError}
        >
          <ErrorNotice error={step.error} />
        </ConfirmSheet>
      )}
    </>
  );
}

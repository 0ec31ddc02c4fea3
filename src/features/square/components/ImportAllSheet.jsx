import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { invalidateSquareData } from '../api/squareApi';
import { importAllProfiles } from '../operations/importProfiles';

export function ImportAllSheet({ counts, onClose }) {
  const services = useServices();
  const dispatch = useDispatch();
  const toast = useToast();
  const { formatCount } = useFormatters();
  const [abortController] = useState(() => new AbortController());
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const duplicateCount = counts.unmatched - counts.importable;

  async function handleConfirm() {
    setProgress(0);
    try {
      const importedCount = await importAllProfiles(services, {
        signal: abortController.signal,
        onProgress: setProgress,
      });
      onClose();
      dispatch(invalidateSquareData());
      toast.showSuccess(`Imported ${formatCount(importedCount, 'customer')}`);
    } catch (importError) {
      if (importError.code === 'CANCELLED') {
        onClose();
        return;
      }
      setError(importError);
      setProgress(null);
    }
  }

  if (progress !== null) {
    return (
      <Sheet title="Importing customers…">
        <ProgressBar label="Import progress" fraction={progress} />
        <Button label="Cancel" variant="secondary" onPress={() => abortController.abort()} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title={`Import ${formatCount(counts.importable, 'customer')}?`}
      message="They join your customer list, already linked to Square."
      confirmLabel="Import customers"
      confirmVariant="primary"
      error={error}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      {duplicateCount > 0 && (
        <Notice
          message={`This leaves out ${formatCount(duplicateCount, 'customer')} with the same phone or email as someone already linked.`}
        />
      )}
    </ConfirmSheet>
  );
}

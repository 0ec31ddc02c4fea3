import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { baseApi } from '../../../store/baseApi';
import { throwIfAborted } from '../../../utils/tasks';
import { countPhoneRecords } from '../operations/countPhoneRecords';
import { inspectBackup } from '../operations/inspectBackup';
import { restoreBackup } from '../operations/restoreBackup';
import { runWithPickedFile } from '../operations/temporaryFiles';
import { useAbortController } from './useAbortController';

/**
 * Runs a restore from the picker to the remount. `step` is null, or has a `name` and its values:
 * pick; inspect `{ fraction }`; restore `{ stage, fraction }`;
 * confirm `{ backup, phoneCounts, onConfirm }`;
 * confirmMissingPhotos `{ missingPhotoCount, photoCount, onConfirm }`; error `{ error }`.
 */
export function useRestoreFlow(isDatabaseDamaged) {
  const services = useServices();
  const dispatch = useDispatch();
  const toast = useToast();
  const { createSignal, abort } = useAbortController();
  const [step, setStep] = useState(null);

  /** Shows a step, and resolves with true on its onConfirm or with false on cancel. */
  function requestConfirmation(signal, confirmationStep) {
    throwIfAborted(signal);
    return new Promise(resolve => {
      signal.addEventListener('abort', () => resolve(false));
      function onConfirm() {
        setStep({ name: 'restore' });
        resolve(true);
      }
      setStep({ ...confirmationStep, onConfirm });
    });
  }

  async function restoreFile(uri, signal) {
    setStep({ name: 'inspect' });
    const task = { signal, onProgress: fraction => setStep({ name: 'inspect', fraction }) };
    const backup = await inspectBackup(services, { uri, task });
    const phoneCounts = isDatabaseDamaged ? null : await countPhoneRecords(services, backup);
    if (!(await requestConfirmation(signal, { name: 'confirm', backup, phoneCounts }))) {
      return;
    }
    const { photoCount } = backup.counts;
    await restoreBackup(services, {
      backup,
      isDatabaseDamaged: phoneCounts === null,
      signal,
      onProgress: progress => setStep({ name: 'restore', ...progress }),
      confirmMissingPhotos: missingPhotoCount =>
        requestConfirmation(signal, {
          name: 'confirmMissingPhotos',
          missingPhotoCount,
          photoCount,
        }),
    });
    dispatch(baseApi.util.resetApiState());
    toast.showSuccess('Backup restored');
  }

  async function startRestore() {
    const signal = createSignal();
    setStep({ name: 'pick' });
    try {
      await runWithPickedFile(services, uri => restoreFile(uri, signal));
      setStep(null);
    } catch (error) {
      if (error.code === 'RECOVERY_INCOMPLETE') {
        // The cached screens belong to the closed database. The remount would close an error sheet.
        dispatch(baseApi.util.resetApiState());
        toast.showError(error);
        setStep(null);
      } else {
        setStep(signal.aborted ? null : { name: 'error', error });
      }
    }
  }

  return { step, startRestore, cancelRestore: abort, dismissError: () => setStep(null) };
}

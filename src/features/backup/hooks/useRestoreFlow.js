import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { baseApi } from '../../../store/baseApi';
import { countPhoneRecords } from '../operations/countPhoneRecords';
import { inspectBackup } from '../operations/inspectBackup';
import { restoreBackup } from '../operations/restoreBackup';
import { runWithPickedFile } from '../operations/temporaryFiles';
import { throwIfAborted } from '../utils/mapWithProgress';
import { useAbortController } from './useAbortController';

/**
 * Runs a restore from the picker to the remount. `step` is null, or has a `name` and its values:
 * pick; inspect and restore `{ progress }`; confirm `{ backup, phoneCounts, onConfirm }`;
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
    const showProgress = name => progress => setStep({ name, progress });
    setStep({ name: 'inspect' });
    const phoneCounts = isDatabaseDamaged ? null : await countPhoneRecords(services);
    const backup = await inspectBackup(services, {
      uri,
      signal,
      onProgress: showProgress('inspect'),
    });
    if (!(await requestConfirmation(signal, { name: 'confirm', backup, phoneCounts }))) {
      return;
    }
    const { photoCount } = backup.counts;
    await restoreBackup(services, {
      backup,
      isDatabaseDamaged: phoneCounts === null,
      signal,
      onProgress: showProgress('restore'),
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
      setStep(signal.aborted ? null : { name: 'error', error });
    }
  }

  return { step, startRestore, cancelRestore: abort, dismissError: () => setStep(null) };
}

import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { useExportBackupMutation } from '../api/backupApi';
import { useAbortController } from '../hooks/useAbortController';
import { ProgressSheet } from './ProgressSheet';

const LABELS_BY_STAGE = { photos: 'Adding photos', records: 'Adding your records' };

/** "Back up now" with its progress sheet and its result. */
export function ExportButton() {
  const { formatCount } = useFormatters();
  const { createSignal, abort } = useAbortController();
  const [exportBackup, { data: result, error, isLoading, isSuccess }] = useExportBackupMutation();
  const [progress, setProgress] = useState(null);

  async function startExport() {
    setProgress(null);
    await exportBackup({ signal: createSignal(), onProgress: setProgress });
  }

  return (
    <>
      {isSuccess && (
        <Notice
          tone="success"
          message="Backup made. It’s safe once you’ve saved or sent it somewhere off this phone."
        />
      )}
      {isSuccess && result.missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(result.missingPhotoCount, 'photo')} couldn’t be found or read on this phone. Everything else is in the backup.`}
        />
      )}
      {isSuccess && result.damagedPhotoCount > 0 && (
        <Notice
          tone="warning"
          message={`The backup includes ${formatCount(result.damagedPhotoCount, 'damaged photo')} from this phone that may not open. Keep your older backups too.`}
        />
      )}
      {error?.code !== 'CANCELLED' && <ErrorNotice error={error} />}
      <Button label="Back up now" isBusy={isLoading} onPress={startExport} />
      {isLoading && progress?.stage !== 'share' && (
        <ProgressSheet
          title="Making your backup"
          label={LABELS_BY_STAGE[progress?.stage] ?? 'Getting ready'}
          fraction={progress?.fraction}
          onCancel={abort}
        />
      )}
    </>
  );
}

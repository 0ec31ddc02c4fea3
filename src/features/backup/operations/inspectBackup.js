import { createSubtask } from '../../../utils/tasks';
import { readBackupEntries } from '../utils/backupEntries';
import { parseBackupData } from '../utils/parseBackupData';
import { decodeTextEntry } from '../utils/zip/entryCodec';
import { runWithFileReader } from './deviceResources';

/**
 * Validates the version and every record of the archive at `uri`, and writes nothing. Resolves with
 * the `backup` that restoreBackup takes, of which a screen shows `createdAt`, `byteSize` and
 * `counts`.
 */
export function inspectBackup(services, { uri, task }) {
  return runWithFileReader(services, uri, async reader => {
    const { dataEntry, photoEntries } = await readBackupEntries(reader);
    const text = await decodeTextEntry(reader, dataEntry, createSubtask(task, 0, 0.8));
    const { createdAt, records } = await parseBackupData(text, createSubtask(task, 0.8, 1));
    return {
      uri,
      createdAt,
      byteSize: reader.byteSize,
      counts: {
        customerCount: records.customers.length,
        noteCount: records.notes.length,
        photoCount: records.photos.length,
      },
      dataByteSize: dataEntry.uncompressedSize,
      records,
      photoEntries,
    };
  });
}

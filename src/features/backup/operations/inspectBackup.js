import { readBackupEntries } from '../utils/backupEntries';
import { parseBackupData } from '../utils/parseBackupData';
import { decodeEntry } from '../utils/zip/entryCodec';
import { runWithFileReader } from './deviceResources';

/**
 * Validates the version and every record of the archive at `uri`, and writes nothing. Resolves with
 * the `backup` that restoreBackup takes, of which a screen shows `createdAt`, `byteSize` and
 * `counts`. The stages of `onProgress` are the table names of data.json.
 */
export function inspectBackup(services, { uri, signal, onProgress }) {
  return runWithFileReader(services, uri, async reader => {
    const { dataEntry, photoEntries } = await readBackupEntries(reader);
    const text = await decodeEntry(reader, dataEntry, 'string');
    const { createdAt, records } = await parseBackupData(text, { signal, onProgress });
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

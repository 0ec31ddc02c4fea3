import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { AppError, isDiskFullError } from '../utils/errors';

// Each copy gets its own directory. The provider's name may be absent or hold a slash.
const COPY_FILE_NAME = 'picked-file';

async function pickDocument() {
  try {
    // Android providers label zip and CSV files inconsistently, so every type is selectable.
    const [document] = await pick();
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return copy.localUri;
  }
  const error = new Error(`keepLocalCopy failed with copyError: ${copy.copyError}`);
  if (isDiskFullError(error)) {
    throw error;
  }
  throw new AppError(error.message, {
    code: 'FILE_UNREADABLE',
    userMessage:
      'That file is empty or couldn’t be opened. If it’s stored online, download it to this phone and try again.',
  });
}

export const documentPicker = {
  /**
   * Resolves with the chosen file's display name and the URI of a cache copy that the caller
   * deletes, or with null on cancel.
   *
   * @returns {Promise<{name: string, uri: string} | null>}
   */
  async pickFile() {
    const document = await pickDocument();
    return document && { name: document.name ?? '', uri: await copyToCache(document.uri) };
  },
};

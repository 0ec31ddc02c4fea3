import { shareAsync } from 'expo-sharing';

export const shareSheet = {
  /**
   * Resolves when the sheet closes, whether the file was sent or not. The receiver sees the file's
   * own name, and may read the file afterwards: see utils/sharedFiles.js.
   *
   * @param {string} uri
   * @param {{mimeType: string, title?: string}} options
   */
  shareFile: (uri, { mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};

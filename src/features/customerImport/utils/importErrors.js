import { AppError } from '../../../utils/errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;
export const MAX_ROW_COUNT = 25_000;
export const MAX_COLUMN_COUNT = 500;

const SAVE_AS_CSV =
  'Open it in your spreadsheet app, save it as “CSV UTF-8”, and choose that file.';
const SPLIT_FILE = 'Split it into smaller files and import them one at a time.';

const USER_MESSAGES = {
  FILE_TOO_LARGE: `This file is larger than ${MAX_FILE_BYTE_COUNT / BYTES_PER_MEGABYTE} MB. ${SPLIT_FILE}`,
  TOO_MANY_ROWS: `This file has more than ${MAX_ROW_COUNT.toLocaleString('en-US')} rows. ${SPLIT_FILE}`,
  TOO_MANY_COLUMNS: `This file has more than ${MAX_COLUMN_COUNT} columns. Choose a CSV file with one customer on each row.`,
  WORKBOOK: `This is a workbook or a zip file, not a CSV file. ${SAVE_AS_CSV}`,
  DOCUMENT:
    'This is a document, not a CSV file. Export your customers as CSV and choose that file.',
  VCARD:
    'This is a contacts file (.vcf), not a CSV file. Open it to add the people to your phone’s contacts, then import from your contacts.',
  NOT_UTF8: `This file isn’t saved as UTF-8 text, so names could come out garbled. ${SAVE_AS_CSV}`,
  NO_ROWS: 'There are no customers in this file. Check that the export finished, then try again.',
};

/** `code` is a key of USER_MESSAGES, and `message` is technical. */
export function createFileError(code, message) {
  return new AppError(message, { code, userMessage: USER_MESSAGES[code] });
}

export function createQuoteError(rowNumber) {
  return new AppError(`Malformed quoted cell at rowNumber ${rowNumber}`, {
    code: 'MALFORMED_QUOTES',
    userMessage: `Row ${rowNumber} has a quotation mark (") out of place, so the rows after it can’t be read. Remove it, save the file, and try again.`,
  });
}

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw createFileError(
      'FILE_TOO_LARGE',
      `byteCount ${byteCount} exceeds MAX_FILE_BYTE_COUNT ${MAX_FILE_BYTE_COUNT}`,
    );
  }
}

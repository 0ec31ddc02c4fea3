import { AppError } from '../../../utils/errors';
import { MAX_DATA_BYTE_SIZE, MAX_ENTRY_COUNT, MAX_PHOTO_BYTE_SIZE } from './backupLimits';
import { formatByteSize } from './formatByteSize';

const USER_MESSAGES = {
  NOT_A_BACKUP:
    'This file isn’t a Vanbook backup. Look for a zip file whose name starts with “vanbook-backup”.',
  BACKUP_TRUNCATED:
    'This backup is incomplete. It may not have finished copying. Download or copy it again.',
  BACKUP_CORRUPT: 'This backup is damaged and can’t be read. Try another copy or an older backup.',
  BACKUP_UNSUPPORTED:
    'This zip file has a password or a kind of compression that Vanbook can’t open. Use the original backup.',
  BACKUP_TOO_NEW: 'This backup was made by a newer Vanbook. Update the app, then try again.',
  BACKUP_INVALID_RECORD:
    'Some records in this backup aren’t valid. Try another copy or an older backup.',
  BACKUP_DANGLING_ID:
    'Some records in this backup belong to a customer, job or service type that isn’t in it. Try another backup.',
  BACKUP_TOO_LARGE: `This backup is too large. Vanbook handles up to ${MAX_ENTRY_COUNT} files, ${formatByteSize(MAX_DATA_BYTE_SIZE)} of records and ${formatByteSize(MAX_PHOTO_BYTE_SIZE)} a photo.`,
  RECOVERY_INCOMPLETE:
    'The restore didn’t finish. Your backup file is unchanged. Check your phone’s storage, then restore it again.',
  EXPORT_UNREADABLE: 'The backup file wasn’t written correctly. Please try again.',
};

/** `code` is a key of USER_MESSAGES. */
export function createBackupError(code, message, cause) {
  return new AppError(message, { code, userMessage: USER_MESSAGES[code], cause });
}

/** Throws BACKUP_TOO_LARGE when `value`, described by `valueName`, exceeds `limit`. */
export function assertWithinLimit(valueName, value, limit) {
  if (value > limit) {
    throw createBackupError('BACKUP_TOO_LARGE', `${valueName} ${value} exceeds limit ${limit}`);
  }
}

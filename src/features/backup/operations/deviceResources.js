import { AppError } from '../../../utils/errors';
import { formatByteSize } from '../utils/formatByteSize';

// Covers zip headers and file system blocks, and leaves the database room to write.
const RESERVED_BYTE_COUNT = 20_000_000;

export function assertFreeSpace({ files }, requiredByteCount) {
  const missingByteCount = requiredByteCount + RESERVED_BYTE_COUNT - files.getAvailableByteCount();
  if (missingByteCount > 0) {
    throw new AppError(`requiredByteCount ${requiredByteCount} lacks ${missingByteCount} bytes`, {
      code: 'NOT_ENOUGH_SPACE',
      userMessage: `There isn’t enough storage on this phone. Free up ${formatByteSize(missingByteCount)}, then try again.`,
    });
  }
}

export async function runWithScreenAwake({ keepAwake }, task) {
  await keepAwake.activate();
  try {
    return await task();
  } finally {
    await keepAwake.deactivate();
  }
}

/** Resolves with `task(reader)` for the file at `uri`, and closes the file. */
export async function runWithFileReader({ files }, uri, task) {
  const reader = files.openReader(uri);
  try {
    return await task(reader);
  } finally {
    reader.close();
  }
}

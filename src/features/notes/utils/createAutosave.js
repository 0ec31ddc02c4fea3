import { createSerialQueue } from '../../../utils/async';

export const AUTOSAVE_INTERVAL_MS = 300;

/**
 * Calls `write()` at most AUTOSAVE_INTERVAL_MS after each `schedule()`, one call at a time. `write`
 * resolves with true on success; after false, the next `flush()` calls it again.
 */
export function createAutosave(write) {
  const enqueue = createSerialQueue();
  let timer = null;
  let isDirty = false;
  let isSuspended = false;

  async function writeIfDirty() {
    if (isDirty && !isSuspended) {
      isDirty = false;
      const isWritten = await write();
      isDirty ||= !isWritten;
    }
  }

  function flush() {
    clearTimeout(timer);
    timer = null;
    return enqueue(writeIfDirty);
  }

  return {
    flush,
    schedule() {
      isDirty = true;
      // A running timer is not restarted, or continuous typing would never be written.
      timer ??= setTimeout(flush, AUTOSAVE_INTERVAL_MS);
    },
    /** Resolves when no write is in progress. None starts until `resume()`. */
    suspend() {
      isSuspended = true;
      return flush();
    },
    resume() {
      isSuspended = false;
      return flush();
    },
  };
}

import { createYielder } from './async';
import { AppError } from './errors';

// A `task` is `{ signal, onProgress }`: an AbortSignal and `onProgress(fraction)`, both optional.

const MAX_PROGRESS_REPORT_COUNT = 100;

/** Throws an AppError with code 'CANCELLED' when `signal` has aborted. */
export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new AppError('The task was aborted through its signal', { code: 'CANCELLED' });
  }
}

/**
 * Resolves with the awaited `mapItem(item, index)` of each item, one at a time. Before an item it
 * reports the fraction completed, lets the screen update, and rejects if the task has aborted.
 */
export async function mapWithProgress(items, mapItem, { signal, onProgress } = {}) {
  const yieldIfDue = createYielder();
  const itemsPerReport = Math.ceil(items.length / MAX_PROGRESS_REPORT_COUNT);
  const results = [];
  for (let index = 0; index < items.length; index += 1) {
    if (index % itemsPerReport === 0) {
      onProgress?.(index / items.length);
    }
    await yieldIfDue();
    throwIfAborted(signal);
    results.push(await mapItem(items[index], index));
  }
  return results;
}

/** Returns a task that reports its progress as the range `start` to `end` of `task`'s. */
export function createSubtask(task, start, end) {
  return {
    signal: task?.signal,
    onProgress: fraction => task?.onProgress?.(start + fraction * (end - start)),
  };
}

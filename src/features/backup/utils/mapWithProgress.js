import { createYielder } from '../../../utils/async';
import { AppError } from '../../../utils/errors';

export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new AppError('The operation was aborted through its signal', { code: 'CANCELLED' });
  }
}

/**
 * Resolves with `mapItem(item, index)` of each item, one at a time. Between items it lets the screen
 * update, calls `onProgress({ stage, completedCount, totalCount })` and stops if `signal` aborts.
 */
export async function mapWithProgress(items, mapItem, { stage, signal, onProgress }) {
  const yieldIfDue = createYielder();
  const totalCount = items.length;
  const results = [];
  let reportedPercent = null;
  for (const item of items) {
    const completedCount = results.length;
    const percent = Math.floor((100 * completedCount) / totalCount);
    if (percent !== reportedPercent) {
      reportedPercent = percent;
      onProgress?.({ stage, completedCount, totalCount });
    }
    await yieldIfDue();
    throwIfAborted(signal);
    results.push(await mapItem(item, completedCount));
  }
  return results;
}

import { splitIntoChunks } from '../../../utils/arrays';
import { createYielder } from '../../../utils/async';
import { AppError } from '../../../utils/errors';

const CHUNK_SIZE = 100;

/**
 * Awaits `processChunk(chunk)` for each chunk of `items`, letting the screen update in between.
 * Calls `onProgress(fraction)`, and throws an AppError with code 'CANCELLED' once `signal` aborts.
 */
export async function forEachChunk(items, { signal, onProgress }, processChunk) {
  const yieldIfDue = createYielder();
  const chunks = splitIntoChunks(items, CHUNK_SIZE);
  for (const [chunkIndex, chunk] of chunks.entries()) {
    await processChunk(chunk);
    onProgress?.((chunkIndex + 1) / chunks.length);
    await yieldIfDue();
    if (signal?.aborted) {
      throw new AppError(`signal aborted at chunkIndex ${chunkIndex}`, {
        code: 'CANCELLED',
        userMessage: 'Import cancelled. Nobody was added.',
      });
    }
  }
}

/** Returns task options that report their progress as the range `start` to `end` of `task`'s. */
export function createSubtask(task, start, end) {
  return { ...task, onProgress: fraction => task.onProgress?.(start + fraction * (end - start)) };
}

import { createYielder } from '../../../../utils/async';
import { throwIfAborted } from '../../../../utils/tasks';

/**
 * Calls `onChunk(bytes)` for each chunk of a jszip stream, and stops the stream if it throws. jszip
 * schedules chunks with setImmediate, a microtask on Hermes, so the screen updates only in a pause.
 */
export function consumeStream(stream, onChunk, { signal, onProgress } = {}) {
  const yieldIfDue = createYielder();
  let reportedPercent = -1;
  let hasFailed = false;

  function reportPercent(percent) {
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
  }

  return new Promise((resolve, reject) => {
    // A paused stream still emits the remaining output of its current 16 kB of input.
    async function handleChunk(bytes, { percent }) {
      stream.pause();
      try {
        onChunk(bytes);
        reportPercent(Math.floor(percent));
        await yieldIfDue();
        throwIfAborted(signal);
      } catch (error) {
        hasFailed = true;
        reject(error);
      }
      if (!hasFailed) {
        stream.resume();
      }
    }

    stream.on('data', handleChunk).on('error', reject).on('end', resolve).resume();
  });
}

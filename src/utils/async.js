/** Returns `enqueue(task)`, which runs async tasks one at a time and resolves with each result. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the queue only needs the completion.
    lastTask = result.catch(() => {});
    return result;
  };
}

export function sleep(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

const TIME_SLICE_MS = 32;

/**
 * Returns `yieldIfDue()` for a long loop to await. It waits for a timer once per time slice, so
 * that the screen can update. setImmediate is a microtask on Hermes and would not.
 */
export function createYielder(timeSliceMs = TIME_SLICE_MS) {
  let sliceStartMs = performance.now();
  return async function yieldIfDue() {
    if (performance.now() - sliceStartMs >= timeSliceMs) {
      await sleep(0);
      sliceStartMs = performance.now();
    }
  };
}

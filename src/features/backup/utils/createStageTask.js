import { createSubtask } from '../../../utils/tasks';

/**
 * Returns a task for the range `start` to `end` of an operation whose `onProgress` receives
 * `{ stage, fraction }`.
 */
export function createStageTask({ signal, onProgress }, stage, start, end) {
  const reportFraction = fraction => onProgress?.({ stage, fraction });
  return createSubtask({ signal, onProgress: reportFraction }, start, end);
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'vanbook';

// Android rejects while the app has no activity, which must not fail the work in progress.
const ignoreError = () => {};

/** Keeps the screen on from `activate` until `deactivate`. Calls do not nest and never reject. */
export const keepAwake = {
  activate: () => activateKeepAwakeAsync(TAG).catch(ignoreError),
  deactivate: () => deactivateKeepAwake(TAG).catch(ignoreError),
};

import { serializeError } from '../../../utils/errors';
import { syncSquare } from '../operations/syncSquare';
import { invalidateSquareData } from './squareApi';

const IDLE_STATE = { isSyncing: false, error: null };

function createSyncRunner(store, services) {
  const listeners = new Set();
  let state = IDLE_STATE;
  let activeSync = null;

  function setState(nextState) {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  async function performSync(options) {
    try {
      await syncSquare(services, {
        ...options,
        onStart: () => setState({ isSyncing: true, error: null }),
        onChange: () => store.dispatch(invalidateSquareData()),
      });
      setState(IDLE_STATE);
    } catch (error) {
      setState({ isSyncing: false, error: serializeError(error) });
    }
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Starts a sync with the `options` of syncSquare, or joins the active one. Never rejects. */
    runSync(options) {
      activeSync ??= performSync(options).finally(() => {
        activeSync = null;
      });
      return activeSync;
    },

    waitUntilIdle: () => activeSync ?? Promise.resolve(),
  };
}

const runnersByStore = new WeakMap();

/** Returns the runner that every screen shares, so that one sync runs at a time. */
export function getSyncRunner(store, services) {
  if (!runnersByStore.has(store)) {
    runnersByStore.set(store, createSyncRunner(store, services));
  }
  return runnersByStore.get(store);
}

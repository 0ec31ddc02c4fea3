import { createSerialQueue } from '../../../utils/async';
import { serializeError } from '../../../utils/errors';
import { syncSquare } from '../operations/syncSquare';
import { invalidateSquareData } from './squareApi';

const IDLE_STATE = { isSyncing: false, error: null };

function createSyncRunner(store, services) {
  const listeners = new Set();
  let state = IDLE_STATE;
  const enqueue = createSerialQueue();
  let nextSync = null;

  function setState(nextState) {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  async function startNextSync() {
    const { options } = nextSync;
    nextSync = null;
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

    /**
     * Syncs after the active sync, which may have other options or an earlier revision. Calls that
     * wait together share one sync with all of their options. Never rejects.
     */
    runSync({ includesCustomers, isForced }) {
      nextSync ??= { options: {}, completion: enqueue(startNextSync) };
      nextSync.options.includesCustomers ||= includesCustomers;
      nextSync.options.isForced ||= isForced;
      return nextSync.completion;
    },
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

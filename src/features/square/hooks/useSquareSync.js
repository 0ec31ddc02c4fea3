import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../../hooks/useServices';
import { getSyncRunner } from '../api/syncRunner';

function useSyncRunner() {
  return getSyncRunner(useStore(), useServices());
}

/**
 * Syncs a stale cache on mount and after a new sign-in. Returns `{ isSyncing, error, retry }`,
 * which also reflect a sync that another screen started.
 */
export function useSquareSync({ revision }, { includesCustomers = false } = {}) {
  const runner = useSyncRunner();
  const state = useSyncExternalStore(runner.subscribe, runner.getState);

  useEffect(() => {
    runner.runSync({ includesCustomers });
  }, [runner, includesCustomers, revision]);

  return { ...state, retry: () => runner.runSync({ includesCustomers, isForced: true }) };
}

/** Returns `{ isRefreshing, refresh }` for a pull to refresh, which syncs even a fresh cache. */
export function useManualSync({ includesCustomers = false } = {}) {
  const runner = useSyncRunner();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await runner.runSync({ includesCustomers, isForced: true });
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}

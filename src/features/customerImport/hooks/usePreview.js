import { useEffect, useState } from 'react';

/**
 * Runs the memoized `loadPreview(task)` and returns `{ data, error, isError, fraction, refetch }`,
 * shaped like an RTK Query result. Leaving the screen cancels it.
 */
export function usePreview(loadPreview) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function update(values) {
      if (!signal.aborted) {
        setState({ ...values, loadPreview, attemptCount });
      }
    }
    loadPreview({ signal, onProgress: fraction => update({ fraction }) }).then(
      data => update({ data }),
      error => update({ error }),
    );
    return () => controller.abort();
  }, [loadPreview, attemptCount]);

  const isCurrent = state.loadPreview === loadPreview && state.attemptCount === attemptCount;
  const { data, error, fraction = 0 } = isCurrent ? state : {};
  return {
    data,
    error,
    isError: Boolean(error),
    fraction,
    refetch: () => setAttemptCount(count => count + 1),
  };
}

import { useEffect, useRef } from 'react';

/** Returns `createSignal()` for a new task, and `abort()`, which unmounting also calls. */
export function useAbortController() {
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {
    createSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abort: () => controllerRef.current?.abort(),
  };
}

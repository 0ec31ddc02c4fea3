import { useEffect } from 'react';
import { useServices } from '../../../hooks/useServices';
import { discardOrphanTokens } from '../operations/connection';

export function useSquareStartup() {
  const services = useServices();
  useEffect(() => {
    // Nothing reads the tokens while disconnected, so a failure waits for the next launch.
    discardOrphanTokens(services).catch(() => {});
  }, [services]);
}

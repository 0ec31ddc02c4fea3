import { useActiveConnection } from './useActiveConnection';
import { useManualSync } from './useSquareSync';

/** Returns `{ isRefreshing, refresh }`, or null when `customer` has no payments to refresh. */
export function usePaymentRefresh(customer) {
  const connection = useActiveConnection();
  const manualSync = useManualSync();
  return customer?.squareCustomerId && connection?.status === 'connected' ? manualSync : null;
}

import { useGetSquareConnectionQuery } from '../api/squareApi';

/** Returns the connection while Square is in use, which includes awaiting a reconnect, or null. */
export function useActiveConnection() {
  const { data: connection } = useGetSquareConnectionQuery();
  return ['connected', 'reconnectRequired'].includes(connection?.status) ? connection : null;
}

import { updateSquareConnection } from '../../../database/repositories/squareConnectionRepository';
import { upsertSquarePaymentRows } from '../../../database/repositories/squarePaymentRepository';
import { buildSquarePaymentRow } from '../utils/squareRows';

// Covers Square's eventual consistency and an inexact phone clock.
const SYNC_OVERLAP_MS = 24 * 60 * 60 * 1000;

/**
 * Caches every location's payments that changed since `lastSyncAt`, or all of them when it is null.
 * Square cannot list payments by customer.
 */
export async function syncPayments({ client, clock, commit }, lastSyncAt) {
  const startedAt = clock.getNow();
  // A lastSyncAt in the future came from a wrong clock and does not bound what was fetched.
  const updatedSince =
    lastSyncAt && new Date(lastSyncAt) <= startedAt
      ? new Date(Date.parse(lastSyncAt) - SYNC_OVERLAP_MS).toISOString()
      : undefined;
  for (const location of await client.listLocations()) {
    await client.listPayments({ locationId: location.id, updatedSince }, payments => {
      const rows = payments.map(buildSquarePaymentRow).filter(Boolean);
      return commit(transaction => upsertSquarePaymentRows(transaction, rows));
    });
  }
  await commit(transaction =>
    updateSquareConnection(transaction, { lastSyncAt: startedAt.toISOString() }),
  );
}

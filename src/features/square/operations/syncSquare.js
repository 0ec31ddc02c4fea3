import {
  getSquareConnection,
  markReconnectRequired,
} from '../../../database/repositories/squareConnectionRepository';
import { listUnknownPayerIds } from '../../../database/repositories/squareCustomerRepository';
import { getSquareClient } from '../client/squareClient';
import { createSquareError } from '../client/squareErrors';
import { getConnection } from './connection';
import { resolveMerges, syncCustomers } from './syncCustomers';
import { syncPayments } from './syncPayments';

const MAX_CACHE_AGE_MS = 15 * 60 * 1000;

function isStale(syncedAt, now) {
  const ageMs = syncedAt ? now - new Date(syncedAt) : Infinity;
  // A negative age means that the phone's clock was set back.
  return ageMs > MAX_CACHE_AGE_MS || ageMs < 0;
}

/** Returns the context of the sync steps. Its `commit` throws once the connection has changed. */
function createSyncContext(services, connection) {
  const commit = task =>
    services.database.runTransaction(async transaction => {
      const { revision } = await getSquareConnection(transaction);
      if (revision !== connection.revision) {
        throw createSquareError(
          'SQUARE_SUPERSEDED',
          `revision changed from ${connection.revision} to ${revision} during a sync`,
        );
      }
      await task(transaction);
    });
  return { ...services, client: getSquareClient(services), commit };
}

async function runSyncSteps(context, connection, options) {
  const { includesCustomers, isForced, onStart, onChange } = options;
  const isDue = syncedAt => isForced || isStale(syncedAt, context.clock.getNow());
  const areCustomersDue = includesCustomers && isDue(connection.lastCustomerSyncAt);
  // An unknown payer is a new customer, or a linked one whose id changed in a merge.
  const hasUnknownPayers = async () => (await listUnknownPayerIds(context.database)).length > 0;
  if (!areCustomersDue && !isDue(connection.lastSyncAt) && !(await hasUnknownPayers())) {
    return;
  }
  onStart?.();
  if (areCustomersDue) {
    await syncCustomers(context);
    onChange?.();
  }
  await syncPayments(context, connection.lastSyncAt);
  onChange?.();
  if (await hasUnknownPayers()) {
    if (!areCustomersDue) {
      await syncCustomers(context);
    }
    await resolveMerges(context, await listUnknownPayerIds(context.database));
    onChange?.();
  }
}

/**
 * Updates the cached payments, and with `includesCustomers` the customer list, when they are stale
 * or `isForced` is set. Calls `onStart` before the first request and `onChange` after each step.
 * Sends nothing unless connected, and stops without an error after a disconnect, sign-in or restore.
 */
export async function syncSquare(services, options = {}) {
  const connection = await getConnection(services);
  if (connection.status !== 'connected') {
    return;
  }
  try {
    await runSyncSteps(createSyncContext(services, connection), connection, options);
  } catch (error) {
    if (error.code === 'SQUARE_RECONNECT_REQUIRED') {
      await markReconnectRequired(services.database, connection.revision);
      options.onChange?.();
    } else if (error.code !== 'SQUARE_SUPERSEDED') {
      throw error;
    }
  }
}

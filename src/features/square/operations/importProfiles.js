import {
  buildCustomerRow,
  insertCustomerRows,
} from '../../../database/repositories/customerRepository';
import {
  listImportableProfiles,
  listUnlinkedProfiles,
} from '../../../database/repositories/squareMatchRepository';
import { createYielder } from '../../../utils/async';

const PROGRESS_INTERVAL_ROW_COUNT = 100;

/** Inserts a linked customer for each profile in one transaction, and resolves with the count. */
async function insertCustomers(services, profiles, { signal, onProgress } = {}) {
  const { clock, database, generateId, regionCode } = services;
  const now = clock.getNow().toISOString();
  const yieldIfDue = createYielder();
  const rows = [];
  for (const profile of profiles) {
    const identity = { id: generateId(), squareCustomerId: profile.id };
    rows.push(
      buildCustomerRow({ ...profile, ...identity, createdAt: now, updatedAt: now }, regionCode),
    );
    if (rows.length % PROGRESS_INTERVAL_ROW_COUNT === 0) {
      onProgress?.(rows.length / profiles.length);
    }
    await yieldIfDue();
    if (signal?.aborted) {
      return 0;
    }
  }
  return database.runTransaction(async transaction => {
    // Another import may have linked some of the profiles while the rows were built.
    const profileIds = profiles.map(profile => profile.id);
    const unlinkedProfiles = await listUnlinkedProfiles(transaction, profileIds);
    const unlinkedIds = new Set(unlinkedProfiles.map(profile => profile.id));
    const newRows = rows.filter(row => unlinkedIds.has(row.squareCustomerId));
    await insertCustomerRows(transaction, newRows);
    return newRows.length;
  });
}

export async function importProfile(services, squareCustomerId) {
  const profiles = await listUnlinkedProfiles(services.database, [squareCustomerId]);
  return insertCustomers(services, profiles);
}

/**
 * Imports the unskipped profiles that share no phone or email with a customer. `options` holds an
 * abort `signal`, after which nothing is imported, and `onProgress(fraction)`.
 */
export async function importAllProfiles(services, options) {
  return insertCustomers(services, await listImportableProfiles(services.database), options);
}

import {
  buildCustomerRow,
  insertCustomerRows,
} from '../../../database/repositories/customerRepository';
import {
  listImportableProfiles,
  listUnlinkedProfiles,
} from '../../../database/repositories/squareMatchRepository';
import { mapWithProgress } from '../../../utils/tasks';

/** Inserts a linked customer for each profile in one transaction, and resolves with the count. */
async function insertCustomers({ clock, database, generateId, regionCode }, profiles, task) {
  const now = clock.getNow().toISOString();
  function buildRow(profile) {
    const identity = { id: generateId(), squareCustomerId: profile.id };
    return buildCustomerRow(
      { ...profile, ...identity, createdAt: now, updatedAt: now },
      regionCode,
    );
  }
  const rows = await mapWithProgress(profiles, buildRow, task);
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
 * Imports the unskipped profiles that share no phone or email with a customer. An aborted `task`
 * imports nothing.
 */
export async function importAllProfiles(services, task) {
  return insertCustomers(services, await listImportableProfiles(services.database), task);
}

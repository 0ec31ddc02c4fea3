import { updateSquareConnection } from '../../../database/repositories/squareConnectionRepository';
import {
  clearUnlistedSquareIds,
  deleteSquareCustomerRows,
  getSquareCustomerVersions,
  insertUnlistedSquareId,
  listReferencedSquareIds,
  recordSquareMerge,
  upsertSquareCustomerRows,
} from '../../../database/repositories/squareCustomerRepository';
import { splitIntoChunks } from '../../../utils/arrays';
import { createYielder } from '../../../utils/async';
import { buildSquareCustomerRow } from '../utils/squareRows';

const CONCURRENT_LOOKUP_COUNT = 4;
const ROWS_PER_WRITE = 250;
// Half a frame, because the sync runs while the user works on other screens.
const TIME_SLICE_MS = 8;

/** Asks Square for the current id of each of `unlistedIds`, and records the merges among them. */
export async function resolveMerges({ client, commit }, unlistedIds) {
  for (const ids of splitIntoChunks(unlistedIds, CONCURRENT_LOOKUP_COUNT)) {
    const currentIds = await Promise.all(ids.map(id => client.getCurrentCustomerId(id)));
    await commit(async transaction => {
      for (const [index, id] of ids.entries()) {
        const currentId = currentIds[index];
        if (currentId && currentId !== id) {
          await recordSquareMerge(transaction, id, currentId);
        } else {
          await insertUnlistedSquareId(transaction, id);
        }
      }
    });
  }
}

/** Building a row parses the phone, which is slow, so unchanged profiles get no row. */
async function fetchCustomerChanges({ client, database, regionCode }) {
  const cachedVersions = await getSquareCustomerVersions(database);
  const yieldIfDue = createYielder(TIME_SLICE_MS);
  const listedIds = new Set();
  const changedRows = [];
  await client.listCustomers(async profiles => {
    for (const profile of profiles) {
      listedIds.add(profile.id);
      if (!profile.updated_at || profile.updated_at !== cachedVersions.get(profile.id)) {
        changedRows.push(buildSquareCustomerRow(profile, regionCode));
        await yieldIfDue();
      }
    }
  });
  const removedIds = [...cachedVersions.keys()].filter(id => !listedIds.has(id));
  return { listedIds, removedIds, changedRows: changedRows.filter(Boolean) };
}

/** Makes the cached customer list equal to Square's, and moves links across merges. */
export async function syncCustomers(context) {
  const { clock, commit, database } = context;
  const lastCustomerSyncAt = clock.getNow().toISOString();
  const { listedIds, removedIds, changedRows } = await fetchCustomerChanges(context);
  if (removedIds.length > 0) {
    // A removed profile may have been merged with one that was looked up before.
    await commit(clearUnlistedSquareIds);
  }
  // Links move first. Otherwise a merged profile would be offered for import as a new customer.
  const referencedIds = await listReferencedSquareIds(database);
  await resolveMerges(
    context,
    referencedIds.filter(id => !listedIds.has(id)),
  );
  await commit(async transaction => {
    await deleteSquareCustomerRows(transaction, removedIds);
    const yieldIfDue = createYielder(TIME_SLICE_MS);
    for (const rows of splitIntoChunks(changedRows, ROWS_PER_WRITE)) {
      await upsertSquareCustomerRows(transaction, rows);
      await yieldIfDue();
    }
    await updateSquareConnection(transaction, { lastCustomerSyncAt });
  });
}

import { listCustomersForMatching } from '../../../database/repositories/customerImportRepository';
import { getCustomerName } from '../../../utils/customerName';
import { MAX_LONG_TEXT_LENGTH } from '../../../utils/limits';
import { createSubtask, mapWithProgress } from '../../../utils/tasks';
import { normalizeSearchText, splitWords } from '../../../utils/text';
import { buildImportedCustomer } from '../utils/buildImportedCustomer';
import { mergeContactDetails } from '../utils/contactDetails';
import { createMatchKeyReader } from '../utils/createMatchKeyReader';

const LONG_NOTES_REASON = `Notes are longer than ${MAX_LONG_TEXT_LENGTH.toLocaleString('en-US')} characters`;

function getNameKey(customer) {
  return splitWords(customer.sortName ?? normalizeSearchText(getCustomerName(customer))).join(' ');
}

async function groupByName(customers, task) {
  const groups = new Map();
  const nameKeys = await mapWithProgress(customers, getNameKey, task);
  nameKeys.forEach((nameKey, index) => {
    if (!groups.has(nameKey)) {
      groups.set(nameKey, []);
    }
    groups.get(nameKey).push(customers[index]);
  });
  return groups;
}

function mergeCustomers(duplicates) {
  return {
    ...duplicates[0],
    ...buildImportedCustomer(mergeContactDetails(duplicates.map(({ details }) => details))),
    mergedRowCount: duplicates.length,
  };
}

/** Returns one customer per person among `namesakes`, with the details of all of their rows. */
function mergeDuplicates(namesakes, getMatchKeys) {
  const people = [];
  const peopleByKey = new Map();
  for (const customer of namesakes) {
    const keys = getMatchKeys(customer).map(key => `${customer.details.sourceId}\n${key}`);
    const duplicates = keys.map(key => peopleByKey.get(key)).find(Boolean) ?? [];
    if (duplicates.length === 0) {
      people.push(duplicates);
    }
    duplicates.push(customer);
    keys.forEach(key => peopleByKey.set(key, duplicates));
  }
  return people.map(duplicates =>
    duplicates.length > 1 ? mergeCustomers(duplicates) : duplicates[0],
  );
}

function createPreviewRow(customer, isStored) {
  const { contactId, rowNumber } = customer;
  const key = contactId ?? `row ${rowNumber}`;
  if (customer.notes?.length > MAX_LONG_TEXT_LENGTH) {
    const text = getCustomerName(customer);
    return { key, status: 'skipped', rowNumber, text, reason: LONG_NOTES_REASON };
  }
  return { key, status: isStored ? 'existing' : 'new', customer };
}

/** Returns the preview rows for the `imported` customers of one name. */
function compareNamesakes(imported, stored, regionCode) {
  if (imported.length + stored.length === 1) {
    return [createPreviewRow(imported[0], false)];
  }
  const getMatchKeys = createMatchKeyReader(regionCode);
  const storedKeys = new Set(stored.flatMap(getMatchKeys));
  const isStored = customer =>
    storedKeys.size > 0 && getMatchKeys(customer).some(key => storedKeys.has(key));
  return mergeDuplicates(imported, getMatchKeys).map(customer =>
    createPreviewRow(customer, isStored(customer)),
  );
}

/**
 * Compares imported `customers` with each other and with the stored ones, and writes nothing.
 * Resolves with rows in name order: `{ key, status: 'new' | 'existing', customer }`, or
 * `{ key, status: 'skipped', rowNumber, text, reason }`.
 */
export async function buildPreviewRows({ database, regionCode }, customers, task) {
  const storedCustomers = await listCustomersForMatching(database);
  const storedByName = await groupByName(storedCustomers, createSubtask(task, 0, 0.1));
  const importedByName = await groupByName(customers, createSubtask(task, 0.1, 0.3));
  const rowGroups = await mapWithProgress(
    [...importedByName.keys()].sort(),
    nameKey =>
      compareNamesakes(importedByName.get(nameKey), storedByName.get(nameKey) ?? [], regionCode),
    createSubtask(task, 0.3, 1),
  );
  return rowGroups.flat();
}

import { listLinkedSquareIds } from '../../../database/repositories/customerImportRepository';
import {
  buildCustomerRow,
  insertCustomerRows,
} from '../../../database/repositories/customerRepository';
import { buildNoteRow, insertNoteRows } from '../../../database/repositories/noteRepository';
import { getProfile } from '../../../database/repositories/profileRepository';
import { splitIntoChunks } from '../../../utils/arrays';
import { formatIsoDate } from '../../../utils/dates';
import { getDefaultNextDueDate } from '../../../utils/dueDates';
import { createSubtask, mapWithProgress } from '../../../utils/tasks';
import { getLastServiceDate } from '../utils/serviceDates';

const RECORDS_PER_INSERT = 100;

function buildImportedNote(id, customer, date, profile) {
  return {
    id,
    customerId: customer.id,
    serviceTypeId: null,
    date,
    body: '',
    checklist: [],
    nextDueDate: getDefaultNextDueDate({ noteDate: date, profile }),
    addToCalendar: false,
    imported: true,
    createdAt: customer.createdAt,
    updatedAt: customer.updatedAt,
  };
}

async function buildRecords(services, { customers, dateOrder, now }, task) {
  const { database, generateId, regionCode } = services;
  const profile = await getProfile(database);
  const linkedSquareIds = new Set(await listLinkedSquareIds(database));
  const today = formatIsoDate(now);
  const timestamps = { createdAt: now.toISOString(), updatedAt: now.toISOString() };

  function buildRecord(importedCustomer) {
    const customer = { ...importedCustomer, ...timestamps, id: generateId() };
    // A Square customer is linked to at most one customer.
    if (linkedSquareIds.has(customer.squareCustomerId)) {
      customer.squareCustomerId = null;
    }
    linkedSquareIds.add(customer.squareCustomerId);
    const date = dateOrder && getLastServiceDate(customer.details.serviceDates, dateOrder, today);
    return {
      customerRow: buildCustomerRow(customer, regionCode),
      noteRow: date && buildNoteRow(buildImportedNote(generateId(), customer, date, profile)),
    };
  }

  return mapWithProgress(customers, buildRecord, task);
}

async function insertRecords(transaction, records) {
  await insertCustomerRows(
    transaction,
    records.map(record => record.customerRow),
  );
  await insertNoteRows(transaction, records.map(record => record.noteRow).filter(Boolean));
}

/**
 * Adds `customers` from a preview in one transaction. With a `dateOrder`, each last service date
 * becomes a note. Resolves with the receipt that undoImport takes.
 */
export async function importCustomers(services, { customers, dateOrder, task }) {
  const now = services.clock.getNow();
  const records = await buildRecords(
    services,
    { customers, dateOrder, now },
    createSubtask(task, 0, 0.7),
  );
  await services.database.runTransaction(transaction =>
    mapWithProgress(
      splitIntoChunks(records, RECORDS_PER_INSERT),
      chunk => insertRecords(transaction, chunk),
      createSubtask(task, 0.7, 1),
    ),
  );
  return {
    importedAt: now.toISOString(),
    customers: records.map(({ customerRow: { id, squareCustomerId } }) => ({
      id,
      squareCustomerId,
    })),
    noteCount: records.filter(record => record.noteRow).length,
  };
}

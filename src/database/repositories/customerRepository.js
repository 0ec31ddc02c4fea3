import { getCustomerName } from '../../utils/customerName';
import { buildCustomerSearchText } from '../../utils/customerSearch';
import { getEmailMatchKey } from '../../utils/email';
import { getPhoneMatchKey } from '../../utils/phone';
import { normalizeSearchText } from '../../utils/text';
import { getPageParameters, insertRows, upsertRows } from '../statements';

/** The columns that hold the user's data, as opposed to derived ones. */
export const CUSTOMER_COLUMNS = `id, firstName, lastName, phone, email, address, notes,
  squareCustomerId, createdAt, updatedAt`;

// Each clause equals the leading columns of one index in CUSTOMER_SCHEMA.
const ORDER_BY_SORT_KEY = {
  name: 'sortName, id',
  lastJob: 'lastJobDate DESC, sortName, id',
  nextDue: 'nextDueDate IS NULL, nextDueDate, sortName, id',
};

/**
 * Returns the table row for `customer`, derived columns included. Parsing the phone is slow, so a
 * bulk caller builds its rows before the transaction and yields between them.
 */
export function buildCustomerRow(customer, regionCode) {
  const phoneKey = getPhoneMatchKey(customer.phone, regionCode);
  return {
    id: customer.id,
    firstName: customer.firstName,
    lastName: customer.lastName,
    phone: customer.phone,
    email: customer.email,
    address: customer.address,
    notes: customer.notes,
    squareCustomerId: customer.squareCustomerId,
    createdAt: customer.createdAt,
    updatedAt: customer.updatedAt,
    sortName: normalizeSearchText(getCustomerName(customer)),
    searchText: buildCustomerSearchText({ ...customer, phoneKey }),
    phoneKey,
    emailKey: getEmailMatchKey(customer.email),
  };
}

/** `rows` come from buildCustomerRow. */
export async function insertCustomerRows(database, rows) {
  await insertRows(database, 'customer', rows);
}

/** `row` comes from buildCustomerRow. An update keeps createdAt and the Square link. */
export async function upsertCustomerRow(database, row) {
  await upsertRows(database, 'customer', [row], {
    immutableColumns: ['createdAt', 'squareCustomerId'],
  });
}

export function getCustomer(database, id) {
  return database.getFirst(
    `SELECT ${CUSTOMER_COLUMNS}, lastJobDate, nextDueDate FROM customer WHERE id = ?`,
    [id],
  );
}

export function listAllCustomers(database) {
  return database.getAll(`SELECT ${CUSTOMER_COLUMNS} FROM customer ORDER BY sortName, id`);
}

export async function countCustomers(database) {
  const row = await database.getFirst('SELECT count(*) AS customerCount FROM customer');
  return row.customerCount;
}

/**
 * Returns one page of the customers whose searchText contains every term. `earlierServices` holds
 * the `{ name, dueDate }` of Due entries other than the latest note's.
 */
export async function listCustomerPage(database, { searchTerms, sortKey, pageIndex }) {
  const conditions = ['TRUE', ...searchTerms.map(() => 'instr(searchText, ?)')];
  const rows = await database.getAll(
    `SELECT id, firstName, lastName, phone, address, lastJobDate, nextDueDate, (
       SELECT json_group_array(json_object('name', serviceType.name, 'dueDate', dueEntry.dueDate))
       FROM dueEntry
       JOIN serviceNote ON serviceNote.id = dueEntry.noteId
       JOIN serviceType ON serviceType.id = serviceNote.serviceTypeId
       WHERE dueEntry.customerId = customer.id AND EXISTS (
         SELECT 1 FROM serviceNote AS later
         WHERE later.customerId = customer.id AND (later.date, later.createdAt, later.id)
           > (serviceNote.date, serviceNote.createdAt, serviceNote.id)
       )
     ) AS earlierServices
     FROM customer WHERE ${conditions.join(' AND ')}
     ORDER BY ${ORDER_BY_SORT_KEY[sortKey]} LIMIT ? OFFSET ?`,
    [...searchTerms, ...getPageParameters(pageIndex)],
  );
  return rows.map(row => ({ ...row, earlierServices: JSON.parse(row.earlierServices) }));
}

/** Returns `{ firstName, lastName }` of a customer other than `id` with `phoneKey`, or null. */
export function findOtherCustomerByPhoneKey(database, id, phoneKey) {
  return database.getFirst(
    'SELECT firstName, lastName FROM customer WHERE phoneKey = ? AND id != ? LIMIT 1',
    [phoneKey, id],
  );
}

/** Returns `{ firstName, lastName }` of a customer other than `id` with `emailKey`, or null. */
export function findOtherCustomerByEmailKey(database, id, emailKey) {
  return database.getFirst(
    'SELECT firstName, lastName FROM customer WHERE emailKey = ? AND id != ? LIMIT 1',
    [emailKey, id],
  );
}

/** Cascades to the customer's notes, photo rows and drafts. */
export async function deleteCustomerRow(database, id) {
  await database.run('DELETE FROM customer WHERE id = ?', [id]);
}

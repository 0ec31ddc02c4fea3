import Papa from 'papaparse';
import { encodeCell, LITERAL_MARKER } from './cells';

// Excel reads a CSV file as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';

const encodeText = value => encodeCell(value ?? '');

const CELL_GETTERS_BY_HEADER = {
  'First name': customer => encodeText(customer.firstName),
  'Last name': customer => encodeText(customer.lastName),
  Phone: customer => (customer.phone ? LITERAL_MARKER + customer.phone : ''),
  Email: customer => encodeText(customer.email),
  Address: customer => encodeText(customer.address),
  Notes: customer => encodeText(customer.notes),
  'Last service date': customer => customer.lastJobDate,
  'Next due date': customer => customer.nextDueDate,
  'Square customer ID': customer => encodeText(customer.squareCustomerId),
  // Keeps two customers with the same name and phone apart in a later import.
  'Vanbook ID': customer => encodeText(customer.id),
};

/** Returns the text of a CSV file from which parseCustomerCsv reads the same `customers`. */
export function buildCustomerCsv(customers) {
  const cellGetters = Object.values(CELL_GETTERS_BY_HEADER);
  const table = {
    fields: Object.keys(CELL_GETTERS_BY_HEADER),
    data: customers.map(customer => cellGetters.map(getCell => getCell(customer))),
  };
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { quotes: true })}\r\n`;
}

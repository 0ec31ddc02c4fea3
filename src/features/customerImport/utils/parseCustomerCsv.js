import { joinPresent } from '../../../utils/text';
import { buildImportedCustomer } from './buildImportedCustomer';
import { decodeCell } from './cells';
import { mergeContactDetails } from './contactDetails';
import { createRowReader } from './createRowReader';
import { decodeCsvText } from './decodeCsvText';
import { detectColumnMapping } from './detectColumnMapping';
import { readCsvTable } from './readCsvTable';

// A report's total or its print time.
const FOOTER_PATTERN = /^(sub|grand )?totals?:?[\s\d]*$|\b\d{4}\b.*\d:\d\d/i;
// Ends a table that was copied from a chat.
const CODE_FENCE = '```';

function isFooter({ firstName, fullNames, phones, emails }) {
  const hasPerson = firstName || phones.length > 0 || emails.length > 0;
  const [fullName = ''] = fullNames;
  return (!hasPerson && FOOTER_PATTERN.test(fullName)) || (firstName || fullName) === CODE_FENCE;
}

function isRepeatedHeader(cells, columns) {
  return columns.every(({ index, header }) => header && decodeCell(cells[index] ?? '') === header);
}

/** Returns `{ row, detailsList }` per customer. Rows with one source id and name are one customer. */
function groupRows(rows, readRow) {
  const groups = new Map();
  for (const row of rows) {
    const details = readRow(row.cells);
    const { sourceId, firstName, lastName, fullNames } = details;
    const key = sourceId ? `${sourceId}\n${firstName + lastName || fullNames[0]}` : row;
    if (groups.has(key)) {
      groups.get(key).detailsList.push(details);
    } else {
      groups.set(key, { row, detailsList: [details] });
    }
  }
  return [...groups.values()];
}

/**
 * Reads the customers in the `bytes` of a CSV file. Throws an AppError for a file it cannot read.
 *
 * @param {Uint8Array} bytes
 * @param {object[]} [correctedMapping] An earlier result's columnMapping with changed fields.
 * @returns {{ customers: object[], skippedRows: object[], columnMapping: object[] }} A customer is
 *   buildImportedCustomer's result with its `rowNumber`. A skipped row is `{ rowNumber, text,
 *   reason }`.
 */
export function parseCustomerCsv(bytes, correctedMapping) {
  const table = readCsvTable(decodeCsvText(bytes));
  const columnMapping = correctedMapping ?? detectColumnMapping(table);
  const customers = [];
  const skippedRows = [];

  function skipRow({ rowNumber, cells }, reason) {
    skippedRows.push({ rowNumber, text: joinPresent(cells.map(decodeCell), ', '), reason });
  }

  for (const { row, detailsList } of groupRows(table.rows, createRowReader(columnMapping))) {
    const details = detailsList.length > 1 ? mergeContactDetails(detailsList) : detailsList[0];
    const customer = buildImportedCustomer(details);
    if (!customer) {
      skipRow(row, 'No name, company, email or phone');
    } else if (isFooter(details) || isRepeatedHeader(row.cells, columnMapping)) {
      skipRow(row, 'A heading or footer, not a customer');
    } else {
      customers.push({ ...customer, rowNumber: row.rowNumber });
    }
  }
  return { customers, skippedRows, columnMapping };
}

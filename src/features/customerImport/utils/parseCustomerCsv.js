import { createSubtask, mapWithProgress } from '../../../utils/tasks';
import { joinPresent } from '../../../utils/text';
import { buildImportedCustomer } from './buildImportedCustomer';
import { decodeCell } from './cells';
import { mergeContactDetails } from './contactDetails';
import { createRowReader } from './createRowReader';
import { decodeCsvText } from './decodeCsvText';
import { detectColumnMapping } from './detectColumnMapping';
import { readCsvTable } from './readCsvTable';

const HEADING_REASON = 'A heading or footer, not a customer';
// A list's title, its total or its print time.
const HEADING_PATTERN =
  /\b(customers|clients|contacts|(customer|client|contact) list)\b|^(printed|exported)\b|^(sub|grand )?totals?:?[\s\d]*$|\b\d{4}\b.*\d:\d\d/i;
// Ends a table that was copied from a chat.
const CODE_FENCE = '```';

function isHeadingOrFooter({ firstName, fullNames, phones, emails }) {
  const hasPerson = firstName || phones.length > 0 || emails.length > 0;
  const [fullName = ''] = fullNames;
  return (!hasPerson && HEADING_PATTERN.test(fullName)) || (firstName || fullName) === CODE_FENCE;
}

function isRepeatedHeader(cells, columns) {
  return columns.every(({ index, header }) => header && decodeCell(cells[index] ?? '') === header);
}

/** Returns `{ row, detailsList }` per customer. Rows with one source id and name are one customer. */
function groupRows(rows, detailsByIndex) {
  const groups = new Map();
  rows.forEach((row, index) => {
    const details = detailsByIndex[index];
    const { sourceId, firstName, lastName, fullNames } = details;
    const key = sourceId ? `${sourceId}\n${firstName + lastName || fullNames[0]}` : row;
    if (groups.has(key)) {
      groups.get(key).detailsList.push(details);
    } else {
      groups.set(key, { row, detailsList: [details] });
    }
  });
  return [...groups.values()];
}

function createSkippedRow({ rowNumber, cells }, reason) {
  return { rowNumber, text: joinPresent(cells.map(decodeCell), ', '), reason };
}

/** Returns a customer, or a skipped row. */
function convertGroup({ row, detailsList }, columnMapping) {
  const details = detailsList.length > 1 ? mergeContactDetails(detailsList) : detailsList[0];
  const customer = buildImportedCustomer(details);
  if (!customer) {
    return createSkippedRow(row, 'No name, company, email or phone');
  }
  if (isHeadingOrFooter(details) || isRepeatedHeader(row.cells, columnMapping)) {
    return createSkippedRow(row, HEADING_REASON);
  }
  return { ...customer, rowNumber: row.rowNumber };
}

/**
 * Resolves with `{ customers, skippedRows, columnMapping }` for the `bytes` of a CSV file, and
 * rejects with an AppError for a file it cannot read. A customer is buildImportedCustomer's result
 * with its `rowNumber`, and a skipped row is `{ rowNumber, text, reason }`. `correctedMapping` is an
 * earlier result's columnMapping with changed fields.
 */
export async function parseCustomerCsv(bytes, { correctedMapping, regionCode, task } = {}) {
  const table = readCsvTable(decodeCsvText(bytes));
  const columnMapping = correctedMapping ?? detectColumnMapping(table);
  const readRow = createRowReader(columnMapping, regionCode);
  const detailsByIndex = await mapWithProgress(
    table.rows,
    row => readRow(row.cells),
    createSubtask(task, 0, 0.6),
  );
  const results = await mapWithProgress(
    groupRows(table.rows, detailsByIndex),
    group => convertGroup(group, columnMapping),
    createSubtask(task, 0.6, 1),
  );
  return {
    customers: results.filter(result => !result.reason),
    skippedRows: [
      ...table.guessedHeadingRows.map(row => createSkippedRow(row, HEADING_REASON)),
      ...results.filter(result => result.reason),
    ],
    columnMapping,
  };
}

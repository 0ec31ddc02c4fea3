import Papa from 'papaparse';
import { isEmailAddress } from '../../../utils/email';
import { decodeCell } from './cells';
import { isPhoneNumber } from './contactValues';
import { createFileError, createQuoteError, MAX_ROW_COUNT } from './importErrors';
import { parseHeader } from './parseHeader';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 32_768;
const HEADER_SEARCH_ROW_COUNT = 25;
const MAX_HEADER_LENGTH = 60;

const isBlankRow = cells => cells.every(cell => !cell.trim());

function hasContactValue(cells) {
  return cells.some(cell => isEmailAddress(cell.trim()) || isPhoneNumber(decodeCell(cell)));
}

function countKnownHeaders(cells) {
  if (hasContactValue(cells)) {
    return 0;
  }
  const headers = cells.filter(cell => cell && cell.length <= MAX_HEADER_LENGTH);
  return headers.filter(header => parseHeader(header).field).length;
}

/** Papa Parse opens a quoted cell only at its first character. */
function removeSpacesBeforeQuotes(text, delimiter) {
  return text.replace(new RegExp(`([${delimiter}]) +"(?=[^"${delimiter}\r\n])`, 'g'), '$1"');
}

/**
 * Returns the delimiter and row that yield the most known headers, or null without any. Papa
 * Parse's own guess needs rows of equal length, which title rows defeat.
 */
function findKnownHeader(prefix, newline) {
  let best = null;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(removeSpacesBeforeQuotes(prefix, delimiter), {
      delimiter,
      newline,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    let contactRowCount = 0;
    for (const [rowIndex, cells] of data.entries()) {
      const headerCount = countKnownHeaders(cells);
      contactRowCount += Number(hasContactValue(cells));
      // Below rows of contact values, a known word such as "PO Box 7" is more likely data.
      if (headerCount > Math.max(contactRowCount, best?.headerCount ?? 0)) {
        best = { delimiter, rowNumber: rowIndex + 1, headerCount };
      }
    }
  }
  return best;
}

function parseRows(text, { delimiter, newline, firstRowNumber }) {
  const rows = [];
  let rowNumber = 0;
  Papa.parse(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline,
    step({ data: cells, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw createQuoteError(rowNumber);
      }
      if (rowNumber >= firstRowNumber && !isBlankRow(cells)) {
        cells.push(cells.pop().replace(/\r$/, ''));
        rows.push({ rowNumber, cells });
      }
      // The header is the one row beyond the limit.
      if (rows.length > MAX_ROW_COUNT + 1) {
        throw createFileError('TOO_MANY_ROWS', `rowCount exceeds MAX_ROW_COUNT ${MAX_ROW_COUNT}`);
      }
    },
  });
  return rows;
}

/** A first row of unknown words is a header when it has a known one or the next row has data. */
function startsWithHeader([firstRow, secondRow]) {
  return (
    countKnownHeaders(firstRow.cells) > 0 ||
    (!hasContactValue(firstRow.cells) && hasContactValue(secondRow?.cells ?? []))
  );
}

/**
 * Returns `{ headers, rows }` without title rows and blank rows. A row is `{ rowNumber, cells }`,
 * numbered as a spreadsheet shows it. `headers` is empty for a file without a header row.
 */
export function readCsvTable(text) {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  const { meta } = Papa.parse(prefix, { preview: 1, skipEmptyLines: 'greedy' });
  // Splitting at line feeds also reads a file that mixes them with CRLF.
  const newline = meta.linebreak === '\r' ? '\r' : '\n';
  const header = findKnownHeader(prefix, newline);
  const rows = parseRows(text, {
    delimiter: header?.delimiter ?? meta.delimiter,
    newline,
    firstRowNumber: header?.rowNumber ?? 1,
  });
  const headers = rows.length > 0 && startsWithHeader(rows) ? rows.shift().cells : [];
  if (rows.length === 0) {
    throw createFileError('NO_ROWS', 'The file has no data rows');
  }
  return { headers: headers.map(decodeCell), rows };
}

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
// Excel takes its delimiter from this first line, and does not show it as a row.
const SEPARATOR_LINE_PATTERN = /^"?sep=."?(?:\r\n?|\n)/i;

const isBlankRow = cells => cells.every(cell => !cell.trim());
const countFilledCells = cells => cells.filter(cell => cell.trim()).length;
const isContactValue = cell => isEmailAddress(cell.trim()) || isPhoneNumber(decodeCell(cell));
const hasContactValue = cells => cells.some(isContactValue);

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

/** Returns the row with the most known headers under `delimiter`, and the contact row count. */
function measureLayout(prefix, delimiter, newline) {
  const { data } = Papa.parse(removeSpacesBeforeQuotes(prefix, delimiter), {
    delimiter,
    newline,
    preview: HEADER_SEARCH_ROW_COUNT,
  });
  const layout = { delimiter, newline, firstRowNumber: 1, headerCount: 0, contactRowCount: 0 };
  for (const [rowIndex, cells] of data.entries()) {
    const headerCount = countKnownHeaders(cells);
    layout.contactRowCount += Number(hasContactValue(cells));
    // Below rows of contact values, a known word such as "PO Box 7" is more likely data.
    if (headerCount > Math.max(layout.contactRowCount, layout.headerCount)) {
      Object.assign(layout, { firstRowNumber: rowIndex + 1, headerCount });
    }
  }
  return layout;
}

/**
 * Returns the layout with the most known headers, then the most contact rows. Papa Parse's guess
 * only breaks a tie, because title rows and commas in addresses mislead it.
 */
function detectLayout(text) {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  const { meta } = Papa.parse(prefix, { preview: 1, skipEmptyLines: 'greedy' });
  // Splitting at line feeds also reads a file that mixes them with CRLF.
  const newline = meta.linebreak === '\r' ? '\r' : '\n';
  const [layout] = [...new Set([meta.delimiter, ...DELIMITERS])]
    .map(delimiter => measureLayout(prefix, delimiter, newline))
    .sort(
      (left, right) =>
        right.headerCount - left.headerCount || right.contactRowCount - left.contactRowCount,
    );
  return layout;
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

/**
 * Returns the count of rows up to and including a header of unknown words, or 0. Such a header has
 * no number, has a word above the first phone or email, and follows nothing but titles.
 */
function countUnknownHeadingRows(rows) {
  const index = rows.findIndex(row => countFilledCells(row.cells) > 1);
  const cells = rows[index]?.cells ?? [];
  const contactIndex = rows[index + 1]?.cells.findIndex(isContactValue) ?? -1;
  const isHeader = cells[contactIndex]?.trim() && !cells.some(cell => /\d\d|^\s*\d|@/.test(cell));
  return isHeader ? index + 1 : 0;
}

function isTitleOnly([{ cells }, secondRow]) {
  return !secondRow && countFilledCells(cells) === 1 && !hasContactValue(cells);
}

/**
 * Returns `{ headers, rows, guessedHeadingRows }`. A row is `{ rowNumber, cells }`, numbered as a
 * spreadsheet shows it. `rows` holds no blank row and nothing above a known header. `headers` is
 * empty for a file without a header row.
 */
export function readCsvTable(fileText) {
  const text = fileText.replace(SEPARATOR_LINE_PATTERN, '');
  const layout = detectLayout(text);
  const rows = parseRows(text, layout);
  const hasKnownHeader = layout.headerCount > 0;
  const headingRows = rows.splice(0, hasKnownHeader ? 1 : countUnknownHeadingRows(rows));
  if (rows.length === 0 || (headingRows.length === 0 && isTitleOnly(rows))) {
    throw createFileError('NO_ROWS', 'The file has no data rows');
  }
  return {
    headers: headingRows.at(-1)?.cells.map(decodeCell) ?? [],
    rows,
    guessedHeadingRows: hasKnownHeader ? [] : headingRows,
  };
}

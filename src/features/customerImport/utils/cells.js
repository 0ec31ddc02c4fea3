// A leading apostrophe is the spreadsheet convention for literal text. The export adds it to each
// value that a spreadsheet would evaluate or that the import would alter, and the import removes it.
export const LITERAL_MARKER = "'";

/** Google Contacts joins several values in one cell with this. */
const VALUE_SEPARATOR = ':::';

const FORMULA_START_PATTERN = /^['=+\-@＝＋－＠]/;
const NUMERIC_PATTERN = /^[\d(][\d\s().,/:e+-]*$/i;
const WRAPPED_VALUE_PATTERN = /^(?:="(.*)"|"")$/s;
const NON_ASCII_OR_CONTROL_PATTERN = /[^ -~]/;
// Control characters other than tab and line feed, zero-width spaces and direction marks.
const INVISIBLE_PATTERN = /[\0-\x08\x0B-\x1F\x7F\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g;

/** Trims `text`, and normalizes its line ends, no-break spaces, accents and invisible characters. */
export function cleanText(text) {
  if (!NON_ASCII_OR_CONTROL_PATTERN.test(text)) {
    return text.trim();
  }
  return text
    .replace(/\r\n?|\v/g, '\n')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\u00A0\u202F]/g, ' ')
    .normalize('NFC')
    .trim();
}

function requiresMarker(value) {
  return (
    FORMULA_START_PATTERN.test(value) ||
    NUMERIC_PATTERN.test(value) ||
    value.includes(VALUE_SEPARATOR) ||
    value === '""' ||
    cleanText(value) !== value
  );
}

/** The apostrophe of a name such as 't Hart is no marker, because the rest does not require one. */
function isLiteralCell(cell) {
  return cell[0] === LITERAL_MARKER && requiresMarker(cell.slice(1));
}

/** Returns the cell that decodeCell reads as `value` and that no spreadsheet evaluates. */
export function encodeCell(value) {
  return requiresMarker(value) ? LITERAL_MARKER + value : value;
}

export function decodeCell(cell) {
  if (isLiteralCell(cell)) {
    return cell.slice(1);
  }
  const text = cleanText(cell);
  return text.endsWith('"') ? text.replace(WRAPPED_VALUE_PATTERN, '$1').trim() : text;
}

/** Returns the values of a cell that may hold several. Empty values keep their index. */
export function decodeCellValues(cell) {
  const text = decodeCell(cell);
  return isLiteralCell(cell) ? [text] : text.split(VALUE_SEPARATOR).map(value => value.trim());
}

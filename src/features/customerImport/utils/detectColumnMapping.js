import { isEmailAddress } from '../../../utils/email';
import { decodeCell } from './cells';
import { isPhoneNumber } from './contactValues';
import { createFileError, MAX_COLUMN_COUNT } from './importErrors';
import { parseHeader } from './parseHeader';
import { parseServiceDate } from './serviceDates';

const SAMPLE_COUNT = 20;
const MIN_UNLABELED_PHONE_DIGIT_COUNT = 10;
const PHONE_HEADER_PATTERN = /phone|\b(tel|mob|cell)/i;
const IDENTIFIER_HEADER_PATTERN = /id\b|ref|account|acct|invoice|serial|date|created/i;
const LAST_SERVICE_HEADER_PATTERN =
  /^last\b.*\b(servic|visit|job|clean|inspect|check|tune|cut|done)/i;
// This header stands above names in some sheets and above phones or emails in others.
const AMBIGUOUS_HEADER_PATTERN = /^contact$/i;
const NAME_FIELDS = ['firstName', 'lastName', 'fullName', 'company'];

/** Returns the first values of each column, indexed by column. An empty column has no entry. */
function collectSamples(rows) {
  const samplesByIndex = [];
  for (const { cells } of rows) {
    for (let index = 0; index < cells.length; index += 1) {
      if (cells[index] && samplesByIndex[index]?.length !== SAMPLE_COUNT) {
        const text = decodeCell(cells[index]);
        if (text) {
          (samplesByIndex[index] ??= []).push(text);
        }
      }
    }
  }
  return samplesByIndex;
}

function hasMajority(samples, predicate) {
  return samples.filter(predicate).length > samples.length / 2;
}

function inferFieldFromValues(header, samples) {
  const isMajority = predicate => hasMajority(samples, predicate);
  if (isMajority(isEmailAddress)) {
    return 'email';
  }
  const isPhoneColumn = PHONE_HEADER_PATTERN.test(header)
    ? isMajority(text => /\d{3}/.test(text))
    : !IDENTIFIER_HEADER_PATTERN.test(header) &&
      isMajority(text => isPhoneNumber(text, MIN_UNLABELED_PHONE_DIGIT_COUNT));
  if (isPhoneColumn) {
    return 'phone';
  }
  if (header) {
    return LAST_SERVICE_HEADER_PATTERN.test(header) && isMajority(parseServiceDate)
      ? 'lastService'
      : null;
  }
  // A column without a header is kept, because it may be the overflow of an unquoted comma.
  return isMajority(text => /^\d+\w? \p{L}+ \p{L}/u.test(text)) ? 'address' : 'notes';
}

function detectField(header, samples) {
  const { field } = parseHeader(header);
  return field && !AMBIGUOUS_HEADER_PATTERN.test(header)
    ? field
    : (inferFieldFromValues(header, samples) ?? field);
}

/** Assigns the name to the first unassigned text column, or to two columns of single words. */
function assignNameFields(columns, samplesByIndex) {
  const [column, nextColumn] = columns.filter(
    ({ header, field, example }) =>
      (field === null || (!header && field === 'notes')) && /^\p{L}/u.test(example),
  );
  const hasSingleWords = ({ header, index }) =>
    !header && hasMajority(samplesByIndex[index], text => /^[\p{L}'’-]+$/u.test(text));
  if (
    nextColumn &&
    nextColumn.index === column.index + 1 &&
    [column, nextColumn].every(hasSingleWords)
  ) {
    column.field = 'firstName';
    nextColumn.field = 'lastName';
  } else if (column) {
    column.field = 'fullName';
  }
}

/**
 * Returns `{ index, header, field, example }` for each column that holds data. `field` is a key of
 * HEADER_SYNONYMS, or null for a column that is not imported.
 */
export function detectColumnMapping({ headers, rows }) {
  const samplesByIndex = collectSamples(rows);
  const columns = samplesByIndex.flatMap((samples, index) => {
    const header = headers[index] ?? '';
    return { index, header, field: detectField(header, samples), example: samples[0] };
  });
  if (columns.length > MAX_COLUMN_COUNT) {
    throw createFileError(
      'TOO_MANY_COLUMNS',
      `columnCount ${columns.length} exceeds MAX_COLUMN_COUNT ${MAX_COLUMN_COUNT}`,
    );
  }
  if (!headers.some(header => NAME_FIELDS.includes(parseHeader(header).field))) {
    assignNameFields(columns, samplesByIndex);
  }
  return columns;
}

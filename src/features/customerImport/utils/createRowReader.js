import { isEmailAddress } from '../../../utils/email';
import { joinPresent } from '../../../utils/text';
import { groupAddressColumns, readAddresses } from './addresses';
import { decodeCell, decodeCellValues, LITERAL_MARKER } from './cells';
import { createContactDetails } from './contactDetails';
import { createPhone, isPhoneNumber, splitEmails, splitPhones } from './contactValues';
import { HEADER_QUALIFIERS } from './headerSynonyms';
import { parseHeader } from './parseHeader';
import { parseServiceDate } from './serviceDates';

const toSingleLine = text => text.replace(/\s*\n\s*/g, ' ');

function readLabeledNote(details, text, { header }) {
  if (text.toLowerCase() !== 'false') {
    details.notes.push(joinPresent([header.replace(/ - Value$/i, ''), text], ': '));
  }
}

function readNamePart(details, text, column) {
  // "First name 2" is a second person's.
  if (column.lineNumber > 1 && details[column.field]) {
    readLabeledNote(details, text, column);
  } else {
    details[column.field] = joinPresent([details[column.field], toSingleLine(text)], ' ');
  }
}

function readPhones(details, text, { index, labelIndex }, { cells, regionCode }) {
  const cell = cells[index];
  if (cell[0] === LITERAL_MARKER) {
    details.phones.push({ ...createPhone(cell.slice(1), ''), isCallable: true });
  } else if (isEmailAddress(text)) {
    details.emails.push(text);
  } else {
    const label = decodeCell(cells[labelIndex] ?? '');
    for (const value of decodeCellValues(cell)) {
      details.phones.push(...splitPhones(value, label, regionCode));
    }
  }
}

function readEmails(details, text, column, row) {
  if (isPhoneNumber(text)) {
    readPhones(details, text, column, row);
  } else {
    details.emails.push(...decodeCellValues(row.cells[column.index]).flatMap(splitEmails));
  }
}

function readServiceDate(details, text, column) {
  const serviceDate = parseServiceDate(text);
  if (serviceDate) {
    details.serviceDates.push(serviceDate);
  } else {
    readLabeledNote(details, text, column);
  }
}

// Each reader adds the decoded, non-empty `text` of one cell to `details`.
const READERS_BY_FIELD = {
  firstName: readNamePart,
  middleName: readNamePart,
  lastName: readNamePart,
  nameSuffix: readNamePart,
  fullName: (details, text) => details.fullNames.push(toSingleLine(text)),
  company: (details, text) => details.companies.push(toSingleLine(text)),
  phone: readPhones,
  email: readEmails,
  notes: (details, text) => details.notes.push(text),
  labeledNote: readLabeledNote,
  lastService: readServiceDate,
  squareCustomerId(details, text) {
    details.squareCustomerId = text;
  },
  // Jobber appends the property's id to the client's.
  sourceId(details, text) {
    details.sourceId = text.split('_')[0];
  },
};

function parseColumns(columnMapping) {
  const columns = columnMapping.map(column => ({
    ...parseHeader(column.header),
    ...column,
    lineNumber: Number(/\d+$/.exec(column.header)?.[0] ?? 0),
  }));
  const labelColumns = columns.filter(column => column.field === 'phoneLabel');
  return columns.map(column => ({
    ...column,
    labelIndex: labelColumns.find(label => label.groupNumber === column.groupNumber)?.index,
  }));
}

function compareColumns(left, right) {
  return (
    left.rank - right.rank ||
    HEADER_QUALIFIERS.indexOf(left.qualifier) - HEADER_QUALIFIERS.indexOf(right.qualifier) ||
    left.groupNumber - right.groupNumber ||
    left.lineNumber - right.lineNumber
  );
}

/** Returns `readRow(cells)`, which returns a row's contact details under `columnMapping`. */
export function createRowReader(columnMapping, regionCode) {
  const columns = parseColumns(columnMapping);
  const addressGroups = groupAddressColumns(columns);
  const valueColumns = columns.filter(({ field }) => READERS_BY_FIELD[field]).sort(compareColumns);

  return function readRow(cells) {
    const details = createContactDetails({ addresses: readAddresses(addressGroups, cells) });
    for (const column of valueColumns) {
      const text = cells[column.index] && decodeCell(cells[column.index]);
      if (text) {
        READERS_BY_FIELD[column.field](details, text, column, { cells, regionCode });
      }
    }
    return details;
  };
}

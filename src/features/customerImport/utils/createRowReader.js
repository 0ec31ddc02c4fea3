import { joinPresent } from '../../../utils/text';
import { groupAddressColumns, readAddresses } from './addresses';
import { decodeCell, decodeCellValues, LITERAL_MARKER } from './cells';
import { createContactDetails } from './contactDetails';
import { createPhone, splitEmails, splitPhones } from './contactValues';
import { HEADER_QUALIFIERS } from './headerSynonyms';
import { parseHeader } from './parseHeader';
import { parseServiceDate } from './serviceDates';

const toSingleLine = text => text.replace(/\s*\n\s*/g, ' ');

function readNamePart(details, text, { field }) {
  details[field] = joinPresent([details[field], toSingleLine(text)], ' ');
}

function readLabeledNote(details, text, { header }) {
  if (text.toLowerCase() !== 'false') {
    details.notes.push(joinPresent([header.replace(/ - Value$/i, ''), text], ': '));
  }
}

function readPhones(details, _text, { index, labelIndex }, cells) {
  const cell = cells[index];
  if (cell[0] === LITERAL_MARKER) {
    details.phones.push({ ...createPhone(cell.slice(1), ''), isCallable: true });
    return;
  }
  const label = decodeCell(cells[labelIndex] ?? '');
  details.phones.push(...decodeCellValues(cell).flatMap(value => splitPhones(value, label)));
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
  email: (details, _text, { index }, cells) =>
    details.emails.push(...decodeCellValues(cells[index]).flatMap(splitEmails)),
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
export function createRowReader(columnMapping) {
  const columns = parseColumns(columnMapping);
  const addressGroups = groupAddressColumns(columns);
  const valueColumns = columns.filter(({ field }) => READERS_BY_FIELD[field]).sort(compareColumns);

  return function readRow(cells) {
    const details = createContactDetails({ addresses: readAddresses(addressGroups, cells) });
    for (const column of valueColumns) {
      const text = cells[column.index] && decodeCell(cells[column.index]);
      if (text) {
        READERS_BY_FIELD[column.field](details, text, column, cells);
      }
    }
    return details;
  };
}

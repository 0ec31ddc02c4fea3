import { joinPresent } from '../../../utils/text';
import { decodeCellValues } from './cells';
import { HEADER_QUALIFIERS } from './headerSynonyms';
import { ADDRESS_FIELDS } from './parseHeader';

// The states whose ZIP codes start with a zero, which a spreadsheet removes.
const SHORTENED_ZIP_CODE_PATTERN = /^(CT|MA|ME|NH|NJ|RI|VT) (\d{4})$/i;

/** Returns '' for a country alone, which some exports write into every row. */
export function formatAddress(parts) {
  const { houseNumber, address, addressUnit, city, state, postalCode, country } = parts;
  const street = joinPresent([houseNumber, address], ' ');
  const region = joinPresent([state, postalCode], ' ').replace(
    SHORTENED_ZIP_CODE_PATTERN,
    '$1 0$2',
  );
  const localAddress = joinPresent([street, addressUnit, city, region], ', ');
  return localAddress && joinPresent([localAddress, country], ', ');
}

/** Returns the columns of each address, the preferred address first. `columns` are parsed. */
export function groupAddressColumns(columns) {
  const addressColumns = columns.filter(column => ADDRESS_FIELDS.includes(column.field));
  const streetColumns = addressColumns.filter(column => column.field === 'address');
  const hasPlainStreet = streetColumns.some(column => !column.qualifier);
  const groups = new Map();
  for (const column of addressColumns) {
    // A plain "City" belongs to the "Service address" before it.
    const streetColumn =
      streetColumns.findLast(({ index }) => index < column.index) ?? streetColumns[0];
    const { qualifier } = column.qualifier || hasPlainStreet ? column : (streetColumn ?? column);
    const order = HEADER_QUALIFIERS.indexOf(qualifier) * 1000 + column.groupNumber;
    groups.set(order, [...(groups.get(order) ?? []), column]);
  }
  return [...groups]
    .sort(([leftOrder], [rightOrder]) => leftOrder - rightOrder)
    .map(([, group]) => group.sort((left, right) => left.lineNumber - right.lineNumber));
}

function readAddressParts(group, cells) {
  const partsList = [];
  for (const { index, field } of group) {
    if (cells[index]) {
      decodeCellValues(cells[index]).forEach((value, valueIndex) => {
        const parts = (partsList[valueIndex] ??= {});
        parts[field] = joinPresent([parts[field], value], ', ');
      });
    }
  }
  return partsList;
}

/** Returns the addresses in a row's `cells`, those with a street first. */
export function readAddresses(groups, cells) {
  const partsList = groups.flatMap(group => readAddressParts(group, cells));
  const hasStreet = parts => parts.formattedAddress || parts.address;
  return [...partsList.filter(hasStreet), ...partsList.filter(parts => !hasStreet(parts))]
    .map(parts => parts.formattedAddress || formatAddress(parts))
    .filter(Boolean);
}

import { normalizeSearchText } from '../../../utils/text';
import { HEADER_QUALIFIERS, HEADER_SYNONYMS } from './headerSynonyms';

export const ADDRESS_FIELDS = [
  'formattedAddress',
  'houseNumber',
  'address',
  'addressUnit',
  'city',
  'state',
  'postalCode',
  'country',
];

const QUALIFIED_FIELDS = [...ADDRESS_FIELDS, 'phone', 'email', 'notes', 'labeledNote'];
const OWNER_PREFIX_PATTERN = /^(client|customer|contact)s?/;
const QUALIFIER_PATTERN = new RegExp(`^(${HEADER_QUALIFIERS.filter(Boolean).join('|')})`);
// "Address 2 - City" and "Phone 2 - Label" number a group; "Address 2" numbers a street line.
const GROUP_NUMBER_PATTERN = /^(?:address|phone)[\s_]*(\d+)[\s_-]*\p{L}/iu;

const MATCHES_BY_KEY = new Map(
  Object.entries(HEADER_SYNONYMS).flatMap(([field, synonyms]) =>
    synonyms.split(',').map((synonym, rank) => [synonym.replace(/\s/g, ''), { field, rank }]),
  ),
);

function getHeaderKey(header) {
  return normalizeSearchText(header)
    .replace(/#(?!\s*\d)/g, 'number')
    .replace(/\P{L}/gu, '');
}

function findQualifiedMatch(key) {
  const detailKey = key.replace(QUALIFIER_PATTERN, '');
  const match =
    MATCHES_BY_KEY.get(detailKey) ?? MATCHES_BY_KEY.get(detailKey.replace(/^address/, ''));
  return QUALIFIED_FIELDS.includes(match?.field) ? match : undefined;
}

/**
 * Returns `{ field, rank, qualifier, groupNumber }`. `field` is a key of HEADER_SYNONYMS or null,
 * and `rank` is the index of the synonym. The last two identify the parts of one address.
 */
export function parseHeader(header) {
  const key = getHeaderKey(header);
  const keyWithoutOwner = key.replace(OWNER_PREFIX_PATTERN, '');
  const match =
    MATCHES_BY_KEY.get(key) ??
    MATCHES_BY_KEY.get(keyWithoutOwner) ??
    findQualifiedMatch(keyWithoutOwner) ??
    MATCHES_BY_KEY.get(getHeaderKey(header.replace(/\(.*\)/, '')));
  return {
    field: match?.field ?? null,
    rank: match?.rank ?? MATCHES_BY_KEY.size,
    qualifier: QUALIFIER_PATTERN.exec(keyWithoutOwner)?.[0] ?? '',
    groupNumber: Number(GROUP_NUMBER_PATTERN.exec(header)?.[1] ?? 0),
  };
}

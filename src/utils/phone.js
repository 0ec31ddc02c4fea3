import {
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { extractFirstNumber, getDigits } from './phoneText';

// A shorter number may be a local one, which never had a zero.
const BARE_NUMBER_PATTERN = /^[1-9]\d{8,}$/;
const NORTH_AMERICAN_CALLING_CODE = '1';
const NORTH_AMERICAN_NUMBER_PATTERN = /^(?:\+1|1)?([2-9]\d{9})$/;
const CALLING_CODES_BY_REGION = new Map(
  getCountries().map(code => [code, getCountryCallingCode(code)]),
);
const CALLING_CODES = new Set(CALLING_CODES_BY_REGION.values());

function isNorthAmerican(regionCode) {
  return CALLING_CODES_BY_REGION.get(regionCode) === NORTH_AMERICAN_CALLING_CODE;
}

/** Returns `{ countryCallingCode, nationalNumber }`, or null when `number` is not complete. */
function parseNumber(number, regionCode) {
  // These numbers have one length, so they need none of the parser's slow search for a country.
  const nationalNumber = NORTH_AMERICAN_NUMBER_PATTERN.exec(number)?.[1];
  if (nationalNumber && (number.startsWith('+') || isNorthAmerican(regionCode))) {
    return { countryCallingCode: NORTH_AMERICAN_CALLING_CODE, nationalNumber };
  }
  const phoneNumber = parsePhoneNumberFromString(number, regionCode);
  return phoneNumber?.isPossible() ? phoneNumber : null;
}

function getInternationalDigits(number, regionCode) {
  const parsedNumber = parseNumber(number, regionCode);
  return parsedNumber
    ? parsedNumber.countryCallingCode + parsedNumber.nationalNumber
    : getDigits(number);
}

/** Returns the digits after the country code or trunk prefix, or null for an incomplete `phone`. */
export function getNationalNumber(phone, regionCode) {
  return parseNumber(extractFirstNumber(phone).number, regionCode)?.nationalNumber ?? null;
}

/**
 * Returns digits that are equal for the national and the international spelling of the first number
 * in `phone`, with the extension ignored. Returns null when `phone` is absent or has no digits.
 */
export function getPhoneMatchKey(phone, regionCode) {
  return (phone && getInternationalDigits(extractFirstNumber(phone).number, regionCode)) || null;
}

/** Converts the match key 447700900123 to 07700900123. Returns null for a North American one. */
export function getZeroPrefixedNumber(phoneKey) {
  const callingCode = [phoneKey.slice(0, 2), phoneKey.slice(0, 3)].find(code =>
    CALLING_CODES.has(code),
  );
  return callingCode ? `0${phoneKey.slice(callingCode.length)}` : null;
}

/** Returns `phone` with the leading zero that a spreadsheet removes from a number, if it had one. */
export function restoreLeadingZero(phone, regionCode) {
  if (!BARE_NUMBER_PATTERN.test(phone) || isNorthAmerican(regionCode)) {
    return phone;
  }
  const phoneNumber = parsePhoneNumberFromString(phone, regionCode);
  const hadZero =
    phoneNumber?.isPossible() && getDigits(phoneNumber.formatNational()) === `0${phone}`;
  return hadZero ? `0${phone}` : phone;
}

/** Returns the first number in `phone` as digits with an optional leading plus sign. */
export function getDialableNumber(phone) {
  const { number } = extractFirstNumber(phone);
  // Parsing removes the trunk prefix from "+44 07700 900123".
  return number.startsWith('+') ? `+${getInternationalDigits(number)}` : number;
}

/** A comma makes the dialer pause before it sends the extension. */
export function buildDialUrl(phone) {
  const { extension } = extractFirstNumber(phone);
  return `tel:${getDialableNumber(phone)}${extension ? `,${extension}` : ''}`;
}

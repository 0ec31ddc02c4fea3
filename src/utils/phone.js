import { parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js/min';

const EXTENSION_PATTERN = /^(.*?\d.*?)[\s,;(]*(?:extension|ext|x|#|,|;)[\s.:=]*(\d{1,6})[\s#)]*$/i;
// A slash after a short prefix separates an area code ("030/1234567"); a later one, two numbers.
const FIRST_NUMBER_PATTERN = /[+(\s]*\d(?:[\d\s]{0,6}\/)?[\d\s().\-\u2010-\u2015]*/;
const VANITY_NUMBER_PATTERN = /^[+(]*\d[\d\s().-]{2,9}-[A-Z][A-Z\d-]+$/;
const KEYPAD_DIGITS_FROM_A_TO_Z = '22233344455566677778889999';

/** Converts "1-800-FLOWERS" to "1-800-3569377", and returns any other text unchanged. */
function replaceVanityLetters(number) {
  if (!VANITY_NUMBER_PATTERN.test(number)) {
    return number;
  }
  const getKeypadDigit = letter =>
    KEYPAD_DIGITS_FROM_A_TO_Z[letter.charCodeAt(0) - 'A'.charCodeAt(0)];
  return number.replace(/[A-Z]/g, getKeypadDigit);
}

function splitExtension(phone) {
  const match = EXTENSION_PATTERN.exec(phone);
  return match ? { number: match[1], extension: match[2] } : { number: phone, extension: null };
}

/** Returns libphonenumber's PhoneNumber, or null when `phone` is not a complete number. */
export function parseCompletePhone(phone, regionCode) {
  const phoneNumber = parsePhoneNumberFromString(splitExtension(phone).number, regionCode);
  return phoneNumber?.isPossible() ? phoneNumber : null;
}

/**
 * Returns digits that are equal for the national and the international spelling of a number, with
 * the extension ignored. Returns null when `phone` is absent or has no digits.
 */
export function getPhoneMatchKey(phone, regionCode) {
  if (!phone) {
    return null;
  }
  const number = parseCompletePhone(phone, regionCode)?.number ?? splitExtension(phone).number;
  return parseDigits(number) || null;
}

/** Returns the first number in `phone` as digits with an optional leading plus sign. */
export function getDialableNumber(phone) {
  const text = replaceVanityLetters(splitExtension(phone).number);
  const number = FIRST_NUMBER_PATTERN.exec(text)?.[0] ?? text;
  if (!number.includes('+')) {
    return parseDigits(number);
  }
  // "+44 (0)20 …" shows a trunk prefix that must not be dialled after the country code.
  return `+${parseDigits(number.replace('(0)', ''))}`;
}

/** A comma makes the dialer pause before it sends the extension. */
export function buildDialUrl(phone) {
  const { extension } = splitExtension(phone);
  return `tel:${getDialableNumber(phone)}${extension ? `,${extension}` : ''}`;
}

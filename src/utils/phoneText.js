import { parseDigits } from 'libphonenumber-js/min';

export const MIN_PHONE_DIGIT_COUNT = 7;
export const MAX_PHONE_DIGIT_COUNT = 15;

const EXTENSION_PATTERN =
  /^[\s,;()]*(?:(?:extension|ext|x|#)[\s.:=]*|[,;]\s*(?=\d+#?$))(\d{1,6})(?![\d\s().-]*\d)/i;
const TIME_OR_ORDINAL_PATTERN = /[\s(]\d\d?(?::\d\d|st|nd|rd|th| ?[ap]m)\b/gi;
const DIGIT_SEQUENCE_PATTERN = /\(?\+?[( ]*\d(?:[ \u00A0().·_/\-\u2010-\u2015\u2212]*\d)*/g;
// An earlier slash follows an area code, as in "030/1234567" and "+49 6221/12345".
const NUMBER_BEFORE_SLASH_PATTERN = /^(?:\(?\+(?:\D*\d){10}|(?:[^\d+]*\d){7})[^/]*(?=\/)/;
const NUMBER_BEFORE_SPACE_PATTERN = /^(?:\D*\d){10}\d*/;
// Letters after a complete number, as in "555-0104-HOME", are a label.
const VANITY_NUMBER_PATTERN = /^(?!.*\d{3}\D?\d{4})[+(]*\d[\d\s().-]{2,9}-[A-Z][A-Z\d-]+$/i;
const KEYPAD_DIGITS_FROM_A_TO_Z = '22233344455566677778889999';

export function getDigits(text) {
  return text.replace(/\D/g, '');
}

/** Converts "1-800-FLOWERS" to "1-800-3569377", and returns any other text unchanged. */
function replaceVanityLetters(phone) {
  if (!VANITY_NUMBER_PATTERN.test(phone)) {
    return phone;
  }
  const getKeypadDigit = letter =>
    KEYPAD_DIGITS_FROM_A_TO_Z[letter.charCodeAt(0) - 'A'.charCodeAt(0)];
  return phone.toUpperCase().replace(/[A-Z]/g, getKeypadDigit);
}

/** Returns the start of `sequence` when only a slash or a space separates two numbers in it. */
function removeSecondNumber(sequence) {
  const number = NUMBER_BEFORE_SLASH_PATTERN.exec(sequence)?.[0] ?? sequence;
  const isTooLong = getDigits(number).length > MAX_PHONE_DIGIT_COUNT;
  return isTooLong ? NUMBER_BEFORE_SPACE_PATTERN.exec(number)[0] : number;
}

/**
 * Returns `{ number, extension }` for the first number in the free text `phone`. `number` is digits
 * with an optional leading plus sign.
 */
export function extractFirstNumber(phone) {
  const text = replaceVanityLetters(phone).replace(TIME_OR_ORDINAL_PATTERN, ' : ');
  const sequences = text.match(DIGIT_SEQUENCE_PATTERN);
  if (!sequences) {
    // parseDigits also reads full-width and Arabic digits.
    return { number: parseDigits(text) };
  }
  const sequence = removeSecondNumber(
    sequences.find(candidate => getDigits(candidate).length >= MIN_PHONE_DIGIT_COUNT) ??
      sequences[0],
  );
  const extension = EXTENSION_PATTERN.exec(text.slice(text.indexOf(sequence) + sequence.length));
  // "+44 (0)20 …" shows a trunk prefix that must not be dialled after the country code.
  const number = sequence.includes('+')
    ? `+${getDigits(sequence.replace('(0)', ''))}`
    : getDigits(sequence);
  return { number, extension: extension?.[1] };
}

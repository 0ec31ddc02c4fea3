import { isPhoneLike } from '../../../utils/customerSearch';
import { isEmailAddress } from '../../../utils/email';

const MIN_PHONE_DIGIT_COUNT = 7;
const MAX_PHONE_DIGIT_COUNT = 15;
const PHONE_LABEL_PATTERN = /\b(phone|tel|mobile|cell|home|work|office|main|other|fax|pager)\s*:/i;
const PHONE_SEPARATOR_PATTERN = /[;,/|\n]|\sor\s/;
const PLACEHOLDER_PATTERN = /^(n\/?a|none|null|unknown|-+|\?+)$/i;
// A spreadsheet that took a phone for a number has rounded its last digits away.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;

export function getDigits(text) {
  return text.replace(/\D/g, '');
}

/** Returns true when all of `text` is a phone number of at least `minDigitCount` digits. */
export function isPhoneNumber(text, minDigitCount = MIN_PHONE_DIGIT_COUNT) {
  const digitCount = getDigits(text).length;
  return isPhoneLike(text) && digitCount >= minDigitCount && digitCount <= MAX_PHONE_DIGIT_COUNT;
}

/** Returns `{ number, label, isCallable }`. */
export function createPhone(number, label) {
  const isCallable =
    /\d/.test(number) && !/fax|pager/i.test(label) && !SCIENTIFIC_NOTATION_PATTERN.test(number);
  return { number, label, isCallable };
}

function splitNumbers(text) {
  const parts = text.split(PHONE_SEPARATOR_PATTERN).filter(part => part.trim());
  // The same characters occur inside one number: "030/1234567", "555-0101, ext 4".
  const isList = parts.every(part => getDigits(part).length >= MIN_PHONE_DIGIT_COUNT);
  return (isList ? parts : [text])
    .map(part => part.trim().replace(/^'|(?<=^\d{7,})\.0$/g, ''))
    .filter(number => !PLACEHOLDER_PATTERN.test(number));
}

/** Returns createPhone's result for each number in text such as "Phone: … Mobile: …". */
export function splitPhones(text, defaultLabel) {
  const labelsAndNumbers = [defaultLabel, ...text.split(PHONE_LABEL_PATTERN)];
  const phones = [];
  for (let index = 0; index < labelsAndNumbers.length; index += 2) {
    for (const number of splitNumbers(labelsAndNumbers[index + 1])) {
      phones.push(createPhone(number, labelsAndNumbers[index]));
    }
  }
  return phones;
}

/** Returns each address in a list. A malformed entry is returned whole. */
export function splitEmails(text) {
  return text
    .split(/[;,\n]/)
    .map(entry => entry.replace(/^[^@]*<(.+)>\s*$/, '$1').trim())
    .filter(entry => entry && !PLACEHOLDER_PATTERN.test(entry))
    .flatMap(entry => {
      const words = entry.replace(/^mailto:/i, '').split(/\s+(?:\/\s+)?/);
      return words.every(isEmailAddress) ? words : [entry];
    });
}

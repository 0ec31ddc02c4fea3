import { isPhoneLike } from '../../../utils/customerSearch';
import { isEmailAddress } from '../../../utils/email';
import { restoreLeadingZero } from '../../../utils/phone';
import { getDigits, MAX_PHONE_DIGIT_COUNT, MIN_PHONE_DIGIT_COUNT } from '../../../utils/phoneText';

const PHONE_LABEL_PATTERN = /\b(phone|tel|mobile|cell|home|work|office|main|other|fax|pager)\s*:/i;
const PHONE_SEPARATOR_PATTERN = /[;,/|\n]|\s(?:or|and|&)\s/;
const PLACEHOLDER_PATTERN = /^(n\/?a|none|null|unknown|-+|\?+)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^(\d(?:[.,]\d+)?)e\+?(\d+)$/i;
const FORMATTED_INTEGER_PATTERN = /^(\d{1,3}(?:,\d{3}){2,}|\d{7,})(?:\.0+)?$/;
const FAX_SUFFIX_PATTERN = /^([^a-z]+?)[\s(]*fax\)?$/i;

/** Returns true when `text` has four digits, as "1-800-FLOWERS" does and "call after 5" does not. */
export function hasNumber(text) {
  return /^(?:\D*\d){4}/.test(text);
}

/** Returns true when all of `text` is a phone number of at least `minDigitCount` digits. */
export function isPhoneNumber(text, minDigitCount = MIN_PHONE_DIGIT_COUNT) {
  const digitCount = getDigits(text).length;
  return isPhoneLike(text) && digitCount >= minDigitCount && digitCount <= MAX_PHONE_DIGIT_COUNT;
}

/** Returns `{ number, isCallable, noteLabel }`. `label` is the source's, such as "Work fax". */
export function createPhone(number, label) {
  if (SCIENTIFIC_NOTATION_PATTERN.test(number)) {
    return { number, isCallable: false, noteLabel: 'Phone cut short by the spreadsheet' };
  }
  if (/fax/i.test(label) || FAX_SUFFIX_PATTERN.test(number)) {
    return {
      number: number.replace(FAX_SUFFIX_PATTERN, '$1'),
      isCallable: false,
      noteLabel: 'Fax',
    };
  }
  return {
    number,
    isCallable: hasNumber(number) && !/pager/i.test(label),
    noteLabel: 'Other phone',
  };
}

/** Returns the digits of a phone that a spreadsheet formatted as a number, unless it rounded them. */
function removeNumberFormat(text) {
  const scientific = SCIENTIFIC_NOTATION_PATTERN.exec(text);
  if (scientific) {
    const digits = getDigits(scientific[1]);
    return digits.length === Number(scientific[2]) + 1 ? digits : text;
  }
  const integer = FORMATTED_INTEGER_PATTERN.exec(text);
  return integer ? getDigits(integer[1]) : text;
}

function splitNumbers(text) {
  const parts = text.split(PHONE_SEPARATOR_PATTERN).filter(part => part.trim());
  // The same characters occur inside one number: "030/1234567", "555-0101, ext 4".
  const isList = parts.every(part => getDigits(part).length >= MIN_PHONE_DIGIT_COUNT);
  return (isList ? parts : [text])
    .map(part => removeNumberFormat(part.trim().replace(/^'/, '')))
    .filter(number => !PLACEHOLDER_PATTERN.test(number));
}

/** Returns createPhone's result for each number in text such as "Phone: … Mobile: …". */
export function splitPhones(text, defaultLabel, regionCode) {
  const labelsAndNumbers = [defaultLabel, ...text.split(PHONE_LABEL_PATTERN)];
  const phones = [];
  for (let index = 0; index < labelsAndNumbers.length; index += 2) {
    for (const number of splitNumbers(labelsAndNumbers[index + 1])) {
      phones.push(createPhone(restoreLeadingZero(number, regionCode), labelsAndNumbers[index]));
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

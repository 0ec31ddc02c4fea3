import { getNationalNumber, getZeroPrefixedNumber } from './phone';
import { getDigits } from './phoneText';
import { joinPresent, normalizeSearchText, splitWords } from './text';

const PHONE_CHARACTERS_PATTERN = /^[\d\s+().\-\u2010-\u2015]+$/;
const MIN_COMPLETE_PHONE_DIGIT_COUNT = 8;

/** Returns true when `text` has digits and otherwise only phone number punctuation. */
export function isPhoneLike(text) {
  return PHONE_CHARACTERS_PATTERN.test(text) && /\d/.test(text);
}

function getSearchWords(text) {
  return splitWords(normalizeSearchText(text)).map(word =>
    isPhoneLike(word) ? getDigits(word) : word,
  );
}

function getPhoneSpellings({ phone, phoneKey }) {
  if (!phoneKey) {
    return [];
  }
  const nationalSpelling = phone.includes('+') && getZeroPrefixedNumber(phoneKey);
  return [getDigits(phone), phoneKey, nationalSpelling];
}

/** Returns the value of the customer table's searchText column. */
export function buildCustomerSearchText(customer) {
  const { firstName, lastName, address } = customer;
  const words = getSearchWords(joinPresent([firstName, lastName, address], ' '));
  return joinPresent([...new Set([...words, ...getPhoneSpellings(customer)])], ' ');
}

/** Returns the terms that must each occur in a customer's searchText to match `query`. */
export function getCustomerSearchTerms(query, regionCode) {
  if (isPhoneLike(query) && getDigits(query).length >= MIN_COMPLETE_PHONE_DIGIT_COUNT) {
    const nationalNumber = getNationalNumber(query, regionCode);
    if (nationalNumber) {
      return [nationalNumber];
    }
  }
  const words = getSearchWords(query);
  // "(" and "+" begin a phone number and match nothing until a digit follows.
  return [
    ...new Set(words.filter(word => !PHONE_CHARACTERS_PATTERN.test(word) || /\d/.test(word))),
  ];
}

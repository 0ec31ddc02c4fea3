import { getCustomerName, resolveImportedName } from '../../../utils/customerName';
import { getEmailMatchKey, isEmailAddress } from '../../../utils/email';
import {
  MAX_ADDRESS_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
} from '../../../utils/limits';
import { getDigits } from '../../../utils/phoneText';
import { joinPresent, normalizeSearchText } from '../../../utils/text';
import { splitFullName } from './splitFullName';

// The national and international spellings of a number share their last digits.
const COMPARED_PHONE_DIGIT_COUNT = 10;

const getWords = text => normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
const getTextKey = text => getWords(text).join(' ');
const getPhoneKey = ({ number }) => getDigits(number).slice(-COMPARED_PHONE_DIGIT_COUNT) || number;

function removeDuplicates(values, getKey) {
  if (values.length < 2) {
    return values;
  }
  const seenKeys = new Set();
  return values.filter(value => {
    const key = getKey(value);
    return !seenKeys.has(key) && seenKeys.add(key);
  });
}

/** Returns the first value that `isUsable` or null, and the other distinct values. */
function selectPrimary(values, getKey, isUsable) {
  const primary = values.find(isUsable);
  const otherValues = values.filter(value => value !== primary);
  return primary
    ? [primary, removeDuplicates([primary, ...otherValues], getKey).slice(1)]
    : [null, removeDuplicates(otherValues, getKey)];
}

function getPersonName({ firstName, middleName, lastName, nameSuffix, fullNames, companies }) {
  const givenName = joinPresent([firstName, middleName], ' ');
  const familyName = joinPresent([lastName, nameSuffix], ' ');
  const [fullName] = fullNames;
  if (givenName || !fullName || fullName === companies[0]) {
    return { firstName: givenName, lastName: familyName };
  }
  // Beside a "Surname" column, "Name" holds the first name.
  return lastName && !fullName.includes(lastName)
    ? { firstName: fullName, lastName: familyName }
    : splitFullName(fullName);
}

/** Returns the distinct `names` that have a word which the customer's `name` lacks. */
function listOtherNames(names, name) {
  const candidates = names.filter(candidate => candidate !== name);
  const nameWords = candidates.length > 0 ? getWords(name) : [];
  return removeDuplicates(candidates, getTextKey).filter(candidate =>
    getWords(candidate).some(word => !nameWords.includes(word)),
  );
}

function isNameTooLong({ firstName, lastName }) {
  return firstName.length > MAX_NAME_LENGTH || lastName.length > MAX_NAME_LENGTH;
}

/** A name that fits is not trimmed again, so that an exported one returns unchanged. */
function fitName(personName, fallbacks) {
  return personName.firstName.trim() && !isNameTooLong(personName)
    ? { firstName: personName.firstName, lastName: personName.lastName || null }
    : resolveImportedName({ ...personName, ...fallbacks });
}

function listNameLines({ fullNames, companies }, personName, name) {
  const aliases = isNameTooLong(personName)
    ? [getCustomerName(personName), ...fullNames]
    : fullNames.filter(fullName => !companies.includes(fullName));
  // A company takes the place of a missing first name, and of the last name with it.
  const lastNames =
    personName.lastName && !personName.firstName && !isNameTooLong(personName)
      ? [personName.lastName]
      : [];
  return [
    ...listOtherNames(lastNames, name).map(lastName => `Last name: ${lastName}`),
    ...listOtherNames(aliases, name).map(alias => `Also listed as: ${alias}`),
    ...listOtherNames(companies, name).map(company => `Company: ${company}`),
  ];
}

/**
 * Fits contact `details` into the customer's fields, and writes the rest into `notes`. Returns null
 * when nothing can serve as a name.
 */
export function buildImportedCustomer(details) {
  const [phone, otherPhones] = selectPrimary(
    details.phones,
    getPhoneKey,
    ({ number, isCallable }) => isCallable && number.length <= MAX_PHONE_LENGTH,
  );
  const [email, otherEmails] = selectPrimary(
    details.emails,
    getEmailMatchKey,
    text => text.length <= MAX_EMAIL_LENGTH && isEmailAddress(text),
  );
  const [address, otherAddresses] = selectPrimary(
    details.addresses,
    getTextKey,
    text => text.length <= MAX_ADDRESS_LENGTH,
  );
  const personName = getPersonName(details);
  const name = fitName(personName, {
    company: details.companies[0],
    email: email ?? otherEmails[0],
    phone: (phone ?? otherPhones[0])?.number,
  });
  if (!name) {
    return null;
  }
  const noteLines = [
    ...new Set(details.notes),
    ...listNameLines(details, personName, getCustomerName(name)),
    ...otherPhones.map(({ noteLabel, number }) => `${noteLabel}: ${number}`),
    ...otherEmails.map(text => `Other email: ${text}`),
    ...otherAddresses.map(text => `Other address: ${text.replace(/\n/g, ', ')}`),
  ];
  return {
    ...name,
    phone: phone?.number || null,
    email,
    address,
    notes: noteLines.join('\n') || null,
    squareCustomerId: details.squareCustomerId || null,
    details,
  };
}

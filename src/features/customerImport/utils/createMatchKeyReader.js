import { getEmailMatchKey } from '../../../utils/email';
import { MAX_PHONE_LENGTH } from '../../../utils/limits';
import { getDialableNumber, getPhoneMatchKey } from '../../../utils/phone';

// Every spelling of one number ends in the same digits.
const PHONE_SUFFIX_LENGTH = 5;

function listPhones({ phone, details }) {
  const callablePhones = details?.phones.filter(({ isCallable }) => isCallable) ?? [];
  return [phone, ...callablePhones.map(({ number }) => number)].filter(
    text => text?.length <= MAX_PHONE_LENGTH && /\d/.test(text),
  );
}

function listEmails({ email, details }) {
  return [email, ...(details?.emails ?? [])].filter(text => text?.includes('@'));
}

/** Parsing a phone is slow, so a spelling whose suffix no other one has is its own key. */
function getKeysBySpelling(customers, regionCode) {
  const spellingsBySuffix = new Map();
  for (const spelling of new Set(customers.flatMap(listPhones))) {
    const suffix = getDialableNumber(spelling).slice(-PHONE_SUFFIX_LENGTH);
    spellingsBySuffix.set(suffix, [...(spellingsBySuffix.get(suffix) ?? []), spelling]);
  }
  return new Map(
    [...spellingsBySuffix.values()].flatMap(spellings =>
      spellings.map(spelling => [
        spelling,
        spellings.length > 1 ? getPhoneMatchKey(spelling, regionCode) : spelling,
      ]),
    ),
  );
}

/**
 * Returns `getMatchKeys(customer)` for the stored and imported customers in `namesakes`. Two of them
 * are the same person when they share a key: a phone, an email, or all their other fields.
 */
export function createMatchKeyReader(namesakes, regionCode) {
  const phoneKeys = getKeysBySpelling(namesakes, regionCode);
  return function getMatchKeys(customer) {
    const { phone, email, address, notes } = customer;
    return [
      ...listPhones(customer).map(spelling => phoneKeys.get(spelling)),
      ...listEmails(customer).map(getEmailMatchKey),
      JSON.stringify([phone || '', email || '', address || '', notes || '']),
    ];
  };
}

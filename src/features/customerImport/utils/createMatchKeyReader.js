import { getEmailMatchKey } from '../../../utils/email';
import { getPhoneMatchKey } from '../../../utils/phone';
import { hasNumber } from './contactValues';

function listPhones({ phone, details }) {
  const callablePhones = details?.phones.filter(({ isCallable }) => isCallable) ?? [];
  return [phone, ...callablePhones.map(({ number }) => number)].filter(
    text => text && hasNumber(text),
  );
}

function listEmails({ email, details }) {
  return [email, ...(details?.emails ?? [])].filter(text => text?.includes('@'));
}

/**
 * Returns `getMatchKeys(customer)` for stored and imported customers. Two with the same name are the
 * same person when they share a key: a phone, an email, or all their other fields.
 */
export function createMatchKeyReader(regionCode) {
  const keysByPhone = new Map();

  function getCachedPhoneKey(phone) {
    if (!keysByPhone.has(phone)) {
      keysByPhone.set(phone, getPhoneMatchKey(phone, regionCode));
    }
    return keysByPhone.get(phone);
  }

  return function getMatchKeys(customer) {
    const { phone, email, address, notes } = customer;
    return [
      ...listPhones(customer).map(getCachedPhoneKey),
      ...listEmails(customer).map(getEmailMatchKey),
      JSON.stringify([phone || '', email || '', address || '', notes || '']),
    ];
  };
}

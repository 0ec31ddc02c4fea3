import { getEmailMatchKey } from '../../../utils/email';
import { getPhoneMatchKey } from '../../../utils/phone';

/**
 * Returns `getMatchKeys(customer)` for stored and imported customers. Two customers of one name are
 * the same person when they share a key: a phone, an email, or all their other fields.
 */
export function createMatchKeyReader(storedCustomers, regionCode) {
  // Parsing a phone is slow, so stored keys are reused and each new spelling is parsed once.
  const phoneKeys = new Map(storedCustomers.map(({ phone, phoneKey }) => [phone, phoneKey]));

  function getPhoneKey(phone) {
    if (!phoneKeys.has(phone)) {
      phoneKeys.set(phone, getPhoneMatchKey(phone, regionCode));
    }
    return phoneKeys.get(phone);
  }

  return function getMatchKeys({ phone, email, address, notes, details }) {
    const otherPhones = details?.phones.filter(({ isCallable }) => isCallable) ?? [];
    const phones = [phone, ...otherPhones.map(({ number }) => number)];
    const emails = [email, ...(details?.emails.filter(text => text.includes('@')) ?? [])];
    return [
      ...phones.map(getPhoneKey),
      ...emails.map(getEmailMatchKey),
      JSON.stringify([phone, email, address, notes].map(value => value || null)),
    ].filter(Boolean);
  };
}

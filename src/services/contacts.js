import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';

const CONTACT_FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.SUFFIX,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
];

/**
 * @typedef {object} PhoneContact Any text may be absent or empty.
 * @property {string} id
 * @property {string} [givenName]
 * @property {string} [middleName]
 * @property {string} [familyName]
 * @property {string} [suffix]
 * @property {string} [company]
 * @property {string} [note]
 * @property {{ label, number }[]} phones
 * @property {{ address }[]} emails
 * @property {{ street, city, region, postcode, country }[]} addresses
 */

/** Read-only access to the phone's contacts. */
export function createContacts() {
  return {
    /** @returns {Promise<'all' | 'limited' | 'denied'>} 'limited' exists from iOS 18. */
    async requestAccess() {
      const { granted, accessPrivileges } = await requestPermissionsAsync();
      if (!granted) {
        return 'denied';
      }
      return accessPrivileges === 'limited' ? 'limited' : 'all';
    },

    /** @returns {Promise<PhoneContact[]>} Under limited access, only the shared contacts. */
    async listContacts() {
      // On iOS, requesting the note fails the whole query without an entitlement from Apple.
      const fields =
        Platform.OS === 'android' ? [...CONTACT_FIELDS, ContactField.NOTE] : CONTACT_FIELDS;
      const contacts = await Contact.getAllDetails(fields);
      return contacts.map(contact => ({
        ...contact,
        phones: contact.phones ?? [],
        emails: contact.emails ?? [],
        addresses: contact.addresses ?? [],
      }));
    },

    /** Under limited access, opens the system picker that shares more contacts with the app. */
    async extendAccess() {
      await Contact.presentAccessPicker();
    },
  };
}

const LIMITED_CONTACT_COUNT = 3;

const createPhone = (number, label = 'mobile') => ({ label, number });
const createAddress = (street, city, postcode) => ({ street, city, region: 'IL', postcode });

const SAMPLE_CONTACTS = [
  {
    givenName: 'Nadia',
    familyName: 'Haddad',
    phones: [createPhone('(708) 555-0131', 'home'), createPhone('(312) 555-0132')],
    emails: [{ address: 'nadia.haddad@example.com' }],
    addresses: [createAddress('418 Linden Ave', 'Oak Park', '60302')],
  },
  {
    company: 'Harbor Street Bakery',
    phones: [createPhone('(312) 555-0139', 'work fax'), createPhone('(312) 555-0133', 'work')],
    addresses: [createAddress('52 Harbor St', 'Chicago', '60601')],
  },
  { givenName: 'Mom', phones: [createPhone('(217) 555-0134')] },
  {
    givenName: 'Walter',
    familyName: 'Brandt',
    suffix: 'Jr.',
    company: 'Brandt Rentals',
    phones: [createPhone('+1 773-555-0135')],
  },
  {
    givenName: 'Inés',
    familyName: 'Calderón',
    note: 'Side door. Call before 8.',
    phones: [createPhone('773-555-0136')],
    addresses: [createAddress('2207 W Belden Ave', 'Chicago', '60647')],
  },
  { givenName: 'Gus', familyName: 'Supply House', phones: [createPhone('(708) 555-0137', 'work')] },
  { givenName: 'Yuki', familyName: 'Tanabe', emails: [{ address: 'yuki@example.com' }] },
  {
    givenName: 'Colette',
    familyName: 'Dubois',
    phones: [createPhone('(847) 555-0138')],
    addresses: [createAddress('9 Ridge Ct', 'Evanston', '60202')],
  },
];

/** Set `access` to the user's answer, 'all', 'limited' or 'denied', and `entries` to the contacts. */
export function createContactsStandIn() {
  const contacts = {
    access: 'all',
    entries: SAMPLE_CONTACTS,
    requestCount: 0,
    sharedCount: LIMITED_CONTACT_COUNT,
    async requestAccess() {
      contacts.requestCount += 1;
      return contacts.access;
    },
    async listContacts() {
      if (contacts.access === 'denied' || contacts.requestCount === 0) {
        throw new Error('Missing contacts permission');
      }
      const visibleCount = contacts.access === 'limited' ? contacts.sharedCount : Infinity;
      return contacts.entries.slice(0, visibleCount).map((entry, index) => ({
        id: `contact-${index}`,
        phones: [],
        emails: [],
        addresses: [],
        ...entry,
      }));
    },
    async extendAccess() {
      contacts.sharedCount += LIMITED_CONTACT_COUNT;
    },
  };
  return contacts;
}

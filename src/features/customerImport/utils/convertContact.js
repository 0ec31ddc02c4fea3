import { formatAddress } from './addresses';
import { buildImportedCustomer } from './buildImportedCustomer';
import { cleanText } from './cells';
import { createContactDetails } from './contactDetails';
import { createPhone } from './contactValues';

const cleanValue = text => cleanText(text ?? '');
const cleanValues = texts => texts.map(cleanValue).filter(Boolean);
const isMobile = phone => /mobile|iphone|cell/i.test(phone.label);

function readContactDetails(contact) {
  const phones = [
    ...contact.phones.filter(isMobile),
    ...contact.phones.filter(phone => !isMobile(phone)),
  ]
    .map(({ number, label }) => createPhone(cleanValue(number), label ?? ''))
    .filter(phone => phone.number);
  const addresses = contact.addresses.map(({ street, city, region, postcode, country }) =>
    formatAddress({ address: street, city, state: region, postalCode: postcode, country }),
  );
  return createContactDetails({
    firstName: cleanValue(contact.givenName),
    middleName: cleanValue(contact.middleName),
    lastName: cleanValue(contact.familyName),
    nameSuffix: cleanValue(contact.suffix),
    companies: cleanValues([contact.company]),
    phones,
    emails: cleanValues(contact.emails.map(email => email.address)),
    addresses: cleanValues(addresses),
    notes: cleanValues([contact.note]),
  });
}

/** Returns the customer for one of the contacts service's contacts, or null for a nameless one. */
export function convertContact(contact) {
  const customer = buildImportedCustomer(readContactDetails(contact));
  return customer && { ...customer, contactId: contact.id };
}

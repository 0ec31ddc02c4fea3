/**
 * The header names of each field, in lower case and without digits or punctuation. Where a row has
 * several values for one field, the column with the earlier synonym wins.
 *
 * parseHeader also accepts a synonym after "Client" or "Customer", and a contact detail's synonym
 * after a qualifier such as "Home" or "Billing".
 */
export const HEADER_SYNONYMS = {
  firstName: 'first name, given name, forename, first, fname, nombre, prenom, vorname',
  middleName: 'middle name, additional name, middle',
  lastName: 'last name, family name, surname, last, lname, apellido, apellidos, nachname',
  nameSuffix: 'suffix, name suffix',
  fullName: `full name, contact name, contact person, name, names, full name display only,
    display name, customer full name, customer, customers, client, clients, homeowner, contact,
    nom, nickname`,
  company: `company, company name, organization, organization name, organisation,
    organisation name, business, business name`,
  phone: `primary phone, main phone, main phone number, main phone numbers, mobile, mobile phone,
    mobile number, mobile no, mobile phone number, mobile phone numbers, cell, cell phone,
    cell number, cell phone number, mob, phone, phones, phone number, phone numbers, phone no,
    phone value, ph, ph number, tel, tel no, tel number, telephone, telephone number, contact number,
    contact no, home number, work number, landline, office phone, alt phone, callback, telefono,
    telefon`,
  phoneLabel: 'phone label, phone type',
  email: `email, emails, email address, email addresses, email value, main email, primary email,
    additional emails, mail, correo`,
  formattedAddress: 'formatted, full address',
  address: `address, addr, street, street address, street line, address line, location, property,
    site, direccion, adresse`,
  houseNumber: 'house number, house no, street number, street no',
  addressUnit: 'extended address, apt, apartment, unit, suite, po box',
  city: 'city, town, town city, city town, suburb, city state zip',
  state: 'state, region, province, state province, county',
  postalCode: 'postal code, zip, zip code, postcode, zip postal code, postal',
  country: 'country, country region',
  notes: 'notes, note, memo, comments, comment, remarks, internal notes, details, description',
  labeledNote: `fax, fax number, fax phone, fax phone numbers, pager, website, website value,
    web page, personal web page, spouse, gate code, do not service`,
  lastService: `last service date, last service, last serviced, date of last service, last job,
    last job date, last visit, last visit date, last appointment, last clean, last cleaned,
    service date, job date`,
  squareCustomerId: 'square customer id',
  sourceId: 'j id, vanbook id',
};

/** Words that say whose detail a column holds. The address with the earlier qualifier wins. */
export const HEADER_QUALIFIERS = [
  'service',
  'property',
  'site',
  'job',
  '',
  'shipping',
  'home',
  'business',
  'work',
  'mailing',
  'billing',
  'other',
  'secondary',
  'second',
  'alternate',
  'alt',
  'location',
];

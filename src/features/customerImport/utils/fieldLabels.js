/** The user's name for each field of HEADER_SYNONYMS, in the order that the picker lists them. */
export const FIELD_LABELS = {
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  company: 'Company',
  phone: 'Phone',
  email: 'Email',
  address: 'Address or street',
  notes: 'Notes',
  labeledNote: 'Notes, with the column’s name',
  lastService: 'Last service date',
  houseNumber: 'House number',
  addressUnit: 'Apartment or unit',
  city: 'City',
  state: 'State or region',
  postalCode: 'Postal code',
  country: 'Country',
  formattedAddress: 'Whole address',
  middleName: 'Middle name',
  nameSuffix: 'Name suffix',
  phoneLabel: 'Phone type',
  squareCustomerId: 'Square customer ID',
  sourceId: 'ID that groups rows',
};

export function getColumnTitle({ header, index }) {
  return header || `Column ${index + 1}`;
}

import { buildCustomerSearchText, getCustomerSearchTerms } from './customerSearch';
import { getPhoneMatchKey } from './phone';

function isMatch(query, phone, regionCode) {
  const customer = { firstName: 'Dana', phone, phoneKey: getPhoneMatchKey(phone, regionCode) };
  const searchText = buildCustomerSearchText(customer);
  return getCustomerSearchTerms(query, regionCode).every(term => searchText.includes(term));
}

test.each([
  ['07700', '+44 7700 900123', 'GB', true],
  ['+44 7700', '07700 900123', 'GB', true],
  ['(312) 555', '+13125550104', 'US', true],
  ['+1 773 555 0119', '312-555-0104 / 773-555-0119', 'US', true],
  ['(773) 555-0104', '312-555-0104', 'US', false],
])('whether %j finds the phone %j in region %s is %s', (query, phone, regionCode, expected) => {
  expect(isMatch(query, phone, regionCode)).toBe(expected);
});

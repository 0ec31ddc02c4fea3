import * as fc from 'fast-check';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { buildDialUrl, getPhoneMatchKey, restoreLeadingZero } from './phone';

test.each([
  ['(312) 555-0104', 'US', '13125550104'],
  ['+1-312-555-0104', 'US', '13125550104'],
  ['1 312 555 0104', 'US', '13125550104'],
  ['312.555.0104 ext. 12', 'US', '13125550104'],
  ['312-555-0104 (cell)', 'US', '13125550104'],
  ['312-555-0104, 773-555-0119', 'US', '13125550104'],
  ['Cell 312-555-0104 after 5pm', 'US', '13125550104'],
  ['1-800-FLOWERS', 'US', '18003569377'],
  ['３１２-５５５-０１０４', 'US', '13125550104'],
  ['7700900124', 'GB', '447700900124'],
  ['020 7946 0958', 'GB', '442079460958'],
  ['+44 (0)20 7946 0958', 'US', '442079460958'],
  ['555-0104 x3', 'US', '5550104'],
  ['(312) 555-0104', undefined, '3125550104'],
  ['ask at the door', 'US', null],
  ['', 'US', null],
  [null, 'US', null],
])('the match key of %j in region %s is %j', (phone, regionCode, expected) => {
  expect(getPhoneMatchKey(phone, regionCode)).toBe(expected);
});

test.each([
  ['(312) 555-0104', 'tel:3125550104'],
  ['+1 312-555-0104', 'tel:+13125550104'],
  ['312-555-0104 x12', 'tel:3125550104,12'],
  ['312-555-0104 ext. 12', 'tel:3125550104,12'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['Cell 312-555-0104 after 5pm', 'tel:3125550104'],
  ['312-555-0104, 773-555-0119', 'tel:3125550104'],
  ['312-555-0104 / 773-555-0119', 'tel:3125550104'],
  ['312-555-0104 773-555-0119', 'tel:3125550104'],
  ['312-555-0104\n773-555-0119', 'tel:3125550104'],
  ['312-555-0104 2nd floor', 'tel:3125550104'],
  ['312-555-0104 x12 (office)', 'tel:3125550104,12'],
  ['312-555-0104, 2 dogs', 'tel:3125550104'],
  ['312-555-0104,12', 'tel:3125550104,12'],
  ['Apt 2: 312-555-0104', 'tel:3125550104'],
  ['312/555/0104', 'tel:3125550104'],
  ['555-0104-HOME', 'tel:5550104'],
  ['+44 07700 900124', 'tel:+447700900124'],
  ['+39 06 6988 1234', 'tel:+390669881234'],
  ['+49 (0)6221/12345', 'tel:+49622112345'],
  ['030/1234567', 'tel:0301234567'],
  ['1-800-FLOWERS', 'tel:18003569377'],
])('dials %j as %s', (phone, expected) => {
  expect(buildDialUrl(phone)).toBe(expected);
});

test('the match key of a North American number equals libphonenumber’s', () => {
  const prefixes = fc.constantFrom('', '1 ', '+1 ');
  const nationalNumbers = fc.integer({ min: 2_000_000_000, max: 9_999_999_999 });
  const regionCodes = fc.constantFrom('US', 'CA', 'JM');

  fc.assert(
    fc.property(prefixes, nationalNumbers, regionCodes, (prefix, nationalNumber, regionCode) => {
      const phone = prefix + nationalNumber;
      const expected = parsePhoneNumberFromString(phone, regionCode).number;
      expect(`+${getPhoneMatchKey(phone, regionCode)}`).toBe(expected);
    }),
    { seed: 6, numRuns: 500 },
  );
});

test.each([
  ['7700900124', 'GB', '07700900124'],
  ['412345678', 'AU', '0412345678'],
  ['447700900124', 'GB', '447700900124'],
  ['3456789', 'DE', '3456789'],
  ['612345678', 'ES', '612345678'],
  ['3125550104', 'US', '3125550104'],
])('restores the leading zero of %s in region %s as %s', (phone, regionCode, expected) => {
  expect(restoreLeadingZero(phone, regionCode)).toBe(expected);
});

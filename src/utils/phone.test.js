import { buildDialUrl, getPhoneMatchKey } from './phone';

test.each([
  ['(312) 555-0104', 'US', '13125550104'],
  ['+1-312-555-0104', 'US', '13125550104'],
  ['1 312 555 0104', 'US', '13125550104'],
  ['312.555.0104 ext. 12', 'US', '13125550104'],
  ['312-555-0104 (cell)', 'US', '13125550104'],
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
  ['030/1234567', 'tel:0301234567'],
  ['1-800-FLOWERS', 'tel:18003569377'],
])('dials %j as %s', (phone, expected) => {
  expect(buildDialUrl(phone)).toBe(expected);
});

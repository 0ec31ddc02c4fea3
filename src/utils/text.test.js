import { normalizeSearchText } from './text';

test.each([
  ['José', 'jose'],
  ['Jose\u0301', 'jose'],
  ['O’Brien', 'obrien'],
  ["O'Brien", 'obrien'],
  ['Søren Łukasz', 'soren lukasz'],
  ['STRAẞE', 'strasse'],
  ['İpek', 'ipek'],
  ['100% _x_', '100% _x_'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

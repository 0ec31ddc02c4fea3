import { getInitials, resolveImportedName } from './customerName';

test.each([
  ['Dana Whitfield', 'DW'],
  ['dana', 'D'],
  ['Mary Jo van Dyke', 'MD'],
  ['🌻 Élan & Co', 'ÉC'],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('a company is the whole imported name', () => {
  expect(resolveImportedName({ lastName: 'Smith', company: 'Acme' })).toEqual({
    firstName: 'Acme',
    lastName: null,
  });
});

test.each([
  [{ firstName: ' Dana ', lastName: 'Lee', company: 'Acme' }, 'Dana'],
  [{ lastName: 'Lee', company: 'Acme' }, 'Acme'],
  [{ lastName: 'Lee', email: 'lee@example.com' }, 'Lee'],
  [{ email: 'lee@example.com', phone: '555-0104' }, 'lee@example.com'],
  [{ firstName: ' ', phone: '555-0104' }, '555-0104'],
])('the imported first name of %j is %j', (fields, expected) => {
  expect(resolveImportedName(fields).firstName).toBe(expected);
});

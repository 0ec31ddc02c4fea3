import * as fc from 'fast-check';
import { buildProfile } from '../../../dev/square/fakeRecords';
import { buildCustomer } from '../../../tests/support/records';
import { createSyncedServices } from '../../../tests/support/squareServices';
import { listAllCustomers } from './customerRepository';
import { deleteSquareSkip, insertSquareSkip, setSquareLink } from './squareLinkRepository';
import {
  getSquareListCounts,
  linkUnambiguousPairs,
  listImportableProfiles,
  listSquareProfilePage,
} from './squareMatchRepository';

/** Each contact is `{ phone, email }`. Customers get the ids C0, C1, …, and profiles S0, S1, …. */
async function createDatabaseWith(customerContacts, profileContacts) {
  const customers = customerContacts.map((contact, index) =>
    buildCustomer({ id: `C${index}`, ...contact }),
  );
  const profiles = profileContacts.map(({ phone, email }, index) =>
    buildProfile(`S${index}`, { given_name: 'Name', phone_number: phone, email_address: email }),
  );
  const account = { customers: profiles, payments: [] };
  return (await createSyncedServices({ customers, account })).database;
}

const CONTACT = { phone: '312 555 0104' };

test.each([
  [{ phone: '(312) 555-0104' }, { phone: '+1-312-555-0104' }, [{ isSamePhone: 1 }]],
  [{ email: 'dana@example.com' }, { email: 'DANA@Example.com' }, [{ isSameEmail: 1 }]],
  [{ phone: '(312) 555-0104' }, { phone: '+1-773-555-0104' }, undefined],
  [{ phone: '', email: '' }, { phone: '', email: ' ' }, undefined],
  [{}, {}, undefined],
])('customer %j and profile %j give the candidates %j', async (customer, profile, candidates) => {
  const database = await createDatabaseWith([customer], [profile]);

  const matches = await listSquareProfilePage(database, 'matches', 0);

  expect(matches).toMatchObject(candidates ? [{ candidates }] : []);
});

test('a skip moves a match to the skipped list until it is undone', async () => {
  const database = await createDatabaseWith([CONTACT], [CONTACT]);

  await insertSquareSkip(database, 'S0');
  expect(await getSquareListCounts(database)).toMatchObject({
    matches: 0,
    skipped: 1,
    unambiguous: 0,
  });

  await deleteSquareSkip(database, 'S0');
  expect(await getSquareListCounts(database)).toMatchObject({
    matches: 1,
    skipped: 0,
    unambiguous: 1,
  });
});

test('a link changes no other field of the customer', async () => {
  const database = await createDatabaseWith([CONTACT], [{ ...CONTACT, email: 'a@example.com' }]);
  const [customer] = await listAllCustomers(database);

  await setSquareLink(database, { customerId: 'C0', squareCustomerId: 'S0' });

  expect(await listAllCustomers(database)).toEqual([{ ...customer, squareCustomerId: 'S0' }]);
});

test.each([
  ['C0', 'S1'],
  ['C1', 'S0'],
])('refuses to link %s to %s once C0 is linked to S0', async (customerId, squareCustomerId) => {
  const database = await createDatabaseWith([CONTACT, CONTACT], [CONTACT, CONTACT]);
  await setSquareLink(database, { customerId: 'C0', squareCustomerId: 'S0' });

  expect(await setSquareLink(database, { customerId, squareCustomerId })).toBe(false);
});

test('a duplicate of a linked profile names the customer and is not importable', async () => {
  const database = await createDatabaseWith([CONTACT], [CONTACT, CONTACT]);
  await setSquareLink(database, { customerId: 'C0', squareCustomerId: 'S0' });

  expect(await listSquareProfilePage(database, 'unmatched', 0)).toMatchObject([
    { id: 'S1', linkedCustomerName: 'Dana Whitfield' },
  ]);
  expect((await getSquareListCounts(database)).importable).toBe(0);
});

const contactsArbitrary = fc.array(
  fc.record({
    phone: fc.constantFrom(null, '3125550101', '3125550102', '3125550103', '3125550104'),
    email: fc.constantFrom(null, 'a@example.com', 'b@example.com', 'c@example.com'),
  }),
  { maxLength: 4 },
);

test('linkUnambiguousPairs links exactly the pairs that fit only each other', async () => {
  const isFit = (left, right) =>
    ['phone', 'email'].some(key => left[key] && left[key] === right[key]);

  await fc.assert(
    fc.asyncProperty(contactsArbitrary, contactsArbitrary, async (customers, profiles) => {
      const expectedIds = customers.map(customer => {
        const [profile, ...otherProfiles] = profiles.filter(other => isFit(customer, other));
        const isOnlyFit = profile && customers.filter(other => isFit(other, profile)).length === 1;
        return isOnlyFit && otherProfiles.length === 0 ? `S${profiles.indexOf(profile)}` : null;
      });
      const database = await createDatabaseWith(customers, profiles);

      await linkUnambiguousPairs(database);

      expect((await listAllCustomers(database)).map(row => row.squareCustomerId)).toEqual(
        expectedIds,
      );
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('each count equals the size of its list or bulk action', async () => {
  await fc.assert(
    fc.asyncProperty(contactsArbitrary, contactsArbitrary, async (customers, profiles) => {
      const database = await createDatabaseWith(customers, profiles);
      await setSquareLink(database, { customerId: 'C0', squareCustomerId: 'S0' });
      await insertSquareSkip(database, 'S1');
      const countRows = async name => (await listSquareProfilePage(database, name, 0)).length;

      expect(await getSquareListCounts(database)).toMatchObject({
        matches: await countRows('matches'),
        unmatched: await countRows('unmatched'),
        skipped: await countRows('skipped'),
        importable: (await listImportableProfiles(database)).length,
        unambiguous: await linkUnambiguousPairs(database),
      });
    }),
    { seed: 5, numRuns: 60 },
  );
});
